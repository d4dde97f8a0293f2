import { addDays, addMinutes, addSeconds, getYear, set } from 'date-fns';
import type { App } from '../../../server/src/app.ts';
import { type Executor, requireRow } from '../../../server/src/database/client.ts';
import { warsawTime } from '../../../server/src/lib/time.ts';
import { alarms, responses, timelineEntries } from '../../../server/src/modules/alarms/tables.ts';
import { listCrewCapabilities } from '../../../server/src/modules/crew/capabilities.ts';
import { listVehicleOptions } from '../../../server/src/modules/incidents/participants.ts';
import { payRates, reports } from '../../../server/src/modules/incidents/tables.ts';
import { listActiveUserIds } from '../../../server/src/modules/memberships/active-membership.ts';
import { Random } from '../../sample-region/random.ts';
import { getDemoBrigade } from '../demo-brigade.ts';
import { INCIDENT_TEMPLATES } from './incident-templates.ts';

const HISTORY_DAYS = 730;
const ALARM_HOURS = [
  1, 3, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14, 14, 15, 15, 16, 16, 17, 17, 18, 18, 19, 20, 21, 22, 23,
];
const MAX_CREW_COUNT = 6;

async function loadHistoryContext(app: App) {
  const brigade = await getDemoBrigade(app);
  const { rows: addresses } = await app.database.$client.query<{
    address: string;
    lat: number;
    lng: number;
  }>(
    `select concat_ws(', ', street || ' ' || house_number, city) as address, lat, lng
       from osm_addresses where street is not null
      order by location <-> ST_SetSRID(ST_MakePoint($1, $2), 4326) limit 600`,
    [brigade.lng, brigade.lat],
  );
  const vehicles = await listVehicleOptions(app.database, brigade.id, []);
  const capabilities = await listCrewCapabilities(app.database, brigade.id, app.clock.now());
  return {
    random: new Random(998),
    brigadeId: brigade.id,
    addresses:
      addresses.length > 0
        ? addresses
        : [{ address: brigade.name, lat: brigade.lat, lng: brigade.lng }],
    vehicleIds: vehicles.map((vehicle) => vehicle.id),
    memberIds: await listActiveUserIds(app.database, brigade.id),
    driverIds: [...capabilities].flatMap(([id, { isQualifiedDriver }]) =>
      isQualifiedDriver ? id : [],
    ),
    commanderIds: await listActiveUserIds(app.database, brigade.id, 'commander'),
  };
}

type HistoryContext = Awaited<ReturnType<typeof loadHistoryContext>>;

async function insertIncident(
  executor: Executor,
  context: HistoryContext,
  createdAt: Date,
  hasReport: boolean,
) {
  const { random, brigadeId } = context;
  const month = createdAt.getUTCMonth() + 1;
  const template = random.pickItem(
    INCIDENT_TEMPLATES.filter(({ months }) => months?.includes(month) ?? true),
  );
  const location = random.pickItem(context.addresses);
  const commanderId = random.pickItem(context.commanderIds);
  const driverId = random.pickItem(context.driverIds.filter((id) => id !== commanderId));
  const otherIds = context.memberIds.filter(
    (id, index) => id !== commanderId && id !== driverId && random.getBoolean(0.85 - index * 0.035),
  );
  const responderIds = [commanderId, driverId, ...otherIds];
  const crewIds = responderIds
    .filter((_, index) => index < 3 || random.getBoolean(0.45))
    .slice(0, MAX_CREW_COUNT);
  const departedAt = addMinutes(createdAt, Math.round(random.getNumber(3, 8)));
  const arrivedAt = addMinutes(departedAt, Math.round(random.getNumber(2, 9)));
  const endedAt = addMinutes(arrivedAt, Math.round(template.minutes * random.getNumber(0.6, 1.5)));

  const { type, incidentClass, description } = template;
  const rows = await executor
    .insert(alarms)
    .values({
      ...location,
      brigadeId,
      type,
      incidentClass,
      createdAt,
      commanderId,
      status: 'closed',
      createdBy: commanderId,
      closedAt: endedAt,
      driverId,
    })
    .returning();
  const alarmId = requireRow(rows, 'Alarm').id;
  await executor.insert(timelineEntries).values({ alarmId, kind: 'closed', createdAt: endedAt });
  await executor.insert(responses).values(
    responderIds.map((userId) => {
      const respondedAt = addSeconds(createdAt, random.getNumber(8, 100));
      const choice = crewIds.includes(userId)
        ? ('5' as const)
        : random.pickItem(['no', 'no', 'later', '15'] as const);
      return { alarmId, userId, choice, respondedAt, firstRespondedAt: respondedAt };
    }),
  );
  if (!hasReport) return;
  await executor.insert(reports).values({
    alarmId,
    type,
    description,
    departedAt,
    arrivedAt,
    endedAt,
    crewIds,
    incidentClass: template.reportedClass ?? incidentClass,
    address: location.address,
    controlRoomNumber: `${getYear(createdAt)}/${Math.round(random.getNumber(1000, 2400))}`,
    vehicleIds: context.vehicleIds.slice(0, incidentClass === 'P' ? 2 : 1),
    authorId: commanderId,
    updatedAt: addMinutes(endedAt, 20),
  });
}

/** Two years of closed alarms, about 70 a year. The newest still lacks its report. */
export async function seedIncidents(app: App) {
  const context = await loadHistoryContext(app);
  const { random, brigadeId } = context;
  await app.database.transaction(async (transaction) => {
    await transaction
      .insert(payRates)
      .values({ brigadeId, hourlyRateGrosze: 2800, trainingHourlyRateGrosze: 1200 });
    for (
      let ageDays = 2;
      ageDays < HISTORY_DAYS;
      ageDays += Math.ceil(random.getNumber(0, 3) ** 2.2)
    ) {
      const time = {
        hours: random.pickItem(ALARM_HOURS),
        minutes: Math.floor(random.getNumber(0, 60)),
      };
      const createdAt = new Date(set(addDays(app.clock.now(), -ageDays), time, { in: warsawTime }));
      await insertIncident(transaction, context, createdAt, ageDays > 2);
    }
  });
}
