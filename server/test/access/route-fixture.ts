import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { createBrigade, createMember, createUser } from '../../../dev/server/factories.ts';
import type { TestServer } from '../support/test-server.ts';
import { BODIES, type Caller, type RouteCase, TRIP_BODY } from './route-table.ts';

const ALL_ROLES = ['member', 'commander', 'admin'] as const;
const image = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
  .jpeg()
  .toBuffer();

/** A brigade whose users and resources, unless preset, are created when a request first needs them. */
export async function createRouteFixture(
  server: Pick<TestServer, 'database' | 'request'>,
  presets: { brigadeId?: string } = {},
) {
  const { database } = server;
  const brigadeId = presets.brigadeId ?? (await createBrigade(database)).id;
  const brigadePath = `/brigades/${brigadeId}`;
  const addMember = (values = {}) => createMember(database, brigadeId, values);
  const owner = await addMember({ roles: ALL_ROLES });

  async function createResource(path: string, body: object, user = owner) {
    const response = await server.request(user, 'POST', path, body);
    if (response.statusCode >= 300) throw new Error(`POST ${path} failed: ${response.body}`);
    return response.json().id;
  }

  function uploadImage(kind: string, user = owner) {
    const form = new FormData();
    form.append('file', new Blob([image], { type: 'image/jpeg' }), 'image.jpg');
    return createResource(`/media?kind=${kind}`, form, user);
  }

  async function createForeignAdmin() {
    const { id } = await createBrigade(database);
    await createMember(database, id, { roles: ALL_ROLES });
    return { ...(await createMember(database, id, { roles: ALL_ROLES })), brigadeId: id };
  }

  const getCrewPath = async () => `${brigadePath}/crew/${await getValue('membershipId')}`;
  const factories = {
    visitor: () => null,
    outsider: () => createUser(database),
    applicant: () => addMember({ status: 'pending', joinedAt: null }),
    formerMember: () => addMember({ status: 'left', roles: ALL_ROLES }),
    member: () => addMember(),
    commander: () => addMember({ roles: ['member', 'commander'] }),
    admin: () => addMember({ roles: ['member', 'admin'] }),
    foreignAdmin: createForeignAdmin,
    subject: () => addMember(),

    brigadeId: () => brigadeId,
    foreignBrigadeId: async () => (await getValue('foreignAdmin')).brigadeId,
    userId: async () => (await getValue('subject')).id,
    membershipId: async () => (await getValue('subject')).membershipId,
    applicationId: async () => (await getValue('applicant')).membershipId,
    alarmId: () => createResource(`${brigadePath}/alarms`, BODIES.alarm),
    manualTripId: () => createResource(`${brigadePath}/incidents`, TRIP_BODY),
    itemId: () => createResource(`${brigadePath}/board-items`, BODIES.boardItem),
    keyId: () => createResource(`${brigadePath}/intake-keys`, BODIES.intakeKey),
    displayLinkId: () => createResource(`${brigadePath}/display-links`, BODIES.displayLink),
    markId: () => createResource(`${brigadePath}/marks`, BODIES.mark),
    vehicleId: () => createResource(`${brigadePath}/vehicles`, BODIES.vehicle),
    mediaId: () => uploadImage('photo'),
    adminMediaId: async () => uploadImage('photo', await getValue('admin')),
    photoId: async () =>
      createResource(`${brigadePath}/photos`, { mediaId: await getValue('mediaId') }),
    checkId: async () =>
      createResource(`${await getCrewPath()}/medical-checks`, BODIES.medicalCheck),
    qualificationId: async () =>
      createResource(`${await getCrewPath()}/qualifications`, {
        ...BODIES.qualification,
        documentId: await uploadImage('document'),
      }),
  };

  const values = new Map(Object.entries(presets));
  /** A name without a factory gives the id of a resource that does not exist. */
  function getValue(name: string) {
    if (!values.has(name)) values.set(name, (factories[name] ?? randomUUID)());
    return values.get(name);
  }

  async function fillTemplate(template: string, aliases: Record<string, string> = {}) {
    let text = template;
    for (const [placeholder, name] of template.matchAll(/\{(\w+)\}/g)) {
      text = text.replace(placeholder, await getValue(aliases[name] ?? name));
    }
    return text;
  }

  async function callRoute(caller: Caller, route: string, routeCase: Partial<RouteCase>) {
    const [method, pathTemplate] = route.split(' ');
    const user = await getValue(caller);
    const path = await fillTemplate(pathTemplate, routeCase.params);
    const body = routeCase.body && JSON.parse(await fillTemplate(JSON.stringify(routeCase.body)));
    return server.request(user, method, `${path}?${new URLSearchParams(routeCase.query)}`, body);
  }

  return { owner, getValue, fillTemplate, callRoute };
}

/** Returns each operation of the OpenAPI document under its `METHOD /path`. */
export function listOperations(server: TestServer) {
  return Object.entries(server.app.swagger().paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, operation]) => ({
      route: `${method.toUpperCase()} ${path}`,
      operation,
    })),
  );
}
