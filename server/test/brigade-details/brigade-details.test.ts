import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { createBrigade, createStaffedBrigade } from '../../../dev/server/factories.ts';
import { brigadesChangedEvent } from '../../src/modules/brigades/events.ts';
import { brigades } from '../../src/modules/brigades/tables.ts';
import { vehicles } from '../../src/modules/vehicles/tables.ts';
import { useTestServer } from '../support/test-server.ts';
import { uploadDocument, uploadPhoto } from '../support/uploads.ts';

const server = useTestServer();
let staff: Awaited<ReturnType<typeof createStaffedBrigade>>;
let path: string;

beforeEach(async () => {
  staff = await createStaffedBrigade(server.database, { phone: '600 100 200' });
  path = `/brigades/${staff.brigade.id}`;
});

const getCard = async (url = path) => (await server.request(null, 'GET', url)).json();

describe('the public card', () => {
  test('reports unknown facts as null', async () => {
    expect(await getCard()).toMatchObject({
      inRescueSystem: null,
      foundedYear: null,
      crewCount: null,
    });
  });

  test('reports whether the brigade has an admin', async () => {
    const brigadeWithoutAdmin = await createBrigade(server.database);
    expect((await getCard()).hasAdmin).toBe(true);
    expect((await getCard(`/brigades/${brigadeWithoutAdmin.id}`)).hasAdmin).toBe(false);
  });

  test('of an unknown brigade is not found', async () => {
    expect(await getCard(`/brigades/${randomUUID()}`)).toMatchObject({ code: 'NOT_FOUND' });
  });
});

describe('an edit of the details', () => {
  const edit = (changes: object) => server.request(staff.admin, 'PATCH', path, changes);

  async function getEditedFields() {
    const rows = await server.database
      .select()
      .from(brigades)
      .where(eq(brigades.id, staff.brigade.id));
    return rows[0]!.editedFields;
  }

  test('shows on the public card', async () => {
    await edit({ foundedYear: 1926, phone: null, position: { lat: 51, lng: 18 } });
    expect(await getCard()).toMatchObject({ foundedYear: 1926, phone: null, lat: 51, lng: 18 });
  });

  test('protects only the changed fields from imports', async () => {
    await edit({ name: staff.brigade.name, foundedYear: 1926 });
    await edit({ email: 'osp@example.org' });
    expect(await getEditedFields()).toEqual(['foundedYear', 'email']);
  });

  test('protects both coordinates of a moved station', async () => {
    await edit({ position: { lat: 51, lng: staff.brigade.lng } });
    expect(await getEditedFields()).toEqual(['lat', 'lng']);
  });

  test('publishes the change to every instance', async () => {
    const listener = vi.fn();
    server.app.events.subscribe(brigadesChangedEvent, listener);
    await edit({ name: 'OSP Nowa' });
    await vi.waitFor(() => expect(listener).toHaveBeenCalled());
  });

  test.each([
    [{ position: { lat: 0, lng: 0 } }, 'STATION_OUTSIDE_POLAND'],
    [{ foundedYear: 3000 }, 'INVALID_REQUEST'],
    [{ minimumCrewCount: 1 }, 'INVALID_REQUEST'],
    [{ name: '  ' }, 'INVALID_REQUEST'],
    [{ phone: 'call us' }, 'INVALID_REQUEST'],
  ])('refuses %j', async (changes, code) => {
    expect((await edit(changes)).json()).toMatchObject({ code });
  });
});

describe('photos', () => {
  const attach = (mediaId: string) =>
    server.request(staff.admin, 'POST', `${path}/photos`, { mediaId });
  const addPhoto = async () => (await attach((await uploadPhoto(server, staff.admin)).id)).json();

  test('the cover comes first on the card', async () => {
    const first = await addPhoto();
    const second = await addPhoto();
    await server.request(staff.admin, 'PUT', `${path}/photos/${second.id}`, {
      caption: 'Remiza',
      isCover: true,
    });
    expect((await getCard()).photos).toEqual([{ ...second, caption: 'Remiza' }, first]);
  });

  test('a repeated request adds one photo', async () => {
    const { id } = await uploadPhoto(server, staff.admin);
    await attach(id);
    await attach(id);
    expect((await getCard()).photos).toHaveLength(1);
  });

  test('a deleted photo leaves the card', async () => {
    await server.request(staff.admin, 'DELETE', `${path}/photos/${(await addPhoto()).id}`);
    expect((await getCard()).photos).toEqual([]);
  });

  test("another user's upload cannot be attached", async () => {
    const { id } = await uploadPhoto(server, staff.member);
    expect((await attach(id)).json()).toMatchObject({ code: 'MEDIA_NOT_FOUND' });
  });

  test('a document cannot be attached', async () => {
    const { id } = await uploadDocument(server, staff.admin);
    expect((await attach(id)).json()).toMatchObject({ code: 'MEDIA_NOT_FOUND' });
  });

  test("another brigade's photo cannot be deleted", async () => {
    const other = await createStaffedBrigade(server.database);
    const url = `/brigades/${other.brigade.id}/photos/${(await addPhoto()).id}`;
    expect((await server.request(other.admin, 'DELETE', url)).statusCode).toBe(404);
  });
});

describe('vehicles', () => {
  const fields = { name: 'GBA 2,5/16', callsign: '679 S 21', seats: 6 };

  async function addVehicle(photoId?: string) {
    const body = { ...fields, photoId };
    return (await server.request(staff.commander, 'POST', `${path}/vehicles`, body)).json();
  }

  test('a new vehicle shows on the card with its photo', async () => {
    const photo = await uploadPhoto(server, staff.commander);
    await addVehicle(photo.id);
    expect((await getCard()).vehicles).toMatchObject([{ ...fields, photoUrl: photo.url }]);
  });

  test('an edit may keep the photo that another commander uploaded', async () => {
    const { id: photoId } = await uploadPhoto(server, staff.member);
    const { id } = await addVehicle();
    await server.database.update(vehicles).set({ photoId }).where(eq(vehicles.id, id));
    await server.request(staff.commander, 'PUT', `${path}/vehicles/${id}`, {
      ...fields,
      seats: 3,
      photoId,
    });
    expect((await getCard()).vehicles).toMatchObject([{ seats: 3, photoId }]);
  });

  test("another user's upload cannot be attached", async () => {
    const photo = await uploadPhoto(server, staff.member);
    expect(await addVehicle(photo.id)).toMatchObject({ code: 'MEDIA_NOT_FOUND' });
  });

  test('a deleted vehicle leaves the card and keeps its row', async () => {
    const { id } = await addVehicle();
    await server.request(staff.commander, 'DELETE', `${path}/vehicles/${id}`);
    expect((await getCard()).vehicles).toEqual([]);
    expect(await server.database.$count(vehicles, eq(vehicles.id, id))).toBe(1);
  });

  test("another brigade's vehicle cannot be edited", async () => {
    const other = await createStaffedBrigade(server.database);
    const url = `/brigades/${other.brigade.id}/vehicles/${(await addVehicle()).id}`;
    expect((await server.request(other.commander, 'PUT', url, fields)).statusCode).toBe(404);
  });
});
