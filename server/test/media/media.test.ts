import { existsSync } from 'node:fs';
import { sql } from 'drizzle-orm';
import sharp from 'sharp';
import { beforeEach, describe, expect, test } from 'vitest';
import { createStaffedBrigade } from '../../../dev/server/factories.ts';
import { deleteOrphanedMediaJob } from '../../src/modules/media/cleanup.ts';
import { getMediaPath } from '../../src/modules/media/files.ts';
import { MAX_DAILY_STORED_BYTES } from '../../src/modules/media/media.ts';
import { MAX_QUEUED_UPLOAD_COUNT, MAX_UPLOAD_BYTES } from '../../src/modules/media/routes.ts';
import { media } from '../../src/modules/media/tables.ts';
import { useTestServer } from '../support/test-server.ts';
import {
  createImage,
  PDF_CONTENT,
  uploadDocument,
  uploadFile,
  uploadPhoto,
} from '../support/uploads.ts';

const server = useTestServer();
let staff: Awaited<ReturnType<typeof createStaffedBrigade>>;

beforeEach(async () => {
  staff = await createStaffedBrigade(server.database);
});

const upload = (content: Buffer) => uploadFile(server, staff.member, content);
const getStatusCode = async (url: string) => (await server.request(null, 'GET', url)).statusCode;

async function readMetadata(url: string) {
  return sharp((await server.request(null, 'GET', url)).rawPayload).metadata();
}

describe('a stored photo', () => {
  test('from a portrait camera shot is upright and scaled down', async () => {
    const shot = await createImage(4032, 3024).withMetadata({ orientation: 6 }).jpeg().toBuffer();
    const { url } = (await upload(shot)).json();
    expect(await readMetadata(url)).toMatchObject({ width: 1440, height: 1920 });
  });

  test('has no EXIF data', async () => {
    const exif = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 7/1 0/1' } };
    const { url } = (await upload(await createImage().withExif(exif).jpeg().toBuffer())).json();
    expect((await readMetadata(url)).exif).toBeUndefined();
  });

  test('has a thumbnail', async () => {
    const { thumbnailUrl } = (await upload(await createImage(1200, 900).jpeg().toBuffer())).json();
    expect(await readMetadata(thumbnailUrl)).toMatchObject({ width: 480, height: 360 });
  });

  test.each(['png', 'webp'] as const)('from a %s file is a JPEG', async (format) => {
    const { url } = (await upload(await createImage().toFormat(format).toBuffer())).json();
    expect((await readMetadata(url)).format).toBe('jpeg');
  });

  test('omits the video that an Android motion photo appends', async () => {
    const video = Buffer.from('\0\0\0\x18ftypmp42 video frames');
    const motionPhoto = Buffer.concat([await createImage().jpeg().toBuffer(), video]);
    const { url } = (await upload(motionPhoto)).json();
    expect((await server.request(null, 'GET', url)).rawPayload.includes(video)).toBe(false);
  });
});

describe('an upload is refused', () => {
  test.each([
    ['text', Buffer.from('not an image'), 'FILE_TYPE_UNSUPPORTED'],
    ['an empty file', Buffer.alloc(0), 'FILE_TYPE_UNSUPPORTED'],
    ['SVG', Buffer.from('<svg width="9" height="9"/>'), 'FILE_TYPE_UNSUPPORTED'],
    ['a PDF as a photo', PDF_CONTENT, 'FILE_TYPE_UNSUPPORTED'],
    ['HEIC', Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'), 'HEIC_UNSUPPORTED'],
    ['a file above the size limit', Buffer.alloc(MAX_UPLOAD_BYTES + 1), 'FILE_TOO_LARGE'],
  ])('for %s', async (_name, content, code) => {
    expect((await upload(content)).json()).toMatchObject({ code });
  });

  test('for a truncated image', async () => {
    const image = await createImage(800, 600).jpeg().toBuffer();
    const response = await upload(image.subarray(0, image.length / 2));
    expect(response.json()).toMatchObject({ code: 'IMAGE_UNREADABLE' });
  });

  test('for an image above the pixel limit', async () => {
    const image = await createImage().jpeg().toBuffer();
    const frameHeaderOffset = image.indexOf('ffc0', 0, 'hex');
    image.writeUInt16BE(20_000, frameHeaderOffset + 5);
    image.writeUInt16BE(20_000, frameHeaderOffset + 7);
    expect((await upload(image)).json()).toMatchObject({ code: 'IMAGE_TOO_LARGE' });
  });

  test('without a file', async () => {
    expect((await server.request(staff.member, 'POST', '/media', {})).statusCode).toBe(400);
  });

  test('for a multipart body that ends early', async () => {
    const body = '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nabc';
    const headers = { 'content-type': 'multipart/form-data; boundary=b' };
    const response = await server.request(staff.member, 'POST', '/media', body, headers);
    expect(response.statusCode).toBe(400);
  });

  test('while the queue is full', async () => {
    const image = await createImage().jpeg().toBuffer();
    const { uploads, firstResponse } = await server.database.transaction(async (transaction) => {
      // The lock stalls the upload that is being stored, so that the others fill the queue.
      await transaction.execute(sql`lock table media in exclusive mode`);
      const uploads = Array.from({ length: MAX_QUEUED_UPLOAD_COUNT + 2 }, () => upload(image));
      return { uploads, firstResponse: await Promise.race(uploads) };
    });
    await Promise.all(uploads);
    expect([firstResponse.statusCode, firstResponse.json().code]).toEqual([503, 'UPLOADS_BUSY']);
  });

  test('above the daily quota', async () => {
    await server.database.insert(media).values({
      ownerId: staff.member.id,
      kind: 'photo',
      mimeType: 'image/jpeg',
      byteCount: MAX_DAILY_STORED_BYTES,
    });
    expect(await uploadPhoto(server, staff.member)).toMatchObject({
      code: 'UPLOAD_QUOTA_EXCEEDED',
    });
  });
});

test('a document has no public URL', async () => {
  const image = await createImage().jpeg().toBuffer();
  const { id } = (await uploadFile(server, staff.member, image, 'document')).json();
  expect(await getStatusCode(`/media/${id}`)).toBe(404);
  expect(await getStatusCode(`/media/${id}/thumbnail`)).toBe(404);
});

describe('a photo stops being served at once', () => {
  const callBrigadeApi = (user, method, path, body?) =>
    server.request(user, method, `/brigades/${staff.brigade.id}${path}`, body);
  const VEHICLE = { name: 'GBA', callsign: '', seats: 6 };

  async function addVehicle(photoId: string) {
    return (
      await callBrigadeApi(staff.commander, 'POST', '/vehicles', { ...VEHICLE, photoId })
    ).json();
  }

  test("when it is deleted from the brigade's photos", async () => {
    const { id: mediaId, url } = await uploadPhoto(server, staff.admin);
    const photo = (await callBrigadeApi(staff.admin, 'POST', '/photos', { mediaId })).json();
    await callBrigadeApi(staff.admin, 'DELETE', `/photos/${photo.id}`);
    expect(await getStatusCode(url)).toBe(404);
  });

  test.each([
    ['loses it', 'PUT', VEHICLE],
    ['is deleted', 'DELETE', undefined],
  ])('when its vehicle %s', async (_, method, body) => {
    const { id, url } = await uploadPhoto(server, staff.commander);
    const vehicle = await addVehicle(id);
    await callBrigadeApi(staff.commander, method, `/vehicles/${vehicle.id}`, body);
    expect(await getStatusCode(url)).toBe(404);
  });

  test.each([
    ['removes the avatar', 'PATCH', { avatarMediaId: null }],
    ['deletes the account', 'DELETE', undefined],
  ] as const)('when the user %s', async (_, method, body) => {
    const { id, thumbnailUrl } = await uploadPhoto(server, staff.member);
    await server.request(staff.member, 'PATCH', '/me', { avatarMediaId: id });
    await server.request(staff.member, method, '/me', body);
    expect(await getStatusCode(thumbnailUrl)).toBe(404);
  });

  test("unless a brigade's record still shows it", async () => {
    const { id, url } = await uploadPhoto(server, staff.commander);
    await addVehicle(id);
    await server.request(staff.commander, 'DELETE', '/me');
    expect(await getStatusCode(url)).toBe(200);
  });
});

describe("a document's file is deleted", () => {
  let documentId: string;
  let qualificationPath: string;

  beforeEach(async () => {
    const path = `/brigades/${staff.brigade.id}/crew/${staff.member.membershipId}/qualifications`;
    documentId = (await uploadDocument(server, staff.commander)).id;
    const response = await server.request(staff.commander, 'POST', path, {
      type: 'KPP',
      documentId,
    });
    qualificationPath = `${path}/${response.json().id}`;
  });

  test.each([
    ['with its qualification', () => server.request(staff.commander, 'DELETE', qualificationPath)],
    [
      'when it is detached',
      () => server.request(staff.commander, 'PUT', qualificationPath, { type: 'KPP' }),
    ],
    ["with the member's account", () => server.request(staff.member, 'DELETE', '/me')],
  ])('%s', async (_, removeDocument) => {
    await removeDocument();
    await server.waitForJobs();
    expect(existsSync(getMediaPath(server.app.config.DATA_DIRECTORY, documentId, 'document'))).toBe(
      false,
    );
  });
});

describe('the orphan clean-up', () => {
  async function runCleanupAfter(hourCount: number) {
    server.clock.advanceMinutes(hourCount * 60);
    await server.runJob(deleteOrphanedMediaJob, {});
  }

  test('deletes an upload that stayed unattached for a day', async () => {
    const { url } = await uploadPhoto(server, staff.member);
    await runCleanupAfter(25);
    expect(await getStatusCode(url)).toBe(404);
  });

  test('keeps a recent upload', async () => {
    const { url } = await uploadPhoto(server, staff.member);
    await runCleanupAfter(23);
    expect(await getStatusCode(url)).toBe(200);
  });

  test('keeps attached media of every kind', async () => {
    const { brigade, member, commander, admin } = staff;
    const path = `/brigades/${brigade.id}`;
    const avatar = await uploadPhoto(server, member);
    const photo = await uploadPhoto(server, admin);
    const vehiclePhoto = await uploadPhoto(server, commander);
    const document = await uploadDocument(server, commander);
    await server.request(member, 'PATCH', '/me', { avatarMediaId: avatar.id });
    await server.request(admin, 'POST', `${path}/photos`, { mediaId: photo.id });
    await server.request(commander, 'POST', `${path}/vehicles`, {
      name: 'GBA',
      callsign: '',
      seats: 6,
      photoId: vehiclePhoto.id,
    });
    await server.request(commander, 'POST', `${path}/crew/${member.membershipId}/qualifications`, {
      type: 'KPP',
      documentId: document.id,
    });

    await runCleanupAfter(25);

    const remainingIds = (await server.database.select().from(media)).map(({ id }) => id);
    expect(remainingIds).toEqual(
      expect.arrayContaining([avatar.id, photo.id, vehiclePhoto.id, document.id]),
    );
  });
});
