import { useEffect, useState, type PropsWithChildren } from 'react';

import type { Coordinates } from '@/models/geo';
import { InitialMapPositionContext } from '@/screens/map/InitialMapPositionContext';

import { fetchDevState } from './devApi';

/** Opens the map at the demo brigade, or at all of Poland when the dev server is unreachable. */
export function DemoRegionProvider({ children }: PropsWithChildren) {
  const [position, setPosition] = useState<Coordinates | null>();
  useEffect(() => {
    fetchDevState().then(
      ({ demoBrigade }) => setPosition(demoBrigade),
      () => setPosition(null),
    );
  }, []);

  if (position === undefined) return null;
  return <InitialMapPositionContext value={position}>{children}</InitialMapPositionContext>;
}
