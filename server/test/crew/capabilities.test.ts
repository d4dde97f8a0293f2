import { describe, expect, test } from 'vitest';
import { createStaffedBrigade } from '../../../dev/server/factories.ts';
import { addQualifications } from '../../../dev/server/unit-factories.ts';
import { listCrewCapabilities } from '../../src/modules/crew/capabilities.ts';
import { useTestServer } from '../support/test-server.ts';
import { useCrewFixture } from './crew-fixture.ts';

const PERMIT = 'emergency vehicle permit';

const server = useTestServer();
const crew = useCrewFixture(server);

async function getCapabilities(userId = crew.staff.member.id) {
  const brigadeId = crew.staff.brigade.id;
  return (await listCrewCapabilities(server.database, brigadeId, server.clock.now())).get(userId)!;
}

describe('marks', () => {
  const createMark = (requiredQualTypes: string[] = []) =>
    crew.send('POST', `${crew.brigadePath}/marks`, {
      label: 'C',
      color: '#0068E0',
      requiredQualTypes,
    });

  async function assignMark(requiredQualTypes: string[]) {
    const mark = await createMark(requiredQualTypes);
    await crew.send('PUT', `${crew.memberPath}/marks`, { markIds: [mark.id] });
    return mark;
  }

  test('one that does not apply gives the reason for each type', async () => {
    await assignMark(['driver C', 'KPP']);
    await crew.addQualification('KPP', '2030-05-31');
    expect((await crew.getMember()).marks).toMatchObject([
      {
        applies: false,
        unmetRequirements: [
          { type: 'driver C', reason: 'missing' },
          { type: 'first aid', reason: 'expired' },
        ],
      },
    ]);
  });

  test('an unassigned one gives the reason that it would not apply', async () => {
    await createMark(['driver C']);
    expect((await crew.getMember()).unassignedMarks).toMatchObject([
      { applies: false, unmetRequirements: [{ type: 'driver C', reason: 'missing' }] },
    ]);
  });

  test.each([null, '2030-06-01'])('one applies with validUntil %s', async (validUntil) => {
    await assignMark(['Pilarz']);
    await crew.addQualification('pilarz ', validUntil);
    expect((await getCapabilities()).marks).toMatchObject([{ label: 'C' }]);
  });

  test("a qualification from the member's other brigade does not count", async () => {
    const other = await createStaffedBrigade(server.database);
    const owner = { userId: crew.staff.member.id, brigadeId: other.brigade.id };
    await assignMark(['driver C']);
    await addQualifications(server.database, owner, ['driver C']);
    expect((await getCapabilities()).marks).toEqual([]);
  });

  test('an edit of the requirements takes effect at once', async () => {
    const mark = await assignMark(['driver C']);
    await crew.send('PUT', `${crew.brigadePath}/marks/${mark.id}`, {
      ...mark,
      requiredQualTypes: [],
    });
    expect((await getCapabilities()).marks).toHaveLength(1);
  });

  test('a deleted one leaves its members', async () => {
    const mark = await assignMark([]);
    await crew.send('DELETE', `${crew.brigadePath}/marks/${mark.id}`);
    expect((await crew.getMember()).marks).toEqual([]);
  });

  test("a requirement takes the brigade's spelling of a custom type", async () => {
    await crew.addQualification('Pilarz');
    expect((await createMark(['pilarz '])).requiredQualTypes).toEqual(['Pilarz']);
  });

  test('a label is unique in the brigade', async () => {
    await createMark();
    expect(await createMark()).toMatchObject({ code: 'MARK_LABEL_TAKEN' });
  });

  test("another brigade's mark cannot be assigned", async () => {
    const { id } = await createMark();
    const { brigade, commander, member } = await createStaffedBrigade(server.database);
    const url = `/brigades/${brigade.id}/crew/${member.membershipId}/marks`;
    expect((await server.request(commander, 'PUT', url, { markIds: [id] })).statusCode).toBe(404);
  });
});

describe('a qualified driver', () => {
  test.each([
    { types: ['driver C', PERMIT], categories: ['C'], expected: true },
    { types: ['driver C'], categories: ['C'], expected: false },
    { types: ['driver B', PERMIT], categories: ['B'], expected: true },
    { types: ['driver B', PERMIT], categories: ['B', 'C'], expected: false },
    { types: ['driver B', PERMIT], categories: [], expected: false },
  ])('$types with vehicles $categories: $expected', async ({ types, categories, expected }) => {
    for (const type of types) await crew.addQualification(type);
    for (const licenceCategory of categories) {
      await crew.send('POST', `${crew.brigadePath}/vehicles`, {
        name: 'Wóz',
        callsign: '',
        seats: 6,
        licenceCategory,
      });
    }
    expect((await getCapabilities()).isQualifiedDriver).toBe(expected);
  });

  test('needs a permit that is still valid', async () => {
    await crew.addQualification('driver C');
    await crew.addQualification(PERMIT, '2030-05-31');
    expect((await getCapabilities()).isQualifiedDriver).toBe(false);
  });
});

describe('the ability to command', () => {
  test.each(['dowódca', 'naczelnik'])('comes with the qualification %s', async (type) => {
    await crew.addQualification(type);
    expect((await getCapabilities()).canCommand).toBe(true);
  });

  test('comes with the commander role, and not with the admin role', async () => {
    expect((await getCapabilities(crew.staff.commander.id)).canCommand).toBe(true);
    expect((await getCapabilities(crew.staff.admin.id)).canCommand).toBe(false);
  });
});
