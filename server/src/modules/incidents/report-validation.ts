import { addDays, addMinutes } from 'date-fns';
import type { Executor } from '../../database/client.ts';
import { ApiError } from '../../lib/errors.ts';
import { listPeople, listVehicles } from './participants.ts';
import type { ReportFields } from './schemas.ts';

export const MAX_TRIP_DAYS = 14;
const CLOCK_SKEW_MINUTES = 5;

/** `alarmTime` and the length limit catch a mistyped date before it reaches the pay statement. */
export function validateReportTimes(fields: ReportFields, alarmTime: Date, now: Date) {
  const times = [fields.departedAt, fields.arrivedAt, fields.endedAt].filter((time) => !!time);
  if (times.some((time, index) => time < (times[index - 1] ?? time))) {
    const message = 'departedAt, arrivedAt and endedAt must be in this order.';
    throw new ApiError(400, 'TIMES_OUT_OF_ORDER', message);
  }
  if (times.some((time) => time > addMinutes(now, CLOCK_SKEW_MINUTES))) {
    throw new ApiError(400, 'TIME_IN_FUTURE', 'Report times must not be in the future.');
  }
  const earliestTime = addDays(alarmTime, -1);
  const latestTime = addDays(alarmTime, MAX_TRIP_DAYS);
  if (times.some((time) => time < earliestTime || time > latestTime)) {
    const message = `Report times must lie from 1 day before to ${MAX_TRIP_DAYS} days after the alarm.`;
    throw new ApiError(400, 'TIME_FAR_FROM_ALARM', message);
  }
}

export async function validateParticipants(
  executor: Executor,
  brigadeId: string,
  { crewIds, vehicleIds }: ReportFields,
) {
  const people = await listPeople(executor, brigadeId, crewIds);
  const vehicles = await listVehicles(executor, brigadeId, vehicleIds);
  if (people.length < crewIds.length || vehicles.length < vehicleIds.length) {
    const message = 'crewIds and vehicleIds must belong to the brigade.';
    throw new ApiError(400, 'UNKNOWN_PARTICIPANT', message);
  }
}
