import { API_URL } from './environment';

export interface TestUser {
  token: string;
}

interface TestAccount extends TestUser {
  id: string;
  email: string;
  displayName: string;
}

export interface TestMember extends TestAccount {
  membershipId: string;
}

export interface TestBrigade {
  id: string;
  name: string;
  lat: number;
  lng: number;
}

export interface StaffedBrigade extends Record<
  'member' | 'secondMember' | 'commander' | 'admin',
  TestMember
> {
  brigade: TestBrigade;
  newcomer: TestAccount;
}

/** Sends one request as `user`, or as a visitor, and throws unless it succeeds. */
export async function callApi<Result = unknown>(
  user: TestUser | null,
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE',
  path: string,
  body?: object,
): Promise<Result> {
  const response = await fetch(`${API_URL}${path}`, {
    method,
    headers: {
      ...(user && { authorization: `Bearer ${user.token}` }),
      ...(body && { 'content-type': 'application/json' }),
    },
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
  return text ? JSON.parse(text) : (undefined as Result);
}

/** A new brigade with its own users, so that a test shares no state with another. */
export function createBrigade(values: Partial<Omit<TestBrigade, 'id'>> = {}) {
  return callApi<StaffedBrigade>(null, 'POST', '/dev/brigades', values);
}

/** A session of a seeded login. All but `newcomer` belong to the demo brigade. */
export function signInAs(login: 'member' | 'commander' | 'admin' | 'newcomer') {
  return callApi<TestUser>(null, 'POST', '/dev/sign-in', { email: `${login}@zastep.test` });
}

export async function getDemoBrigade(): Promise<TestBrigade> {
  return (await callApi<{ demoBrigade: TestBrigade }>(null, 'GET', '/dev/state')).demoBrigade;
}
