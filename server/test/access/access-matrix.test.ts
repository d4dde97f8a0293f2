import { describe, expect, it } from 'vitest';
import { useTestServer } from '../support/test-server.ts';
import { createRouteFixture, listOperations } from './route-fixture.ts';
import {
  type Caller,
  CALLERS,
  PRIVATE_ROUTES,
  type RouteCase,
  SESSIONLESS_ROUTES,
} from './route-table.ts';

const server = useTestServer(() => ({ environment: { LOG_LEVEL: 'silent' } }));

function getExpectedStatus(caller: Caller, { allowed, status, statusByCaller }: RouteCase) {
  if (allowed.includes(caller)) return statusByCaller?.[caller] ?? status;
  return caller === 'visitor' ? 401 : 403;
}

function listRoutes(isPrivate: boolean) {
  return listOperations(server)
    .filter(({ operation }) => Boolean(operation.security) === isPrivate)
    .map(({ route }) => route)
    .sort();
}

it('has a row for every private route', () => {
  expect(Object.keys(PRIVATE_ROUTES).sort()).toEqual(listRoutes(true));
});

it('names every route that needs no session', () => {
  expect(Object.keys(SESSIONLESS_ROUTES).sort()).toEqual(listRoutes(false));
});

describe('status by caller', () => {
  it.each(Object.entries(PRIVATE_ROUTES))('%s', async (route, routeCase) => {
    const refusedCallersFixture = await createRouteFixture(server);
    const statuses = {};
    const expectedStatuses = {};
    for (const caller of CALLERS) {
      const isAllowed = routeCase.allowed.includes(caller);
      const fixture = isAllowed ? await createRouteFixture(server) : refusedCallersFixture;
      statuses[caller] = (await fixture.callRoute(caller, route, routeCase)).statusCode;
      expectedStatuses[caller] = getExpectedStatus(caller, routeCase);
    }
    expect(statuses).toEqual(expectedStatuses);
  });
});

describe("a resource requested through another brigade's path is not found", () => {
  const nestedRoutes = Object.entries(PRIVATE_ROUTES).filter(([route]) =>
    /\{brigadeId\}.*\{/.test(route),
  );

  it.each(nestedRoutes)('%s', async (route, routeCase) => {
    const fixture = await createRouteFixture(server);
    const params = { ...routeCase.params, brigadeId: 'foreignBrigadeId' };
    const response = await fixture.callRoute('foreignAdmin', route, { ...routeCase, params });
    expect(response.statusCode).toBe(404);
  });
});
