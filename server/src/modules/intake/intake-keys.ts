import type { Executor } from '../../database/client.ts';
import { ApiError, ForbiddenError } from '../../lib/errors.ts';
import { findAccessKey } from '../access-keys/access-keys.ts';
import { intakeKeys } from './tables.ts';

export async function requireIntakeKey(executor: Executor, key = '') {
  const intakeKey = await findAccessKey(executor, intakeKeys, key);
  if (!intakeKey) throw new ApiError(401, 'UNAUTHENTICATED', 'A valid intake key is required.');
  if (!intakeKey.isActive) throw new ForbiddenError("The key's creator is no longer a commander.");
  return intakeKey;
}
