import { createContext } from 'react';

import type { Coordinates } from '@/models/geo';

/** An entry point may provide where the map opens for a user who has no home station. */
export const InitialMapPositionContext = createContext<Coordinates | null>(null);
