import type { brigades } from '../../../server/src/modules/brigades/tables.ts';
import { toPosition } from '../extract-builder.ts';
import { Random } from '../random.ts';
import type { Town } from './towns.ts';

type BrigadeValues = typeof brigades.$inferInsert;

const RESIDENTS_PER_STATE_STATION = 110_000;
const MINIMUM_STATE_STATION_POPULATION = 14_000;

function placeBrigade(town: Town, suffix: string, random: Random) {
  const radius = 5 * Math.sqrt(town.population);
  const offset = [random.getNumber(-radius, radius), random.getNumber(-radius, radius)] as const;
  return {
    registryId: `sample:${town.id}/${suffix}`,
    locality: town.name,
    gmina: town.isGminaSeat ? town.name : null,
    ...toPosition(town, offset),
  };
}

function createVolunteerBrigade(town: Town, random: Random): BrigadeValues {
  return {
    ...placeBrigade(town, 'osp', random),
    name: `OSP ${town.name}`,
    kind: 'OSP',
    inRescueSystem: random.getBoolean(town.isGminaSeat ? 0.55 : 0.2),
    foundedYear: random.getBoolean(0.8) ? Math.round(random.getNumber(1880, 1965)) : null,
    crewCount: random.getBoolean(0.6) ? Math.round(random.getNumber(14, 60)) : null,
  };
}

function createStateBrigades(town: Town, random: Random) {
  if (town.population < MINIMUM_STATE_STATION_POPULATION) return [];
  const count = Math.ceil(town.population / RESIDENTS_PER_STATE_STATION);
  return Array.from({ length: count }, (_, index): BrigadeValues => ({
    ...placeBrigade(town, `jrg-${index + 1}`, random),
    name: count === 1 ? `JRG ${town.name}` : `JRG ${index + 1} ${town.name}`,
    kind: 'PSP',
    inRescueSystem: true,
  }));
}

/** The towns are real; the positions and facts of their brigades are invented. */
export function createSampleBrigades(towns: Town[]) {
  const random = new Random(1921);
  return towns.flatMap((town) => [
    createVolunteerBrigade(town, random),
    ...createStateBrigades(town, random),
  ]);
}
