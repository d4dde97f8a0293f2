import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { Executor } from '../../../database/client.ts';
import { brigadesChangedEvent } from '../../brigades/events.ts';
import { brigades } from '../../brigades/tables.ts';
import type { RowCounts } from '../../imports/summary.ts';
import { indexBrigadeWords } from '../../search/indexing/rebuild-index.ts';
import { brigadeSources, ksrgListings } from '../tables.ts';
import { DuplicateIndex } from './duplicates.ts';
import { isForeignStation } from './foreign-stations.ts';
import { getChangedFields, getSourceRank, type StoredBrigade } from './merge-fields.ts';
import { describeStation, type Station, type StationRecord } from './station.ts';
import { loadSurroundings } from './surroundings.ts';

const INSERT_BATCH_SIZE = 1000;

type StationGroup = [Station, ...Station[]];

/** Returns the Polish stations, the best source record first. */
async function describeStations(executor: Executor, records: StationRecord[], counts: RowCounts) {
  const allSurroundings = await loadSurroundings(executor, records);
  const stations = records.flatMap((record, index) => {
    const surroundings = allSurroundings[index];
    if (surroundings && !isForeignStation(record, surroundings)) {
      return describeStation(record, surroundings);
    }
    counts.skipped.add('outside Poland', record.tags.name ?? record.sourceId);
    return [];
  });
  const getRank = ({ sourceId, officialName }: Station) => getSourceRank(sourceId, officialName);
  return stations.sort(
    (left, right) => getRank(right) - getRank(left) || left.sourceId.localeCompare(right.sourceId),
  );
}

async function loadBrigades(executor: Executor): Promise<StoredBrigade[]> {
  const { searchPrefixes, location, ...columns } = getTableColumns(brigades);
  const rows = await executor
    .select({
      ...columns,
      isListed: ksrgListings.isListed,
      isApproximate: sql<boolean>`coalesce((
        select bool_and(is_approximate) from brigade_sources where brigade_id = ${brigades.id}
      ), false)`,
    })
    .from(brigades)
    .leftJoin(ksrgListings, eq(ksrgListings.brigadeId, brigades.id));
  return rows.map((row) => ({
    ...row,
    lockedFields: [...row.editedFields, ...(row.isListed === null ? [] : ['inRescueSystem'])],
  }));
}

/** Assigns each station to a stored brigade, by its source id or as a duplicate, or to a new one. */
async function groupStations(executor: Executor, stations: Station[], stored: StoredBrigade[]) {
  const sources = await executor.select().from(brigadeSources);
  const brigadesById = new Map(stored.map((brigade) => [brigade.id, brigade]));
  const brigadesBySourceId = new Map([
    ...sources.map(({ sourceId, brigadeId }) => [sourceId, brigadesById.get(brigadeId)] as const),
    ...stored.map((brigade) => [brigade.registryId, brigade] as const),
  ]);
  const index = new DuplicateIndex<StoredBrigade>();
  for (const brigade of stored) index.add(brigade);
  const groups = new Map<StoredBrigade, StationGroup>();
  for (const station of stations) {
    let brigade = brigadesBySourceId.get(station.sourceId) ?? index.findDuplicate(station);
    if (!brigade) {
      brigade = { ...station, registryId: station.sourceId, lockedFields: [] };
      index.add(brigade);
    }
    brigadesBySourceId.set(station.sourceId, brigade);
    const group = groups.get(brigade);
    groups.set(brigade, group ? [...group, station] : [station]);
  }
  return groups;
}

/** Checks the edited fields again under a row lock: the brigade may have edited one meanwhile. */
async function updateBrigade(
  executor: Executor,
  id: string,
  brigade: StoredBrigade,
  stations: StationGroup,
) {
  if (Object.keys(getChangedFields(brigade, stations)).length === 0) return false;
  const isBrigade = eq(brigades.id, id);
  const rows = await executor.select().from(brigades).where(isBrigade).for('no key update');
  const lockedFields = [...brigade.lockedFields, ...rows.flatMap((row) => row.editedFields)];
  const changes = getChangedFields({ ...brigade, lockedFields }, stations);
  await executor
    .update(brigades)
    .set({ ...changes, updatedAt: sql`now()` })
    .where(isBrigade);
  return true;
}

/** Also assigns the generated id to each brigade. */
async function insertBrigades(executor: Executor, groups: [StoredBrigade, StationGroup][]) {
  for (let offset = 0; offset < groups.length; offset += INSERT_BATCH_SIZE) {
    const batch = groups.slice(offset, offset + INSERT_BATCH_SIZE);
    const rows = await executor
      .insert(brigades)
      .values(
        batch.map(([brigade, stations]) => ({
          ...brigade,
          ...getChangedFields(brigade, stations),
        })),
      )
      .returning({ id: brigades.id, registryId: brigades.registryId });
    const idsByRegistryId = new Map(rows.map(({ id, registryId }) => [registryId, id]));
    for (const [brigade] of batch) brigade.id = idsByRegistryId.get(brigade.registryId);
  }
}

async function saveSources(executor: Executor, groups: Map<StoredBrigade, StationGroup>) {
  const sources = [...groups].flatMap(([{ id }, stations]) =>
    stations.map(({ sourceId, isApproximate }) => ({ sourceId, id, isApproximate })),
  );
  await executor.execute(sql`
    insert into brigade_sources (source_id, brigade_id, is_approximate)
    select distinct on ("sourceId") * from json_to_recordset(${JSON.stringify(sources)})
      as source ("sourceId" text, id uuid, "isApproximate" boolean)
    on conflict (source_id) do update set is_approximate = excluded.is_approximate`);
}

/** Adds and updates brigades. It never deletes one, because members and alarms refer to it. */
export async function upsertStations(
  transaction: Executor,
  records: StationRecord[],
  counts: RowCounts,
) {
  const stations = await describeStations(transaction, records, counts);
  const stored = await loadBrigades(transaction);
  const groups = await groupStations(transaction, stations, stored);
  for (const [brigade, group] of groups) {
    if (brigade.id) {
      const isUpdated = await updateBrigade(transaction, brigade.id, brigade, group);
      counts[isUpdated ? 'updated' : 'unchanged'] += 1;
    }
    for (const { sourceId } of group.slice(1)) {
      counts.skipped.add('merged as a duplicate', `${sourceId} into ${group[0].name}`);
    }
  }
  const newGroups = [...groups].filter(([brigade]) => !brigade.id);
  await insertBrigades(transaction, newGroups);
  counts.added += newGroups.length;
  await saveSources(transaction, groups);
  await indexBrigadeWords(transaction);
  await brigadesChangedEvent.publish(transaction, {});
}
