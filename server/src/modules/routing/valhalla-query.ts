import type { Position } from '../../lib/schemas.ts';
import type { VehicleKind } from './schemas.ts';

export interface RouteRequest {
  from: Position;
  to: Position;
  vehicle: VehicleKind;
  /** The direction of travel at `from`, in degrees from north. */
  heading?: number;
  /** A point that the route must pass, and at which it may make a U-turn. */
  turningPoint?: Position;
}

/** The route may start and end on any road within this many metres. With 0, on the nearest one. */
export interface SnapRadii {
  origin: number;
  destination: number;
}

/** A heavy tanker engine, in tonnes and metres. */
const FIRE_ENGINE_SIZE = { weight: 16, axle_load: 9, height: 3.3, width: 2.5, length: 8 };

const COSTINGS = {
  fireEngine: {
    costing: 'truck',
    costing_options: {
      truck: {
        ...FIRE_ENGINE_SIZE,
        use_tracks: 1,
        use_living_streets: 0.5,
        use_ferry: 0,
        low_class_penalty: 0,
        service_penalty: 15,
        gate_penalty: 0,
        private_access_penalty: 0,
        destination_only_penalty: 0,
      },
    },
  },
  car: { costing: 'auto', costing_options: { auto: { use_tracks: 0.3, use_ferry: 0 } } },
};

function createQuery(
  { from, to, vehicle, heading, turningPoint }: RouteRequest,
  radii?: SnapRadii,
) {
  return {
    ...COSTINGS[vehicle],
    locations: [
      {
        lat: from.lat,
        lon: from.lng,
        heading: heading && Math.round(heading),
        radius: radii?.origin,
      },
      ...(turningPoint ? [{ lat: turningPoint.lat, lon: turningPoint.lng, type: 'via' }] : []),
      { lat: to.lat, lon: to.lng, radius: radii?.destination },
    ],
  };
}

export function createRouteQuery(request: RouteRequest, radii?: SnapRadii) {
  return {
    ...createQuery(request, radii),
    format: 'osrm',
    shape_format: 'geojson',
    directions_type: 'maneuvers',
  };
}

export function createDurationQuery(request: RouteRequest, radii?: SnapRadii) {
  return { ...createQuery(request, radii), directions_type: 'none' };
}
