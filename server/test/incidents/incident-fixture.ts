import { addMinutes } from 'date-fns';
import { createStaffedBrigade } from '../../../dev/server/factories.ts';
import { alarms } from '../../src/modules/alarms/tables.ts';
import { vehicles } from '../../src/modules/vehicles/tables.ts';
import type { TestServer } from '../support/test-server.ts';

export const ALARM_TIME = new Date('2026-06-10T10:00:00+02:00');

/** A brigade with one vehicle, and calls that its commander makes. */
export async function createIncidentFixture(server: TestServer) {
  server.clock.setTime('2026-12-01T12:00:00Z');
  const crew = await createStaffedBrigade(server.database);
  const brigadeId = crew.brigade.id;
  const [vehicle] = await server.database
    .insert(vehicles)
    .values({ brigadeId, name: 'GBA 2,5/16', callsign: '679 S 21', seats: 6 })
    .returning();
  const callApi = (method, path, body?) => server.request(crew.commander, method, path, body);
  const buildReport = (departedAt: Date | string, fields) => ({
    type: 'Pożar traw',
    incidentClass: 'P',
    address: 'Żółkiewka, Łąkowa 5',
    departedAt,
    endedAt: addMinutes(departedAt, 30),
    vehicleIds: [vehicle.id],
    crewIds: [crew.member.id],
    ...fields,
  });

  return {
    ...crew,
    vehicle,
    callApi,
    getBrigadeResource: (path: string) => callApi('GET', `/brigades/${brigadeId}${path}`),
    getIncident: async (alarm) => (await callApi('GET', `/alarms/${alarm.id}/incident`)).json(),
    saveReport: (alarm, fields = {}) =>
      callApi(
        'PUT',
        `/alarms/${alarm.id}/report`,
        buildReport(addMinutes(alarm.createdAt, 5), fields),
      ),
    recordTrip: (departedAt, fields = {}) =>
      callApi('POST', `/brigades/${brigadeId}/incidents`, buildReport(departedAt, fields)),
    async createAlarm(values = {}) {
      const [alarm] = await server.database
        .insert(alarms)
        .values({
          brigadeId,
          type: 'Czujka dymu',
          incidentClass: 'P',
          address: 'Szkolna 5',
          status: 'closed',
          createdBy: crew.commander.id,
          createdAt: ALARM_TIME,
          closedAt: addMinutes(ALARM_TIME, 50),
          ...values,
        })
        .returning();
      return alarm;
    },
  };
}
