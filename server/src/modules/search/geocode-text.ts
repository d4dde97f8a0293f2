import type { Database } from '../../database/client.ts';
import type { Position } from '../../lib/schemas.ts';
import type { SearchResult } from './schemas.ts';

export const geocodeText: (
  database: Database,
  text: string,
  near: Position,
) => Promise<SearchResult | undefined> = async () => undefined;
