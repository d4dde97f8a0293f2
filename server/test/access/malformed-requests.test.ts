import { expect, it } from 'vitest';
import { useTestServer } from '../support/test-server.ts';
import { createRouteFixture, listOperations } from './route-fixture.ts';
import { PRIVATE_ROUTES, SESSIONLESS_ROUTES } from './route-table.ts';

const UNKNOWN_ID = '0b0e7c1e-3c58-4f0c-9d0b-6a3f2d1c4e5f';
// prettier-ignore
const BAD_TEXTS = [
  '', 'a\0b', '\ud800', 'NaN', 'NaN,NaN', '-1', '1e309', '9'.repeat(30), 'x'.repeat(5000), "'%_\\",
  '0000-01-01', '9999-12-31', '0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59', UNKNOWN_ID,
];
const BAD_JSON_VALUES = [
  ...BAD_TEXTS,
  null,
  true,
  -1,
  0.5,
  2 ** 40,
  1e308,
  {},
  [null],
  [UNKNOWN_ID],
];
const BAD_BODIES = ['', '{', 'null', '[]', '{"lat":NaN}', `"${'x'.repeat(100_000)}"`];

const server = useTestServer(() => ({ environment: { LOG_LEVEL: 'silent' } }));

function listBodyFields(operation) {
  const schema = operation.requestBody?.content['application/json']?.schema ?? {};
  const componentName = schema.$ref?.split('/').pop();
  const { properties } = server.app.swagger().components.schemas[componentName] ?? schema;
  return Object.keys(properties ?? {});
}

/** Each variant replaces one part of the valid request. */
function* generateVariants(operation, valid) {
  for (const { name, in: location } of operation.parameters ?? []) {
    if (location === 'header') continue;
    for (const text of BAD_TEXTS) yield { [location]: { ...valid[location], [name]: text } };
  }
  for (const name of listBodyFields(operation)) {
    for (const value of BAD_JSON_VALUES) {
      yield { payload: JSON.stringify({ ...JSON.parse(valid.payload ?? '{}'), [name]: value }) };
    }
  }
  if (operation.requestBody) for (const payload of BAD_BODIES) yield { payload };
}

async function buildValidRequest(fixture, pathTemplate, routeCase) {
  const path = {};
  for (const [placeholder, name] of pathTemplate.matchAll(/\{(\w+)\}/g)) {
    path[name] = await fixture.fillTemplate(placeholder, routeCase.params);
  }
  const payload = routeCase.body && (await fixture.fillTemplate(JSON.stringify(routeCase.body)));
  return { path, query: routeCase.query, payload };
}

it.each(Object.entries({ ...PRIVATE_ROUTES, ...SESSIONLESS_ROUTES }))(
  '%s never answers a malformed request with 500',
  async (route, routeCase) => {
    const [method, pathTemplate] = route.split(' ');
    const { operation } = listOperations(server).find((entry) => entry.route === route)!;
    const fixture = await createRouteFixture(server);
    const valid = await buildValidRequest(fixture, pathTemplate, routeCase);
    const failedVariants = [];
    for (const variant of generateVariants(operation, valid)) {
      const { path, query, payload } = { ...valid, ...variant };
      const url = pathTemplate.replace(/\{(\w+)\}/g, (_, name) =>
        encodeURIComponent(path[name].toWellFormed()),
      );
      const headers = payload === undefined ? {} : { 'content-type': 'application/json' };
      const fullUrl = `${url}?${new URLSearchParams(query)}`;
      const response = await server.request(fixture.owner, method, fullUrl, payload, headers);
      if (response.statusCode === 500) failedVariants.push(JSON.stringify(variant).slice(0, 200));
    }
    expect(failedVariants).toEqual([]);
  },
);
