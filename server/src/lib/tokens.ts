import { createHash, createHmac, randomBytes } from 'node:crypto';

export function generateToken() {
  return randomBytes(32).toString('base64url');
}

/** A 256-bit random token cannot be guessed from its hash, so the hash needs no key or salt. */
export function hashToken(token: string) {
  return createHash('sha256').update(token).digest('hex');
}

/** For values that are guessable, or that must not be forged. `secret` is AUTH_SECRET. */
export function createKeyedHash(secret: string, text: string) {
  return createHmac('sha256', secret).update(text).digest('hex');
}

export function parseBearerToken(authorizationHeader: string | undefined) {
  return authorizationHeader?.match(/^Bearer (\S+)$/i)?.[1];
}
