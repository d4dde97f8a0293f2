export const CALLERS = [
  'visitor',
  'outsider',
  'applicant',
  'formerMember',
  'member',
  'commander',
  'admin',
  'foreignAdmin',
] as const;
export type Caller = (typeof CALLERS)[number];

const SIGNED_IN = CALLERS.filter((caller) => caller !== 'visitor');
const MEMBERS: Caller[] = ['member', 'commander', 'admin'];
const OFFICERS: Caller[] = ['commander', 'admin'];
const COMMANDER: Caller[] = ['commander'];
const ADMIN: Caller[] = ['admin'];

export const BODIES = {
  alarm: { type: 'Pożar traw', address: 'Polna 3', lat: 52.01, lng: 19.01 },
  boardItem: { title: 'Zebranie', body: 'W remizie', deadline: '2099-01-01T12:00:00Z' },
  displayLink: { name: 'Telewizor w garażu' },
  intakeKey: { name: 'Terminal SMS' },
  mark: { label: 'KPP', color: '#0A7028', requiredQualTypes: [] },
  medicalCheck: { date: '2026-01-01', validUntil: '2028-01-01' },
  qualification: { type: 'Pilarz', validUntil: '2030-01-01' },
  report: {
    type: 'Pożar traw',
    incidentClass: 'P',
    address: 'Polna 3',
    vehicleIds: [],
    crewIds: [],
  },
  vehicle: { name: 'GBA 2,5/16', callsign: '679 S 21', seats: 6 },
};
export const TRIP_BODY = { ...BODIES.report, departedAt: '2026-01-01T12:00:00Z' };
const PERIOD = { from: '2026-01-01', to: '2026-03-31' };

export interface RouteCase {
  /** Everyone else is refused: a visitor with 401, a signed-in user with 403. */
  allowed: readonly Caller[];
  status: number;
  /** Allowed callers whose own state gives another status. */
  statusByCaller?: Partial<Record<Caller, number>>;
  /** `{name}` in a value stands for the fixture's resource of that name. */
  body?: object;
  query?: Record<string, string>;
  /** Fixture resources to use for path parameters, instead of those of the same name. */
  params?: Record<string, string>;
}

function allow(allowed: readonly Caller[], status: number, options: Partial<RouteCase> = {}) {
  return { allowed, status, ...options };
}

const BRIGADE = '/brigades/{brigadeId}';
const CREW_MEMBER = `${BRIGADE}/crew/{membershipId}`;
const APPLICATION = { params: { membershipId: 'applicationId' } };
const MANUAL_TRIP = { params: { alarmId: 'manualTripId' } };
const ALREADY_MEMBER = { member: 409, commander: 409, admin: 409 };

/** Every route that needs a session. Members' records belong to a member who is not a caller. */
// prettier-ignore
export const PRIVATE_ROUTES: Record<string, RouteCase> = {
  'GET /me': allow(SIGNED_IN, 200),
  'PATCH /me': allow(SIGNED_IN, 200, { body: { displayName: 'Jan Kos' } }),
  'DELETE /me': allow(SIGNED_IN, 204),
  'GET /me/export': allow(SIGNED_IN, 200),
  'POST /auth/sign-out': allow(SIGNED_IN, 204),
  'PUT /devices': allow(SIGNED_IN, 204, { body: { token: 'device-token', platform: 'ios' } }),
  // The callers have no device, send no file and own no notification, and there is no road graph.
  'POST /devices/test-push': allow(SIGNED_IN, 409, { body: {} }),
  'POST /media': allow(SIGNED_IN, 400),
  'POST /notifications/{notificationId}/read': allow(SIGNED_IN, 404),
  'GET /route': allow(SIGNED_IN, 503, { query: { from: '52,19', to: '52.01,19.01' } }),
  'GET /reverse-geocode': allow(SIGNED_IN, 200, { query: { lat: '52', lng: '19' } }),
  'GET /notifications': allow(SIGNED_IN, 200),
  'GET /notifications/unread-count': allow(SIGNED_IN, 200),
  'POST /notifications/read-all': allow(SIGNED_IN, 204),

  [`GET ${BRIGADE}/join-request`]: allow(SIGNED_IN, 200),
  [`PUT ${BRIGADE}/join-request`]: allow(SIGNED_IN, 200, { body: { note: 'Dzień dobry' }, statusByCaller: ALREADY_MEMBER }),
  [`DELETE ${BRIGADE}/join-request`]: allow(SIGNED_IN, 204, { statusByCaller: ALREADY_MEMBER }),
  [`GET ${BRIGADE}/join-requests`]: allow(ADMIN, 200),
  [`POST ${BRIGADE}/join-requests/{membershipId}/approve`]: allow(ADMIN, 204, APPLICATION),
  [`POST ${BRIGADE}/join-requests/{membershipId}/decline`]: allow(ADMIN, 204, APPLICATION),
  [`PUT ${BRIGADE}/members/{membershipId}/roles`]: allow(ADMIN, 200, { body: { roles: ['member', 'commander'] } }),
  [`DELETE ${BRIGADE}/members/{membershipId}`]: allow(ADMIN, 204),
  [`POST ${BRIGADE}/leave`]: allow(MEMBERS, 204),

  'GET /alarms/active': allow(SIGNED_IN, 200),
  [`POST ${BRIGADE}/alarms`]: allow(COMMANDER, 201, { body: BODIES.alarm }),
  'GET /alarms/{alarmId}': allow(MEMBERS, 200),
  'PATCH /alarms/{alarmId}': allow(COMMANDER, 200, { body: BODIES.alarm }),
  'GET /alarms/{alarmId}/hydrants': allow(MEMBERS, 200),
  'PUT /alarms/{alarmId}/response': allow(MEMBERS, 200, { body: { choice: '5' } }),
  'PUT /alarms/{alarmId}/responses/{userId}': allow(COMMANDER, 200, { body: { choice: '5' } }),
  // The callers have not responded, and the alarm has only just been sent.
  'PUT /alarms/{alarmId}/position': allow(MEMBERS, 409, { body: { lat: 52, lng: 19 } }),
  'POST /alarms/{alarmId}/resend': allow(COMMANDER, 429),
  'POST /alarms/{alarmId}/receipt': allow(MEMBERS, 204),
  'PUT /alarms/{alarmId}/assignment': allow(COMMANDER, 200, { body: { driverId: null } }),
  'POST /alarms/{alarmId}/close': allow(COMMANDER, 200),
  [`PUT ${BRIGADE}/availability`]: allow(MEMBERS, 200, { body: { unavailableUntil: null } }),
  [`GET ${BRIGADE}/intake-keys`]: allow(COMMANDER, 200),
  [`POST ${BRIGADE}/intake-keys`]: allow(COMMANDER, 201, { body: BODIES.intakeKey }),
  [`DELETE ${BRIGADE}/intake-keys/{keyId}`]: allow(COMMANDER, 204),
  [`GET ${BRIGADE}/display-links`]: allow(COMMANDER, 200),
  [`POST ${BRIGADE}/display-links`]: allow(COMMANDER, 201, { body: BODIES.displayLink }),
  [`DELETE ${BRIGADE}/display-links/{keyId}`]: allow(COMMANDER, 204, { params: { keyId: 'displayLinkId' } }),

  [`PATCH ${BRIGADE}`]: allow(ADMIN, 200, { body: { name: 'OSP Nowa', foundedYear: 1926 } }),
  [`POST ${BRIGADE}/photos`]: allow(ADMIN, 201, { body: { mediaId: '{adminMediaId}' } }),
  [`PUT ${BRIGADE}/photos/{photoId}`]: allow(ADMIN, 200, { body: { caption: 'Remiza' } }),
  [`DELETE ${BRIGADE}/photos/{photoId}`]: allow(ADMIN, 204),
  [`GET ${BRIGADE}/summary`]: allow(MEMBERS, 200),
  [`GET ${BRIGADE}/crew`]: allow(MEMBERS, 200),
  [`GET ${BRIGADE}/expiry-matrix`]: allow(MEMBERS, 200),
  [`GET ${BRIGADE}/qualification-types`]: allow(MEMBERS, 200),
  [`GET ${CREW_MEMBER}`]: allow(MEMBERS, 200),
  [`POST ${CREW_MEMBER}/qualifications`]: allow(COMMANDER, 201, { body: BODIES.qualification }),
  [`PUT ${CREW_MEMBER}/qualifications/{qualificationId}`]: allow(COMMANDER, 204, { body: BODIES.qualification }),
  [`DELETE ${CREW_MEMBER}/qualifications/{qualificationId}`]: allow(COMMANDER, 204),
  [`GET ${CREW_MEMBER}/qualifications/{qualificationId}/document`]: allow(OFFICERS, 200),
  [`POST ${CREW_MEMBER}/medical-checks`]: allow(COMMANDER, 201, { body: BODIES.medicalCheck }),
  [`PUT ${CREW_MEMBER}/medical-checks/{checkId}`]: allow(COMMANDER, 204, { body: BODIES.medicalCheck }),
  [`DELETE ${CREW_MEMBER}/medical-checks/{checkId}`]: allow(COMMANDER, 204),
  [`PUT ${CREW_MEMBER}/marks`]: allow(COMMANDER, 204, { body: { markIds: ['{markId}'] } }),
  [`GET ${BRIGADE}/marks`]: allow(MEMBERS, 200),
  [`POST ${BRIGADE}/marks`]: allow(COMMANDER, 201, { body: BODIES.mark }),
  [`PUT ${BRIGADE}/marks/{markId}`]: allow(COMMANDER, 200, { body: BODIES.mark }),
  [`DELETE ${BRIGADE}/marks/{markId}`]: allow(COMMANDER, 204),
  [`GET ${BRIGADE}/vehicles`]: allow(MEMBERS, 200),
  [`POST ${BRIGADE}/vehicles`]: allow(COMMANDER, 201, { body: BODIES.vehicle }),
  [`PUT ${BRIGADE}/vehicles/{vehicleId}`]: allow(COMMANDER, 200, { body: BODIES.vehicle }),
  [`DELETE ${BRIGADE}/vehicles/{vehicleId}`]: allow(COMMANDER, 204),

  [`GET ${BRIGADE}/incidents`]: allow(MEMBERS, 200),
  [`POST ${BRIGADE}/incidents`]: allow(COMMANDER, 201, { body: TRIP_BODY }),
  [`GET ${BRIGADE}/report-form`]: allow(COMMANDER, 200),
  'GET /alarms/{alarmId}/incident': allow(MEMBERS, 200),
  'DELETE /alarms/{alarmId}/incident': allow(COMMANDER, 204, MANUAL_TRIP),
  'GET /alarms/{alarmId}/report-form': allow(COMMANDER, 200),
  'PUT /alarms/{alarmId}/report': allow(COMMANDER, 200, { body: BODIES.report }),
  'GET /alarms/{alarmId}/confirmation-form': allow(MEMBERS, 200, MANUAL_TRIP),
  [`GET ${BRIGADE}/statistics`]: allow(MEMBERS, 200, { query: PERIOD }),
  [`GET ${BRIGADE}/statistics/months`]: allow(MEMBERS, 200, { query: PERIOD }),
  [`GET ${BRIGADE}/pay-rates`]: allow(OFFICERS, 200),
  [`PUT ${BRIGADE}/pay-rates`]: allow(OFFICERS, 200, { body: { hourlyRateGrosze: 2500, trainingHourlyRateGrosze: null } }),
  // The brigade has set no rate.
  [`GET ${BRIGADE}/pay-statement`]: allow(OFFICERS, 409, { query: PERIOD }),

  [`GET ${BRIGADE}/board-items`]: allow(MEMBERS, 200),
  [`POST ${BRIGADE}/board-items`]: allow(COMMANDER, 201, { body: BODIES.boardItem }),
  [`GET ${BRIGADE}/board-items/{itemId}`]: allow(MEMBERS, 200),
  [`PUT ${BRIGADE}/board-items/{itemId}`]: allow(COMMANDER, 200, { body: BODIES.boardItem }),
  [`DELETE ${BRIGADE}/board-items/{itemId}`]: allow(COMMANDER, 204),
  [`PUT ${BRIGADE}/board-items/{itemId}/answer`]: allow(MEMBERS, 200, { body: { answer: 'yes' } }),
  [`GET ${BRIGADE}/members/{membershipId}/engagement`]: allow(MEMBERS, 200),
  [`GET ${BRIGADE}/calendar`]: allow(MEMBERS, 200, { query: { month: '2026-01' } }),
  [`GET ${BRIGADE}/calendar-feed`]: allow(MEMBERS, 200),
  [`PUT ${BRIGADE}/calendar-feed`]: allow(MEMBERS, 200),
  [`DELETE ${BRIGADE}/calendar-feed`]: allow(MEMBERS, 204),
};

/** Routes that are public, or that verify a credential of their own, each with a valid request. */
// prettier-ignore
export const SESSIONLESS_ROUTES: Record<string, Pick<RouteCase, 'body' | 'query'>> = {
  'GET /health': {},
  'GET /config': {},
  'POST /auth/request': { body: { email: 'jan@zastep.test' } },
  'POST /auth/verify': { body: { email: 'jan@zastep.test', code: '123456' } },
  'POST /auth/oidc/start': { body: { redirectUrl: 'zastep://app/auth-callback' } },
  'GET /auth/oidc/callback': { query: { state: 'state' } },
  'POST /auth/oidc/finish': { body: { callbackUrl: 'zastep://app/auth-callback', codeVerifier: 'verifier' } },
  'GET /brigades': { query: { bbox: '18,51,20,53' } },
  'GET /brigade-pins': {},
  [`GET ${BRIGADE}`]: {},
  'GET /map-features': { query: { kind: 'hydrant', bbox: '19,52,19.01,52.01' } },
  'GET /search': { query: { q: 'polna 3' } },
  'GET /tiles/{layer}/{z}/{x}/{y}': {},
  'GET /tiles/orthophoto/status': {},
  'GET /media/{mediaId}': {},
  'GET /media/{mediaId}/thumbnail': {},
  'GET /calendars/{feedId}/{signature}/zastep.ics': {},
  'POST /intake/alarms': { body: BODIES.alarm },
};
