import type { App } from '../../../server/src/app.ts';
import { startCrewSimulation } from '../crew-simulator.ts';
import { PUBLIC_ROUTE } from './options.ts';

export function registerAlarmRoutes(app: App) {
  app.post<{ Params: { alarmId: string } }>(
    '/dev/alarms/:alarmId/simulate-crew',
    PUBLIC_ROUTE,
    async (request, reply) => {
      await startCrewSimulation(app, request.params.alarmId);
      return reply.status(202).send();
    },
  );
}
