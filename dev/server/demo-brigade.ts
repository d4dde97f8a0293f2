import type { App } from '../../server/src/app.ts';
import { requireRow } from '../../server/src/database/client.ts';

export interface DemoBrigade {
  id: string;
  name: string;
  lat: number;
  lng: number;
}

/** The brigade of the test logins. */
export async function getDemoBrigade(app: App) {
  const { rows } = await app.database.$client.query<DemoBrigade>(
    `select brigades.id, brigades.name, brigades.lat, brigades.lng
       from brigades
       join memberships on memberships.brigade_id = brigades.id
       join users on users.id = memberships.user_id
      where users.email like '%@crew.zastep.test'
      limit 1`,
  );
  return requireRow(rows, 'Demo brigade');
}
