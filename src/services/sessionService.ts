import type { ApiSchema } from '@/models/api';
import { httpClient } from '@/services/httpClient';

export async function fetchMe(): Promise<ApiSchema<'Me'>> {
  return (await httpClient.get<ApiSchema<'Me'>>('/me')).data;
}

/** Revokes the token, and with it the push registration of this device. */
export async function revokeSession(): Promise<void> {
  await httpClient.post('/auth/sign-out');
}
