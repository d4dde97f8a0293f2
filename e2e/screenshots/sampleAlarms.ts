import type { AlarmDetail } from '../../src/models/alarm';
import type { ApiSchema } from '../../src/models/api';
import {
  createAlarm,
  createAlarmMember,
  createResponse,
  createSummary,
  READY_CREW,
} from '../../test/alarmFixtures';
import { callApi, getDemoBrigade } from '../support/api';
import { LONG_INCIDENT, LONG_PERSON_NAME } from './longNames';

const DRIVER_MARK = { id: 'c', label: 'C', color: '#0068E0' };
const FIRST_AID_MARK = { id: 'kpp', label: 'KPP', color: '#0F7F33' };
const RESCUE_MARK = { id: 'rt', label: 'RT', color: '#7A4B00' };

type SampleBrigade = Awaited<ReturnType<typeof getSampleBrigade>>;

/** The demo brigade, with one of its village's addresses as the place of the incident. */
export async function getSampleBrigade() {
  const brigade = await getDemoBrigade();
  const query = encodeURIComponent(`${brigade.name.replace('OSP ', '')} Północna 14`);
  type Results = { items: [ApiSchema<'SearchResult'>] };
  const { items } = await callApi<Results>(null, 'GET', `/search?q=${query}`);
  return { ...brigade, incidentPlace: items[0] };
}

/** An alarm with a ready crew, and a member in every state of delivery. */
export function createBusyAlarm(brigade: SampleBrigade, overrides: Partial<AlarmDetail> = {}) {
  const createRoadEta = (etaMin: number, north: number, east: number) =>
    ({ etaMin, etaSource: 'road', lat: brigade.lat + north, lng: brigade.lng + east }) as const;

  return createAlarm({
    brigade,
    brigadeId: brigade.id,
    lat: brigade.incidentPlace.lat,
    lng: brigade.incidentPlace.lng,
    address: brigade.incidentPlace.label,
    createdAt: new Date(Date.now() - 161_000).toISOString(),
    lastAlertedAt: new Date(0).toISOString(),
    driverId: 'marek',
    commanderId: 'anna',
    members: [
      createAlarmMember('marek', 'Marek Kowalczyk', { marks: [DRIVER_MARK] }),
      createAlarmMember('anna', 'Anna Wójcik', { marks: [FIRST_AID_MARK] }),
      createAlarmMember('piotr', 'Piotr Nowak', { marks: [FIRST_AID_MARK, RESCUE_MARK] }),
      createAlarmMember('jan', 'Jan Zieliński'),
      createAlarmMember('ewa', 'Ewa Lis'),
      createAlarmMember('adam', 'Adam Król', { delivery: 'delivered' }),
      createAlarmMember('olga', 'Olga Szymańska', { delivery: 'failed' }),
      createAlarmMember('igor', 'Igor Pawlak', { delivery: 'noDevice' }),
      createAlarmMember('leon', 'Leon Duda', {
        delivery: 'unavailable',
        unavailableUntil: new Date(Date.now() + 86_400_000).toISOString(),
      }),
    ],
    responses: [
      createResponse('marek', createRoadEta(1, 0.001, 0.008)),
      createResponse('anna', createRoadEta(2, -0.002, -0.007)),
      createResponse('piotr', { ...createRoadEta(3, 0.003, -0.01), choice: '10' }),
      createResponse('jan'),
      createResponse('ewa', { choice: 'no', etaMin: null, etaSource: null }),
    ],
    summary: { ...createSummary(READY_CREW), closestUserId: 'marek' },
    ...overrides,
  });
}

/** The server erases positions when an alarm closes. */
export function createClosedAlarm(brigade: SampleBrigade) {
  const { responses } = createBusyAlarm(brigade);
  return createBusyAlarm(brigade, {
    status: 'closed',
    responses: responses.map((response) => ({ ...response, lat: null, lng: null })),
  });
}

/** Long texts, an approximate position, and responses that cannot be trusted. */
export function createDifficultAlarm(brigade: SampleBrigade) {
  const alarm = createBusyAlarm(brigade);
  return createBusyAlarm(brigade, {
    type: LONG_INCIDENT.type,
    incidentClass: 'MZ',
    address: LONG_INCIDENT.address,
    description: 'Ciężarówka i dwa samochody osobowe, wyciek paliwa.',
    isApproximate: true,
    members: alarm.members.map((member) =>
      member.userId === 'anna' ? { ...member, displayName: LONG_PERSON_NAME } : member,
    ),
    responses: [
      createResponse('marek', { etaMin: 0, etaSource: 'station' }),
      createResponse('anna', { isPositionStale: true, lat: brigade.lat, lng: brigade.lng - 0.007 }),
      createResponse('piotr', {
        choice: 'later',
        etaMin: null,
        etaSource: null,
        recordedBy: 'anna',
      }),
    ],
    summary: createSummary({
      crewCount: 2,
      missingCrewCount: 2,
      hasDriver: true,
      hasCommander: true,
    }),
  });
}
