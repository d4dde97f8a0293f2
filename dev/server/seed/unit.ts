import type { App } from '../../../server/src/app.ts';
import { requireRow } from '../../../server/src/database/client.ts';
import { updateBrigade } from '../../../server/src/modules/brigade-details/update-brigade.ts';
import { listMembers } from '../../../server/src/modules/crew/members.ts';
import { getDemoBrigade } from '../demo-brigade.ts';
import { seedCrewRecords } from './crew-records.ts';
import { seedVehiclesAndPhotos } from './unit-media.ts';

export async function seedUnit(app: App) {
  const { id: brigadeId } = await getDemoBrigade(app);
  const members = await listMembers(app.database, brigadeId);
  const admin = requireRow(
    members.filter(({ roles }) => roles.includes('admin')),
    'Admin',
  );
  await updateBrigade(app, brigadeId, {
    inRescueSystem: true,
    foundedYear: 1926,
    crewCount: 24,
    // No Polish subscriber number starts with 0.
    phone: '+48 000 000 998',
    email: 'remiza@zastep.test',
  });
  await seedCrewRecords(app, brigadeId, members);
  await seedVehiclesAndPhotos(app, { ...admin, id: admin.membershipId });
}
