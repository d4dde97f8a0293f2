import { subDays } from 'date-fns';
import { eq } from 'drizzle-orm';
import type { Executor } from '../../../database/client.ts';
import { ApiError } from '../../../lib/errors.ts';
import { getWarsawDate } from '../../../lib/time.ts';
import { alarms } from '../../alarms/tables.ts';
import { summaryColumns } from '../history.ts';
import { listPeople } from '../participants.ts';
import { getDayStart, matchRealIncidents } from '../period.ts';
import { MAX_TRIP_DAYS } from '../report-validation.ts';
import type { Period } from '../schemas.ts';
import { reports } from '../tables.ts';
import { assignPaidHours } from './paid-hours.ts';
import { findPayRates } from './pay-rates.ts';

/** Includes the days before `period`: a trip there may have started an hour that reaches into it. */
function listIncidents(executor: Executor, brigadeId: string, period: Period) {
  const from = getWarsawDate(subDays(getDayStart(period.from), MAX_TRIP_DAYS));
  const { departedAt, endedAt, crewIds, controlRoomNumber } = reports;
  return executor
    .select({ ...summaryColumns, departedAt, endedAt, crewIds, controlRoomNumber })
    .from(alarms)
    .leftJoin(reports, eq(reports.alarmId, alarms.id))
    .where(matchRealIncidents(brigadeId, { ...period, from }))
    .orderBy(alarms.createdAt);
}

export async function getPayStatement(executor: Executor, brigadeId: string, period: Period) {
  const rates = await findPayRates(executor, brigadeId);
  if (!rates) throw new ApiError(409, 'PAY_RATE_MISSING', 'The brigade has set no hourly rate.');
  const trainingRateGrosze = rates.trainingHourlyRateGrosze ?? rates.hourlyRateGrosze;

  const incidents = await listIncidents(executor, brigadeId, period);
  const periodStart = getDayStart(period.from);
  const isInPeriod = ({ createdAt }: { createdAt: Date }) => createdAt >= periodStart;
  const trips = incidents.flatMap(({ departedAt, endedAt, crewIds, ...incident }) => {
    if (!departedAt || !endedAt || !crewIds) return [];
    const rateGrosze = incident.incidentClass === 'C' ? trainingRateGrosze : rates.hourlyRateGrosze;
    return [{ ...incident, departedAt, endedAt, crewIds, rateGrosze }];
  });

  const userIds = new Set(trips.filter(isInPeriod).flatMap((trip) => trip.crewIds));
  const members = (await listPeople(executor, brigadeId, [...userIds])).map((person) => ({
    displayName: person.displayName,
    trips: assignPaidHours(trips.filter((trip) => trip.crewIds.includes(person.id)))
      .filter(isInPeriod)
      .map((trip) => ({ ...trip, amountGrosze: trip.paidHours * trip.rateGrosze })),
  }));
  const incompleteIncidents = incidents
    .filter(isInPeriod)
    .filter(
      ({ crewIds, departedAt, endedAt }) => crewIds?.length !== 0 && !(departedAt && endedAt),
    );
  return {
    period,
    rateGrosze: rates.hourlyRateGrosze,
    trainingRateGrosze,
    members,
    incompleteIncidents,
  };
}

export type PayStatement = Awaited<ReturnType<typeof getPayStatement>>;
