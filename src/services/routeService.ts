import type { Coordinates } from '@/models/geo';
import type { Route } from '@/models/guidance/route';
import { httpClient } from '@/services/httpClient';

export interface RouteRequest {
  from: Coordinates;
  to: Coordinates;
  /** The direction of travel at `from`. */
  headingDegrees?: number | null;
}

function formatPosition({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(6)},${lng.toFixed(6)}`;
}

export async function fetchRoute({ from, to, headingDegrees }: RouteRequest): Promise<Route> {
  const params = {
    from: formatPosition(from),
    to: formatPosition(to),
    ...(typeof headingDegrees === 'number' && { heading: Math.round(headingDegrees) }),
  };
  return (await httpClient.get<Route>('/route', { params })).data;
}
