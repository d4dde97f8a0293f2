import { useState } from 'react';

import type { MeasuredRoute } from '@/models/guidance/route';
import { advanceProgress, INITIAL_PROGRESS } from '@/models/guidance/routeProgress';
import type { DevicePosition } from '@/services/device/location';

/** Advances with each new position, and starts over with each new route. */
export function useRouteProgress(
  route: MeasuredRoute | undefined,
  position: DevicePosition | null,
) {
  const [state, setState] = useState({ route, position, progress: INITIAL_PROGRESS });
  if (state.route === route && state.position === position) return state.progress;

  const previous = state.route === route ? state.progress : INITIAL_PROGRESS;
  const progress = route && position ? advanceProgress(route, previous, position) : previous;
  setState({ route, position, progress });
  return progress;
}
