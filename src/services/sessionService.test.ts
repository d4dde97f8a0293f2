import type { ApiSchema } from '@/models/api';
import { getReportDraft, saveReportDraft } from '@/services/local/reportDraftStore';

import { ALARM_ID, createAlarm } from '../../test/alarmFixtures';
import { failWith, installFakeApi, NETWORK_FAILURE } from '../../test/fakeApi';
import { createFakeDeviceServices } from '../../test/fakeDeviceServices';
import { findQueuedResponse } from './local/responseQueue';
import {
  clearSession,
  getSessionToken,
  loadUnrevokedToken,
  restoreSession,
} from './local/sessionStore';
import { recordResponse } from './responseSender';
import { retryTokenRevocation, signIn, signOut } from './sessionService';

const SIGN_OUT_ROUTE = 'POST /auth/sign-out';

beforeEach(async () => {
  await restoreSession(createFakeDeviceServices().secureStorage);
  await signIn('first-token');
});

test('signs out on the device when the server cannot be reached', async () => {
  installFakeApi({ [SIGN_OUT_ROUTE]: NETWORK_FAILURE });

  expect(await signOut()).toEqual({ isRevoked: false });
  expect(getSessionToken()).toBeNull();
});

test('later revokes the old token and not that of the next user', async () => {
  installFakeApi({ [SIGN_OUT_ROUTE]: NETWORK_FAILURE });
  await signOut();
  await signIn('second-token');
  const api = installFakeApi({ [SIGN_OUT_ROUTE]: null });

  await retryTokenRevocation();

  expect(api.requests).toMatchObject([{ headers: { Authorization: 'Bearer first-token' } }]);
});

test('forgets an unrevoked token that the server no longer knows', async () => {
  const api = installFakeApi({ [SIGN_OUT_ROUTE]: NETWORK_FAILURE });
  await signOut();
  api.setRoutes({ [SIGN_OUT_ROUTE]: failWith(401, 'UNAUTHORIZED') });

  await retryTokenRevocation();

  expect(await loadUnrevokedToken()).toBeNull();
});

test('a new sign-in does not inherit a queued response', async () => {
  clearSession();
  recordResponse(createAlarm(), '5');

  await signIn('second-token');

  expect(findQueuedResponse(ALARM_ID)).toBeUndefined();
});

test('signing out deletes the report drafts', async () => {
  installFakeApi({ [SIGN_OUT_ROUTE]: null });
  saveReportDraft(ALARM_ID, { description: 'One hose line' } as ApiSchema<'ReportValues'>);

  await signOut();

  expect(getReportDraft(ALARM_ID)).toBeUndefined();
});
