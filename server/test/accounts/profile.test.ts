import { beforeEach, expect, it } from 'vitest';
import { createUser } from '../../../dev/server/factories.ts';
import { media, type MediaKind } from '../../src/modules/media/tables.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();
let user: Awaited<ReturnType<typeof createUser>>;

beforeEach(async () => {
  user = await createUser(server.database);
});

const patchProfile = (changes: object) => server.request(user, 'PATCH', '/me', changes);

async function addMedia(ownerId: string, kind: MediaKind = 'photo') {
  const [row] = await server.database
    .insert(media)
    .values({ ownerId, kind, mimeType: 'image/jpeg', byteCount: 1 })
    .returning();
  return row!.id;
}

it('stores a trimmed name', async () => {
  expect((await patchProfile({ displayName: ' Ola Kruk ' })).json().displayName).toBe('Ola Kruk');
});

it.each([{}, { displayName: '  ' }, { displayName: 'x'.repeat(61) }, { language: 'de' }])(
  'refuses %j',
  async (changes) => {
    expect((await patchProfile(changes)).statusCode).toBe(400);
  },
);

it('keeps the avatar when another field changes', async () => {
  const avatarMediaId = await addMedia(user.id);
  await patchProfile({ avatarMediaId });
  expect((await patchProfile({ language: 'en' })).json().avatarUrl).toBe(
    `/media/${avatarMediaId}/thumbnail`,
  );
});

it('removes the avatar', async () => {
  await patchProfile({ avatarMediaId: await addMedia(user.id) });
  expect((await patchProfile({ avatarMediaId: null })).json().avatarUrl).toBeNull();
});

it("refuses another user's photo as the avatar", async () => {
  const avatarMediaId = await addMedia((await createUser(server.database)).id);
  expect((await patchProfile({ avatarMediaId })).json().code).toBe('MEDIA_NOT_FOUND');
});

it('refuses a private document as the avatar', async () => {
  const avatarMediaId = await addMedia(user.id, 'document');
  expect((await patchProfile({ avatarMediaId })).json().code).toBe('MEDIA_NOT_FOUND');
});
