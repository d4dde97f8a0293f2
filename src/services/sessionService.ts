import type { ApiSchema } from '@/models/api';
import { isRefusal } from '@/services/apiError';
import { httpClient, publicHttpClient } from '@/services/httpClient';
import { clearReportDrafts } from '@/services/local/reportDraftStore';
import { clearResponseQueue } from '@/services/local/responseQueue';
import {
  clearSession,
  getSessionToken,
  loadUnrevokedToken,
  removeUnrevokedToken,
  saveUnrevokedToken,
  startSession,
} from '@/services/local/sessionStore';
import { revokeAllSharing } from '@/services/local/sharingStore';

export async function fetchMe(): Promise<ApiSchema<'Me'>> {
  return (await httpClient.get<ApiSchema<'Me'>>('/me')).data;
}

export async function signIn(token: string): Promise<void> {
  // A session whose token was lost never ended, so it may have left these behind.
  clearResponseQueue();
  revokeAllSharing();
  clearReportDrafts();
  await startSession(token);
}

/** Revokes `token` and its push registration. Returns false when it may still be valid. */
async function revokeToken(token: string): Promise<boolean> {
  const headers = { Authorization: `Bearer ${token}` };
  return publicHttpClient
    .post('/auth/sign-out', undefined, { headers })
    .then(() => true, isRefusal);
}

/** Always ends the session on this device. Until `isRevoked`, the device can still ring. */
export async function signOut(): Promise<{ isRevoked: boolean }> {
  const token = getSessionToken();
  const isRevoked = token === null || (await revokeToken(token));
  if (!isRevoked) await saveUnrevokedToken(token);
  clearSession();
  return { isRevoked };
}

/** Completes a sign-out that did not reach the server. */
export async function retryTokenRevocation(): Promise<void> {
  const token = await loadUnrevokedToken().catch(() => null);
  if (token && (await revokeToken(token))) await removeUnrevokedToken();
}
