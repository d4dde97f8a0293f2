import type { FastifyPluginAsync } from 'fastify';
import { accountRoutes } from './accounts/routes.ts';
import { alarmRoutes } from './alarms/routes.ts';
import { authRoutes } from './auth/routes.ts';
import { boardRoutes } from './board/routes.ts';
import { brigadeDetailRoutes } from './brigade-details/routes.ts';
import { brigadeRoutes } from './brigades/routes.ts';
import { clientConfigRoutes } from './client-config/routes.ts';
import { crewRoutes } from './crew/routes.ts';
import { incidentRoutes } from './incidents/routes.ts';
import { intakeRoutes } from './intake/routes.ts';
import { mapFeatureRoutes } from './map-features/routes.ts';
import { markRoutes } from './marks/routes.ts';
import { mediaRoutes } from './media/routes.ts';
import { membershipRoutes } from './memberships/routes.ts';
import { notificationRoutes } from './notifications/routes.ts';
import { oidcRoutes } from './oidc/routes.ts';
import { portalRoutes } from './portal/routes.ts';
import { pushRoutes } from './push/routes.ts';
import { realtimeRoutes } from './realtime/routes.ts';
import { routingRoutes } from './routing/routes.ts';
import { searchRoutes } from './search/routes.ts';
import { stationDisplayRoutes } from './station-display/routes.ts';
import { tileRoutes } from './tiles/routes.ts';
import { vehicleRoutes } from './vehicles/routes.ts';

export const modules: FastifyPluginAsync = async (app) => {
  for (const routes of [
    accountRoutes,
    alarmRoutes,
    authRoutes,
    boardRoutes,
    brigadeDetailRoutes,
    brigadeRoutes,
    clientConfigRoutes,
    crewRoutes,
    incidentRoutes,
    intakeRoutes,
    mapFeatureRoutes,
    markRoutes,
    mediaRoutes,
    membershipRoutes,
    notificationRoutes,
    oidcRoutes,
    portalRoutes,
    pushRoutes,
    realtimeRoutes,
    routingRoutes,
    searchRoutes,
    stationDisplayRoutes,
    tileRoutes,
    vehicleRoutes,
  ]) {
    await app.register(routes);
  }
};
