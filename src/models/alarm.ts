import type { ApiSchema } from '@/models/api';

export type Alarm = ApiSchema<'Alarm'>;
export type AlarmDetail = ApiSchema<'AlarmDetail'>;
export type AlarmMember = ApiSchema<'AlarmMember'>;
export type AlarmResponse = ApiSchema<'AlarmResponse'>;
export type PushData = ApiSchema<'PushData'>;
export type ResponseChoice = ApiSchema<'ResponseChoice'>;

/** What a push tells about an alarm: enough to respond without a connection. */
export type AlarmReference = Pick<Alarm, 'id' | 'createdAt'>;

/** The text of a push. An alarm's has its type as `title`, and its address in `message`. */
export interface PushText {
  title: string;
  message: string;
}

export const RESPONSE_CHOICES: ResponseChoice[] = ['5', '10', '15', 'later', 'no'];

export function isResponseChoice(value: string): value is ResponseChoice {
  return RESPONSE_CHOICES.some((choice) => choice === value);
}

/** Only our server can address this device, so the presence of `kind` is check enough. */
export function parsePushData(data: unknown): PushData | undefined {
  const hasKind = typeof data === 'object' && data !== null && 'kind' in data;
  return hasKind ? (data as PushData) : undefined;
}

/** The alarm's own fields, which do not change when someone responds. */
export function omitRoster({ members, responses, summary, ...alarm }: AlarmDetail): Alarm {
  return alarm;
}

export function omitPositions(alarm: AlarmDetail): AlarmDetail {
  const responses = alarm.responses.map((response) => ({ ...response, lat: null, lng: null }));
  return { ...alarm, responses };
}

export function getIncidentPoint({ lat, lng }: Pick<Alarm, 'lat' | 'lng'>) {
  return lat === null || lng === null ? null : { lat, lng };
}

export function findResponse(alarm: AlarmDetail, userId: string | undefined) {
  return alarm.responses.find((response) => response.userId === userId);
}

export function findMember(alarm: AlarmDetail, userId: string | null | undefined) {
  return alarm.members.find((member) => member.userId === userId);
}

function compareByEta(first: AlarmResponse, second: AlarmResponse): number {
  const unknownEta = Number.MAX_SAFE_INTEGER;
  const etaDifference = (first.etaMin ?? unknownEta) - (second.etaMin ?? unknownEta);
  return etaDifference || first.respondedAt.localeCompare(second.respondedAt);
}

/** Replaces the member's response, unless the alarm already holds a later choice. */
export function mergeResponse(alarm: AlarmDetail, response: AlarmResponse): AlarmDetail {
  const currentResponse = findResponse(alarm, response.userId);
  if (currentResponse && currentResponse.respondedAt > response.respondedAt) return alarm;
  const otherResponses = alarm.responses.filter((other) => other !== currentResponse);
  return { ...alarm, responses: [...otherResponses, response].sort(compareByEta) };
}

export function mergeMembers(alarm: AlarmDetail, changedMembers: AlarmMember[]): AlarmDetail {
  const members = new Map(
    [...alarm.members, ...changedMembers].map((member) => [member.userId, member]),
  );
  return { ...alarm, members: [...members.values()] };
}

/** The user ids of each section of Live Alarm. Responders keep their order by ETA. */
export function groupRoster(alarm: AlarmDetail) {
  const getUserIds = (rows: { userId: string }[]) => rows.map(({ userId }) => userId);
  const silentMembers = alarm.members.filter(({ userId }) => !findResponse(alarm, userId));
  return {
    coming: getUserIds(alarm.responses.filter(({ choice }) => choice !== 'no')),
    notComing: getUserIds(alarm.responses.filter(({ choice }) => choice === 'no')),
    unanswered: getUserIds(silentMembers.filter(({ delivery }) => delivery !== 'unavailable')),
    unavailable: getUserIds(silentMembers.filter(({ delivery }) => delivery === 'unavailable')),
  };
}

/** `m:ss`, or `h:mm:ss` from one hour. A device clock behind the server's gives `0:00`. */
export function formatElapsedTime(elapsedMs: number): string {
  const totalSeconds = Math.max(0, Math.floor(elapsedMs / 1000));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const pad = (value: number) => String(value).padStart(2, '0');
  const seconds = pad(totalSeconds % 60);
  return hours > 0 ? `${hours}:${pad(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}
