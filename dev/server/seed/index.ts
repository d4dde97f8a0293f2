import type { App } from '../../../server/src/app.ts';
import { seedBoard } from './board.ts';
import { seedDevices } from './devices.ts';
import { seedIncidents } from './incidents.ts';
import { seedNotifications } from './notifications.ts';
import { seedPeople } from './people.ts';
import { seedRegion } from './region.ts';
import { seedUnit } from './unit.ts';

/** Runs each step once per database, so an interrupted seed resumes at the unfinished step. */
export async function seedDatabase(app: App, regionFile?: string) {
  const steps = {
    region: () => seedRegion(app, regionFile),
    people: () => seedPeople(app),
    unit: () => seedUnit(app),
    devices: () => seedDevices(app),
    incidents: () => seedIncidents(app),
    board: () => seedBoard(app),
    notifications: () => seedNotifications(app),
  };
  const pool = app.database.$client;
  await pool.query('create table if not exists dev_seed_steps (name text primary key)');
  const { rows } = await pool.query<{ name: string }>('select name from dev_seed_steps');
  for (const [name, runStep] of Object.entries(steps)) {
    if (rows.some((row) => row.name === name)) continue;
    console.log(`Seeding ${name}…`);
    await runStep();
    await pool.query('insert into dev_seed_steps values ($1)', [name]);
  }
}
