import { setTimeout } from 'node:timers/promises';
import type { App } from '../../server/src/app.ts';
import { ApiError } from '../../server/src/lib/errors.ts';
import { getDistanceMeters } from '../../server/src/lib/geometry.ts';
import type { Position } from '../../server/src/lib/schemas.ts';
import { getAlarmDetail } from '../../server/src/modules/alarms/alarm-detail.ts';
import { recordDeliveries } from '../../server/src/modules/alarms/deliveries.ts';
import { saveOwnResponse } from '../../server/src/modules/alarms/save-response.ts';
import type { AlarmDetail } from '../../server/src/modules/alarms/schemas.ts';
import type { ResponseChoice } from '../../server/src/modules/alarms/tables.ts';
import type { Session } from '../../server/src/modules/auth/sessions.ts';

interface Script {
  choice: ResponseChoice;
  /** The distance from the station. Without it the member has location switched off. */
  startKilometers?: number;
}

/** In the order of the seeded crew, so that a driver and a commander come. The rest do not respond. */
const SCRIPTS: Script[] = [
  { choice: '5', startKilometers: 0.6 },
  { choice: '5', startKilometers: 1.1 },
  { choice: '10', startKilometers: 1.8 },
  { choice: 'no' },
  { choice: '5', startKilometers: 0.9 },
  { choice: '10' },
  { choice: '15', startKilometers: 2.4 },
  { choice: 'later' },
  { choice: 'no' },
];

const RESPONSE_INTERVAL_MS = 1200;
const POSITION_INTERVAL_MS = 2000;
/** Three times as fast as a real drive. */
const STEP_KILOMETERS = 0.08;
const KILOMETERS_PER_DEGREE = 111.2;
const GOLDEN_ANGLE_RADIANS = 2.4;

function getStartPosition(station: Position, kilometers: number, bearingRadians: number) {
  const degrees = kilometers / KILOMETERS_PER_DEGREE;
  return {
    lat: station.lat + degrees * Math.cos(bearingRadians),
    lng:
      station.lng + (degrees * Math.sin(bearingRadians)) / Math.cos((station.lat * Math.PI) / 180),
  };
}

/** Returns points at equal distances along `line`, and its last point. */
function sampleLine(line: Position[]) {
  const samples: Position[] = [];
  let offsetKilometers = 0;
  for (const [index, from] of line.entries()) {
    const to = line[index + 1];
    if (!to) return [...samples, from];
    const [latDelta, lngDelta] = [to.lat - from.lat, to.lng - from.lng];
    const length = getDistanceMeters(from, to) / 1000;
    for (; offsetKilometers < length; offsetKilometers += STEP_KILOMETERS) {
      const fraction = offsetKilometers / length;
      samples.push({ lat: from.lat + latDelta * fraction, lng: from.lng + lngDelta * fraction });
    }
    offsetKilometers -= length;
  }
  return samples;
}

/** Falls back to a straight line outside the routing graph. */
async function planDrive(app: App, from: Position, station: Position) {
  const route = await app.router.getRoute({ from, to: station, vehicle: 'car' }).catch(() => null);
  return sampleLine([...(route?.geometry ?? [from]), station]);
}

async function playScript(app: App, alarm: AlarmDetail, session: Session, index: number) {
  const script = SCRIPTS[index];
  if (!script) return;
  const { id: alarmId, brigadeId, brigade } = alarm;
  await setTimeout(index * RESPONSE_INTERVAL_MS);
  const receipt = { brigadeId, alarmId, userId: session.userId, status: 'delivered' as const };
  await recordDeliveries(app.database, [receipt]);
  await saveOwnResponse(app, session, alarmId, { choice: script.choice });
  if (!script.startKilometers) return;

  const start = getStartPosition(brigade, script.startKilometers, index * GOLDEN_ANGLE_RADIANS);
  for (const position of await planDrive(app, start, brigade)) {
    await app.positionWriter.write(session, alarmId, position);
    await setTimeout(POSITION_INTERVAL_MS);
  }
}

/** Sends the seeded crew's responses and positions. Each member stops when the alarm closes. */
export async function startCrewSimulation(app: App, alarmId: string) {
  const alarm = await getAlarmDetail(app, alarmId);
  const { rows: sessions } = await app.database.$client.query<Session>(
    `select distinct on (length(email), email) sessions.id, sessions.user_id as "userId"
       from sessions join users on users.id = sessions.user_id
      where users.id = any($1) and email like '%@crew.zastep.test'
      order by length(email), email`,
    [alarm.members.map((member) => member.userId)],
  );
  for (const [index, session] of sessions.entries()) {
    if (alarm.responses.some((response) => response.userId === session.userId)) continue;
    playScript(app, alarm, session, index).catch((error) => {
      if (!(error instanceof ApiError)) app.log.error({ err: error }, 'Crew simulation failed');
    });
  }
}
