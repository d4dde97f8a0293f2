import type { AlarmDetail, PushData } from '@/models/alarm';
import { publicHttpClient } from '@/services/httpClient';

/** The app's first render waits for the state. */
const STATE_TIMEOUT_MS = 3000;

export interface RecordedPush {
  id: number;
  title: string;
  message: string;
  data: PushData;
  channelId: string;
  categoryId?: string | null;
  isSiren: boolean;
  sentAt: string;
}

interface DevState {
  logins: { label: string; email: string; displayName: string }[];
  demoBrigade: { id: string; name: string; lat: number; lng: number };
}

export async function fetchDevState(): Promise<DevState> {
  const config = { timeout: STATE_TIMEOUT_MS };
  return (await publicHttpClient.get<DevState>('/dev/state', config)).data;
}

export async function fetchLastCode() {
  return (await publicHttpClient.get<{ email: string; code: string } | null>('/dev/last-code'))
    .data;
}

export async function createDevSession(email: string): Promise<string> {
  return (await publicHttpClient.post<{ token: string }>('/dev/sign-in', { email })).data.token;
}

export async function fetchPushes(userId: string, afterId?: number): Promise<RecordedPush[]> {
  const params = { userId, afterId };
  return (await publicHttpClient.get<{ items: RecordedPush[] }>('/dev/pushes', { params })).data
    .items;
}

export async function replayLastAlarmPush(userId: string): Promise<void> {
  await publicHttpClient.post('/dev/pushes/replay', { userId });
}

export async function simulateCrew(alarmId: string): Promise<void> {
  await publicHttpClient.post(`/dev/alarms/${alarmId}/simulate-crew`, {});
}

/** Raises an alarm near the demo station as `email`, through the production route. */
export async function raiseSampleAlarm(email: string): Promise<AlarmDetail> {
  const { id, lat, lng } = (await fetchDevState()).demoBrigade;
  const config = { headers: { Authorization: `Bearer ${await createDevSession(email)}` } };
  const point = { lat: lat + 0.003, lng: lng + 0.003 };
  const { data } = await publicHttpClient.get<{
    result: { label: string; lat: number; lng: number } | null;
  }>('/reverse-geocode', { ...config, params: point });

  const place = data.result ?? { ...point, label: '' };
  const alarm = {
    type: 'Pożar budynku mieszkalnego',
    address: place.label,
    lat: place.lat,
    lng: place.lng,
  };
  return (await publicHttpClient.post<AlarmDetail>(`/brigades/${id}/alarms`, alarm, config)).data;
}
