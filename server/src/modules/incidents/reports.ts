import { and, eq, exists } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { requireRow } from '../../database/client.ts';
import { ApiError } from '../../lib/errors.ts';
import { alarms } from '../alarms/tables.ts';
import type { ActiveMembership } from '../memberships/active-membership.ts';
import { validateParticipants, validateReportTimes } from './report-validation.ts';
import type { ReportFields } from './schemas.ts';
import { reports } from './tables.ts';

/** The alarm row of a trip that had no alarm in the app mirrors its report. */
function getManualAlarmFields({ type, incidentClass, address, departedAt, endedAt }: ReportFields) {
  if (!departedAt) {
    throw new ApiError(400, 'DEPARTURE_REQUIRED', 'A trip without an alarm needs departedAt.');
  }
  return { type, incidentClass, address, createdAt: departedAt, closedAt: endedAt ?? departedAt };
}

export function saveReport(
  app: FastifyInstance,
  author: ActiveMembership,
  alarmId: string,
  fields: ReportFields,
) {
  const now = app.clock.now();
  const matchesAlarm = eq(alarms.id, alarmId);
  return app.database.transaction(async (transaction) => {
    // The alarm's row lock serializes parallel saves, including two first ones.
    const rows = await transaction.select().from(alarms).where(matchesAlarm).for('no key update');
    const alarm = requireRow(rows, 'Incident');
    const [report] = await transaction.select().from(reports).where(eq(reports.alarmId, alarmId));
    if ((report?.version ?? 0) !== fields.version) {
      const message = `The report is at version ${report?.version ?? 0}, not ${fields.version}.`;
      throw new ApiError(409, 'REPORT_CONFLICT', message);
    }
    const manualFields = report?.isManual ? getManualAlarmFields(fields) : undefined;
    validateReportTimes(fields, (manualFields ?? alarm).createdAt, now);
    await validateParticipants(transaction, author.brigadeId, fields);
    if (manualFields) await transaction.update(alarms).set(manualFields).where(matchesAlarm);
    const values = {
      ...fields,
      authorId: author.userId,
      version: fields.version + 1,
      updatedAt: now,
    };
    await transaction
      .insert(reports)
      .values({ alarmId, ...values })
      .onConflictDoUpdate({ target: reports.alarmId, set: values });
  });
}

/** Records a trip as a closed alarm with a report. Nobody is notified. */
export function createManualTrip(
  app: FastifyInstance,
  { brigadeId, userId }: ActiveMembership,
  fields: ReportFields,
) {
  const now = app.clock.now();
  const alarmFields = getManualAlarmFields(fields);
  validateReportTimes(fields, alarmFields.createdAt, now);
  return app.database.transaction(async (transaction) => {
    await validateParticipants(transaction, brigadeId, fields);
    const rows = await transaction
      .insert(alarms)
      .values({ ...alarmFields, brigadeId, status: 'closed', createdBy: userId })
      .returning({ id: alarms.id });
    const alarmId = requireRow(rows, 'Incident').id;
    await transaction
      .insert(reports)
      .values({ ...fields, alarmId, isManual: true, authorId: userId, version: 1, updatedAt: now });
    return alarmId;
  });
}

export async function deleteManualTrip({ database }: FastifyInstance, alarmId: string) {
  const manualReport = database
    .select()
    .from(reports)
    .where(and(eq(reports.alarmId, alarmId), reports.isManual));
  const rows = await database
    .delete(alarms)
    .where(and(eq(alarms.id, alarmId), exists(manualReport)))
    .returning({ id: alarms.id });
  if (rows.length === 0) {
    throw new ApiError(409, 'NOT_MANUAL_TRIP', 'Only a trip without an alarm can be deleted.');
  }
}
