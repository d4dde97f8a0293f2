import type { Page } from '@playwright/test';

import type { AlarmDetail } from '../../src/models/alarm';
import type { Coordinates } from '../../src/models/geo';
import { callApi, createBrigade, getDemoBrigade } from './api';

/** Its route from the demo station passes the roundabout. */
export const VILLAGE_INCIDENT = { address: 'Kalinówek 12', lat: 51.12311, lng: 19.63268 };

/** About 7 m north. Leaflet draws the southern pin on top, so the demo brigade stays clickable. */
const STATION_LAT_OFFSET = 0.00006;

/** An alarm of a new brigade that shares the demo brigade's station. */
export async function raiseAlarm(incident: Partial<AlarmDetail>) {
  const { lat, lng } = await getDemoBrigade();
  const { brigade, commander, member } = await createBrigade({
    lat: lat + STATION_LAT_OFFSET,
    lng,
  });
  const alarm = await callApi<AlarmDetail>(commander, 'POST', `/brigades/${brigade.id}/alarms`, {
    type: 'Pożar budynku mieszkalnego',
    ...incident,
  });
  return { alarm, commander, member };
}

export function toGeolocation({ lat, lng }: Coordinates) {
  return { latitude: lat, longitude: lng };
}

/** Sets the clock to an hour of yesterday, at which no sharing grant has expired yet. */
export function setDeviceHour(page: Page, utcHour: number) {
  const time = new Date(Date.now() - 86_400_000);
  time.setUTCHours(utcHour, 0);
  return page.clock.setSystemTime(time);
}

/** Gives the browser a voice for each language, and collects what it is asked to say. */
export async function recordSpeech(page: Page, utterances: string[] = []) {
  await page.exposeFunction('recordUtterance', (text: string) => utterances.push(text));
  await page.addInitScript(`
    speechSynthesis.getVoices = () => [{ lang: 'pl-PL' }, { lang: 'en-GB' }];
    speechSynthesis.speak = ({ text }) => recordUtterance(text);
  `);
}
