import type { App } from '../../../server/src/app.ts';
import { OperatorError } from '../../../server/src/lib/errors.ts';
import { createMember, createUser } from '../factories.ts';
import { TEST_LOGINS } from '../test-logins.ts';

const CREW_NAMES = [
  'Marek Kowalczyk',
  'Jan Zieliński',
  'Katarzyna Lewandowska',
  'Paweł Dąbrowski',
  'Michał Kamiński',
  'Grzegorz Szymański',
  'Magdalena Woźniak',
  'Krzysztof Kozłowski',
  'Łukasz Jankowski',
  'Bartosz Kwiatkowski',
  'Natalia Krawczyk',
  'Stanisław Grabowski',
  'Damian Pawlak',
];

const APPLICANTS = [
  {
    displayName: 'Oliwia Michalska',
    email: 'oliwia.michalska@zastep.test',
    note: 'Mam kurs KPP, mieszkam 300 m od remizy.',
  },
  {
    displayName: 'Jakub Wieczorek',
    email: 'jakub.wieczorek@zastep.test',
    note: 'Byłem w MDP, w marcu skończyłem 18 lat.',
  },
];

/** Prefers the volunteer station that is nearest to the middle of the imported stations. */
async function selectDemoBrigadeId(app: App) {
  const { rows } = await app.database.$client.query<{ id: string }>(
    `with imported as (select * from brigades where registry_id like 'osm:%')
     select id from imported
      order by kind, location <-> (select ST_Centroid(ST_Collect(location)) from imported)
      limit 1`,
  );
  if (!rows[0]) throw new OperatorError('REGION_FILE contains no Polish fire station.');
  return rows[0].id;
}

export async function seedPeople(app: App) {
  const brigadeId = await selectDemoBrigadeId(app);
  await app.database.transaction(async (transaction) => {
    for (const { email, displayName, roles } of TEST_LOGINS) {
      if (roles.length === 0) await createUser(transaction, { email, displayName });
      else await createMember(transaction, brigadeId, { roles }, { email, displayName });
    }
    for (const [index, displayName] of CREW_NAMES.entries()) {
      const email = `member${index + 1}@crew.zastep.test`;
      await createMember(transaction, brigadeId, {}, { email, displayName });
    }
    for (const { note, ...user } of APPLICANTS) {
      const application = { status: 'pending' as const, joinedAt: null, note };
      await createMember(transaction, brigadeId, application, user);
    }
  });
}
