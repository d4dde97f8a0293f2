import { addMinutes, max, min, startOfMinute } from 'date-fns';
import { desc, eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import type { Executor } from '../../database/client.ts';
import { alarms } from '../alarms/tables.ts';
import type { Incident } from './incident.ts';
import { listCrewOptions, listVehicleOptions } from './participants.ts';
import type { ReportValues } from './schemas.ts';
import { reports } from './tables.ts';

/** The shortest time that a member can declare. */
const SUGGESTED_DEPARTURE_MINUTES = 5;

const EMPTY_VALUES: ReportValues = {
  type: '',
  incidentClass: 'MZ',
  address: '',
  controlRoomNumber: '',
  departedAt: null,
  arrivedAt: null,
  endedAt: null,
  vehicleIds: [],
  crewIds: [],
  description: '',
  version: 0,
};

/** Most brigades send the same vehicle to most incidents. */
async function suggestVehicleIds(executor: Executor, brigadeId: string) {
  const [latestReport] = await executor
    .select({ vehicleIds: reports.vehicleIds })
    .from(alarms)
    .innerJoin(reports, eq(reports.alarmId, alarms.id))
    .where(eq(alarms.brigadeId, brigadeId))
    .orderBy(desc(alarms.createdAt))
    .limit(1);
  const currentVehicles = await listVehicleOptions(executor, brigadeId, []);
  const currentIds = currentVehicles.map((vehicle) => vehicle.id);
  const previousIds = currentIds.filter((id) => latestReport?.vehicleIds.includes(id));
  return (previousIds.length > 0 ? previousIds : currentIds).slice(0, 1);
}

async function suggestValues(app: FastifyInstance, incident: Incident): Promise<ReportValues> {
  const endedAt = incident.closedAt ?? app.clock.now();
  const responders = incident.responses.filter(({ choice }) => choice !== 'no');
  const stationArrivalTimes = responders.flatMap(({ arrivedAt }) => arrivedAt ?? []);
  const crewReadyAt =
    stationArrivalTimes.length > 0
      ? max(stationArrivalTimes)
      : addMinutes(incident.createdAt, SUGGESTED_DEPARTURE_MINUTES);
  return {
    ...EMPTY_VALUES,
    type: incident.type,
    incidentClass: incident.incidentClass,
    address: incident.address,
    departedAt: startOfMinute(min([crewReadyAt, endedAt])),
    endedAt: startOfMinute(endedAt),
    vehicleIds: await suggestVehicleIds(app.database, incident.brigadeId),
    crewIds: responders.map(({ id }) => id),
  };
}

/** Without `incident`, returns the form of a trip that had no alarm in the app. */
export async function getReportForm(app: FastifyInstance, brigadeId: string, incident?: Incident) {
  const values = incident
    ? (incident.report ?? (await suggestValues(app, incident)))
    : EMPTY_VALUES;
  return {
    values,
    crewOptions: await listCrewOptions(app.database, brigadeId, values.crewIds),
    vehicleOptions: await listVehicleOptions(app.database, brigadeId, values.vehicleIds),
  };
}
