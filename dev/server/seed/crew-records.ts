import { addDays } from 'date-fns';
import type { App } from '../../../server/src/app.ts';
import { getWarsawDate, warsawTime } from '../../../server/src/lib/time.ts';
import type { Member } from '../../../server/src/modules/crew/members.ts';
import { medicalChecks, qualifications } from '../../../server/src/modules/crew/tables.ts';
import { assignMarks, createMark } from '../../../server/src/modules/marks/marks.ts';
import { DRIVER_TYPES } from '../unit-factories.ts';
import { storeCertificate } from './unit-media.ts';

const MEDICAL_VALIDITY_DAYS = 3 * 365;
const EXPIRING_TYPES = ['first aid', 'emergency vehicle permit'];

const MARKS = [
  { label: 'C', name: 'Kierowca', color: '#0068E0', requiredQualTypes: DRIVER_TYPES },
  { label: 'KPP', name: 'Ratownik KPP', color: '#0F7F33', requiredQualTypes: ['first aid'] },
  {
    label: 'RT',
    name: 'Ratownik techniczny',
    color: '#7A4B00',
    requiredQualTypes: ['technical rescue'],
  },
  { label: 'D', name: 'Dowódca zastępu', color: '#6142B8', requiredQualTypes: ['commander'] },
];

interface Profile {
  /** The member holds every qualification that these marks require. */
  markLabels: string[];
  otherTypes?: string[];
  medicalRemainingDays?: number;
  firstAidRemainingDays?: number;
}

const PROFILES: Record<string, Profile> = {
  'Anna Wójcik': { markLabels: ['D', 'KPP'], otherTypes: ['driver B'] },
  'Tomasz Mazur': { markLabels: ['D', 'C', 'RT'], otherTypes: ['chief'] },
  'Piotr Nowak': { markLabels: ['KPP', 'RT'], otherTypes: ['Pilarz'], medicalRemainingDays: 24 },
  'Marek Kowalczyk': { markLabels: ['C', 'KPP'] },
  'Jan Zieliński': { markLabels: ['C', 'KPP', 'RT'], firstAidRemainingDays: -40 },
  'Katarzyna Lewandowska': { markLabels: ['KPP'] },
  'Paweł Dąbrowski': { markLabels: ['C'], otherTypes: ['Pilarz'] },
  'Michał Kamiński': { markLabels: ['D', 'RT'] },
  'Grzegorz Szymański': { markLabels: ['RT'], medicalRemainingDays: -6 },
  'Magdalena Woźniak': { markLabels: ['KPP'], firstAidRemainingDays: 18 },
  'Łukasz Jankowski': { markLabels: ['RT', 'KPP'] },
  'Bartosz Kwiatkowski': { markLabels: ['KPP'], medicalRemainingDays: 11 },
  'Stanisław Grabowski': { markLabels: ['C'] },
};

async function addRecords(app: App, member: Member, profile: Profile, remainingDays: number) {
  const owner = { userId: member.userId, brigadeId: member.brigadeId };
  const getDate = (dayOffset: number) =>
    getWarsawDate(addDays(app.clock.now(), dayOffset, { in: warsawTime }));

  const medicalDays = profile.medicalRemainingDays ?? remainingDays;
  await app.database.insert(medicalChecks).values(
    [medicalDays, medicalDays - MEDICAL_VALIDITY_DAYS].map((dayOffset) => ({
      ...owner,
      date: getDate(dayOffset - MEDICAL_VALIDITY_DAYS),
      validUntil: getDate(dayOffset),
    })),
  );

  const markTypes = MARKS.filter(({ label }) => profile.markLabels.includes(label)).flatMap(
    (mark) => mark.requiredQualTypes,
  );
  for (const type of ['basic training', ...markTypes, ...(profile.otherTypes ?? [])]) {
    const isFirstAid = type === 'first aid';
    const dayOffset = (isFirstAid && profile.firstAidRemainingDays) || remainingDays + 75;
    await app.database.insert(qualifications).values({
      ...owner,
      type,
      validUntil: EXPIRING_TYPES.includes(type) ? getDate(dayOffset) : null,
      documentId: isFirstAid ? await storeCertificate(app, member.userId) : null,
    });
  }
}

export async function seedCrewRecords(app: App, brigadeId: string, members: Member[]) {
  const marks = [];
  for (const fields of MARKS) marks.push(await createMark(app.database, brigadeId, fields));
  for (const [index, member] of members.entries()) {
    const profile = PROFILES[member.displayName] ?? { markLabels: [] };
    await addRecords(app, member, profile, 120 + index * 47);
    const ownMarks = marks.filter(({ label }) => profile.markLabels.includes(label));
    await assignMarks(
      app.database,
      member,
      ownMarks.map(({ id }) => id),
    );
  }
}
