import { useEffect, useState, type PropsWithChildren } from 'react';

import type { Coordinates } from '@/models/geo';
import { InitialMapPositionContext } from '@/screens/map/InitialMapPositionContext';
import { publicHttpClient } from '@/services/httpClient';

const TIMEOUT_MS = 3000;

async function fetchDemoPosition(): Promise<Coordinates | null> {
  try {
    const response = await publicHttpClient.get<{ demoBrigade: Coordinates }>('/dev/state', {
      timeout: TIMEOUT_MS,
    });
    return response.data.demoBrigade;
  } catch {
    return null;
  }
}

/** Opens the map at the demo brigade, or at all of Poland when the dev server does not answer. */
export function DemoRegionProvider({ children }: PropsWithChildren) {
  const [position, setPosition] = useState<Coordinates | null>();
  useEffect(() => void fetchDemoPosition().then(setPosition), []);

  if (position === undefined) return null;
  return <InitialMapPositionContext value={position}>{children}</InitialMapPositionContext>;
}
