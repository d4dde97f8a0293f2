import type { ApiSchema } from '@/models/api';

import { publicHttpClient } from './httpClient';

export type BrigadeCard = ApiSchema<'BrigadeCard'>;

export async function fetchBrigadeCard(brigadeId: string): Promise<BrigadeCard> {
  const path = `/brigades/${encodeURIComponent(brigadeId)}`;
  return (await publicHttpClient.get<BrigadeCard>(path)).data;
}
