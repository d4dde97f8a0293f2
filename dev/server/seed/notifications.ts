import { subDays } from 'date-fns';
import type { App } from '../../../server/src/app.ts';
import { alarms } from '../../../server/src/modules/alarms/tables.ts';
import { getInboxTitle } from '../../../server/src/modules/alarms/texts.ts';
import { listActiveUserIds } from '../../../server/src/modules/memberships/active-membership.ts';
import { notifications } from '../../../server/src/modules/notifications/tables.ts';
import { getDemoBrigade } from '../demo-brigade.ts';

const HISTORY_DAYS = 30;

/** Gives each member a read notification for every recent alarm. */
export async function seedNotifications(app: App) {
  const { id: brigadeId } = await getDemoBrigade(app);
  const userIds = await listActiveUserIds(app.database, brigadeId);
  const startTime = subDays(app.clock.now(), HISTORY_DAYS);
  const rows = (await app.database.select().from(alarms))
    .filter((alarm) => alarm.brigadeId === brigadeId && alarm.createdAt > startTime)
    .flatMap((alarm) =>
      userIds.map((userId) => ({
        userId,
        brigadeId,
        kind: 'alarm' as const,
        refId: alarm.id,
        title: getInboxTitle(alarm).pl,
        read: true,
        createdAt: alarm.createdAt,
      })),
    );
  if (rows.length > 0) await app.database.insert(notifications).values(rows);
}
