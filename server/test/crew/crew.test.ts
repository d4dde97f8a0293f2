import { describe, expect, test } from 'vitest';
import { createMember, createStaffedBrigade } from '../../../dev/server/factories.ts';
import { addQualifications, DRIVER_TYPES } from '../../../dev/server/unit-factories.ts';
import { registerDevice } from '../alarms/dispatch-fixture.ts';
import { useTestServer } from '../support/test-server.ts';
import { PDF_CONTENT, uploadDocument } from '../support/uploads.ts';
import { useCrewFixture } from './crew-fixture.ts';

const server = useTestServer();
const crew = useCrewFixture(server);

describe('the crew list', () => {
  test('has the active members in Polish alphabetical order', async () => {
    const brigadeId = crew.staff.brigade.id;
    await createMember(server.database, brigadeId, {}, { displayName: 'Łukasz Bąk' });
    await createMember(server.database, brigadeId, { status: 'left' }, { displayName: 'Były' });
    const { items } = await crew.send('GET', `${crew.brigadePath}/crew`);
    expect(items.map((item: { displayName: string }) => item.displayName)).toEqual([
      'Anna Wójcik',
      'Ewa Lis',
      'Łukasz Bąk',
      'Marek Kowalczyk',
      'Piotr Nowak',
    ]);
  });

  test("does not reach another brigade's member", async () => {
    const other = await createStaffedBrigade(server.database);
    const url = `${crew.brigadePath}/crew/${other.member.membershipId}`;
    expect(await crew.send('GET', url)).toMatchObject({ code: 'NOT_FOUND' });
  });
});

describe('private records', () => {
  async function addPrivateRecords() {
    const document = await uploadDocument(server, crew.staff.commander);
    const { id } = await crew.addQualification('KPP', null, document.id);
    await crew.addMedicalCheck('2031-01-01');
    return { documentUrl: `${crew.memberPath}/qualifications/${id}/document` };
  }

  test.each(['member', 'commander', 'admin'] as const)('are visible to the %s', async (viewer) => {
    const { documentUrl } = await addPrivateRecords();
    const response = await server.request(crew.staff[viewer], 'GET', documentUrl);
    expect(response.rawPayload).toEqual(PDF_CONTENT);
    expect(await crew.getMember(crew.staff[viewer])).toMatchObject({
      medicalChecks: [{ validUntil: '2031-01-01' }],
      ringStatus: 'noDevice',
    });
  });

  test('are hidden from another member', async () => {
    const { documentUrl } = await addPrivateRecords();
    const { secondMember } = crew.staff;
    expect((await server.request(secondMember, 'GET', documentUrl)).statusCode).toBe(403);
    expect(await crew.getMember(secondMember)).toMatchObject({
      qualifications: [{ type: 'first aid', document: null }],
      medicalChecks: null,
      medicalStatus: null,
      ringStatus: null,
    });
  });

  test("are not served under another member's path", async () => {
    const { member, secondMember } = crew.staff;
    const { documentUrl } = await addPrivateRecords();
    const url = documentUrl.replace(member.membershipId, secondMember.membershipId);
    expect((await server.request(secondMember, 'GET', url)).statusCode).toBe(404);
  });
});

describe('qualifications', () => {
  test.each([
    ['Driver C', 'driver c '],
    ['driver C', 'Prawo jazdy kat. C'],
    ['Ratownik  wodny', 'ratownik wodny'],
    ['Obsługa pił', 'obsluga pil'],
  ])('"%s" and "%s" are the same type', async (type, otherSpelling) => {
    await crew.addQualification(type);
    expect(await crew.addQualification(otherSpelling)).toMatchObject({
      code: 'QUALIFICATION_EXISTS',
    });
  });

  test('parallel requests add a type once', async () => {
    await Promise.all([1, 2, 3].map(() => crew.addQualification('KPP')));
    expect((await crew.getMember()).qualifications).toHaveLength(1);
  });

  test('a custom type joins the types of the brigade', async () => {
    await crew.addQualification('Pilarz');
    const { items } = await crew.send('GET', `${crew.brigadePath}/qualification-types`);
    expect(items.at(-1)).toMatchObject({ type: 'Pilarz', name: { pl: 'Pilarz', en: 'Pilarz' } });
  });

  test('an edit renews an expired one', async () => {
    const { id } = await crew.addQualification('KPP', '2030-01-01');
    await crew.send('PUT', `${crew.memberPath}/qualifications/${id}`, {
      type: 'KPP',
      validUntil: '2033-01-01',
    });
    expect((await crew.getMember()).qualificationStatus).toBe('valid');
  });

  test('a deleted one is gone', async () => {
    const { id } = await crew.addQualification('KPP');
    await crew.send('DELETE', `${crew.memberPath}/qualifications/${id}`);
    expect((await crew.getMember()).qualifications).toEqual([]);
  });

  test("another user's document cannot be attached", async () => {
    const { id } = await uploadDocument(server, crew.staff.admin);
    expect(await crew.addQualification('KPP', null, id)).toMatchObject({ code: 'MEDIA_NOT_FOUND' });
  });
});

describe('medical checks', () => {
  test.each([
    ['2030-07-02', 'valid'],
    ['2030-07-01', 'expiring'],
    ['2030-06-01', 'expiring'],
    ['2030-05-31', 'expired'],
  ])('on 1 June, one valid until %s is %s', async (validUntil, status) => {
    await crew.addMedicalCheck(validUntil);
    expect((await crew.getMember()).medicalStatus).toBe(status);
  });

  test('one expires at midnight in Warsaw', async () => {
    await crew.addMedicalCheck('2030-06-01');
    server.clock.setTime('2030-06-01T22:01:00Z');
    expect((await crew.getMember()).medicalStatus).toBe('expired');
  });

  test('the latest examination determines the status', async () => {
    await crew.addMedicalCheck('2030-06-10', '2030-03-01');
    await crew.addMedicalCheck('2032-01-01', '2029-01-01');
    expect((await crew.getMember()).medicalStatus).toBe('expiring');
  });

  test('deleting the only one leaves the status missing', async () => {
    const { id } = await crew.addMedicalCheck('2031-01-01');
    await crew.send('DELETE', `${crew.memberPath}/medical-checks/${id}`);
    expect((await crew.getMember()).medicalStatus).toBe('missing');
  });

  test.each([
    ['2030-06-02', '2031-01-01', 'MEDICAL_CHECK_IN_FUTURE'],
    ['2030-01-02', '2030-01-01', 'INVALID_REQUEST'],
    ['2030-02-30', '2031-01-01', 'INVALID_REQUEST'],
  ])('one from %s to %s is refused', async (date, validUntil, code) => {
    expect(await crew.addMedicalCheck(validUntil, date)).toMatchObject({ code });
  });
});

describe('the summary', () => {
  const getSummary = async (viewer: { token: string }) =>
    (await server.request(viewer, 'GET', `${crew.brigadePath}/summary`)).json();

  test('counts only available drivers', async () => {
    const brigadeId = crew.staff.brigade.id;
    for (const until of ['2030-05-01', '2030-07-01']) {
      const driver = await createMember(server.database, brigadeId, {
        unavailableUntil: new Date(until),
      });
      await addQualifications(server.database, { userId: driver.id, brigadeId }, DRIVER_TYPES);
    }
    expect(await getSummary(crew.staff.member)).toMatchObject({
      memberCount: 6,
      availableCount: 5,
      availableDriverCount: 1,
    });
  });

  test('counts the available members whose phone cannot ring', async () => {
    const { brigade, admin, commander, member } = crew.staff;
    await registerDevice(server, admin, { canRing: true });
    await registerDevice(server, commander, { canRing: true });
    await registerDevice(server, member, { canRing: false });
    await createMember(server.database, brigade.id, { unavailableUntil: new Date('2030-07-01') });
    // One phone is blocked, and the second member has none.
    expect((await getSummary(commander)).unreachableCount).toBe(2);
  });

  test("does not reveal other members' phones to a member", async () => {
    expect((await getSummary(crew.staff.member)).unreachableCount).toBe(1);
  });

  test('counts only the medical checks that the viewer may read', async () => {
    await crew.addMedicalCheck('2030-01-01');
    expect((await getSummary(crew.staff.commander)).expiredMedicalCheckCount).toBe(1);
    expect((await getSummary(crew.staff.secondMember)).expiredMedicalCheckCount).toBe(0);
  });
});

describe('the expiry matrix', () => {
  async function getMemberRow(viewer: { token: string }) {
    const url = `${crew.brigadePath}/expiry-matrix`;
    const { members } = (await server.request(viewer, 'GET', url)).json();
    return members.find((row) => row.membershipId === crew.staff.member.membershipId);
  }

  test('has the expiry of each qualification', async () => {
    await crew.addQualification('KPP', '2030-06-11');
    expect((await getMemberRow(crew.staff.commander)).qualifications).toEqual([
      { validUntil: '2030-06-11', status: 'expiring', remainingDays: 10 },
    ]);
  });

  test('has only the medical checks that the viewer may read', async () => {
    await crew.addMedicalCheck('2030-01-01');
    expect((await getMemberRow(crew.staff.commander)).medicalCheck.status).toBe('expired');
    expect((await getMemberRow(crew.staff.secondMember)).medicalCheck).toBeNull();
  });
});
