import type { ApiSchema } from '@/models/api';
import { publicHttpClient } from '@/services/httpClient';

export async function fetchClientConfig() {
  return (await publicHttpClient.get<ApiSchema<'ClientConfig'>>('/config')).data;
}
