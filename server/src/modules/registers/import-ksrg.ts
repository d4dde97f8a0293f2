import { and, eq, inArray, notInArray, sql } from 'drizzle-orm';
import type { Executor } from '../../database/client.ts';
import { OperatorError } from '../../lib/errors.ts';
import { brigadesChangedEvent } from '../brigades/events.ts';
import { brigades } from '../brigades/tables.ts';
import type { ImportContext } from '../imports/run-import.ts';
import type { RowCounts } from '../imports/summary.ts';
import { normalizeCountyName, normalizeGminaName } from './area-names.ts';
import { readTable } from './files/table.ts';
import type { TextOptions } from './files/text.ts';
import {
  getAreaKey,
  type Listing,
  type ListingMatch,
  matchListings,
} from './ksrg/match-listings.ts';
import { ksrgListings } from './tables.ts';

const COLUMNS = {
  voivodeship: /^woj(ewodztwo)?$/,
  county: /^powiat$/,
  gmina: /^gmina$/,
  name: /^(nazwa( jop| jednostki.*| osp)?|jednostka)$/,
};

async function readListings(filePath: string, options: TextOptions, counts: RowCounts) {
  const records = await readTable(
    filePath,
    { columns: COLUMNS, requiredFields: ['gmina', 'name'], description: '"Gmina" and "Nazwa JOP"' },
    options,
  );
  return records.flatMap(({ location, values: { name, gmina, ...area } }): Listing[] => {
    if (name && gmina) return [{ location, name, gmina, ...area }];
    counts.skipped.add('the name or the gmina is missing', location);
    return [];
  });
}

/** Returns whether the flag changed. A value that the brigade edited stays. */
async function setRescueSystemFlag(executor: Executor, brigadeId: string, inRescueSystem: boolean) {
  const { rowCount } = await executor
    .update(brigades)
    .set({ inRescueSystem, updatedAt: sql`now()` })
    .where(
      sql`id = ${brigadeId} and in_rescue_system is distinct from ${inRescueSystem}
        and 'inRescueSystem' <> all(edited_fields)`,
    );
  return rowCount === 1;
}

async function saveListing(executor: Executor, brigadeId: string, listing: Listing) {
  const values = { areaKey: getAreaKey(listing), isListed: true };
  await executor
    .insert(ksrgListings)
    .values({ brigadeId, ...values })
    .onConflictDoUpdate({ target: ksrgListings.brigadeId, set: values });
  await executor
    .update(brigades)
    .set({
      gmina: normalizeGminaName(listing.gmina),
      county: sql`coalesce(county, ${normalizeCountyName(listing.county ?? '') ?? null})`,
    })
    .where(sql`id = ${brigadeId} and gmina is null and not edited_fields && '{gmina,county}'`);
}

/** The file may cover only a part of Poland, so absence counts only in the gminas that it has. */
async function delistAbsentBrigades(executor: Executor, matches: ListingMatch[]) {
  const rows = await executor
    .update(ksrgListings)
    .set({ isListed: false })
    .where(
      and(
        eq(ksrgListings.isListed, true),
        inArray(ksrgListings.areaKey, [
          ...new Set(matches.map(({ listing }) => getAreaKey(listing))),
        ]),
        notInArray(ksrgListings.brigadeId, [
          ...new Set(matches.flatMap(({ candidates }) => candidates.map(({ id }) => id))),
        ]),
      ),
    )
    .returning();
  for (const { brigadeId } of rows) await setRescueSystemFlag(executor, brigadeId, false);
  return rows.length;
}

/** Marks the volunteer brigades that the list of the national rescue system names. */
export async function importKsrg(context: ImportContext, options: TextOptions = {}) {
  const { database, filePath, progress, summary } = context;
  const counts = summary.getCounts('KSRG brigades');
  const listings = await readListings(filePath, options, counts);
  if (listings.length === 0) throw new OperatorError('No row has both a name and a gmina.');
  progress.startStage('Matching stations', listings.length);
  await database.transaction(async (transaction) => {
    const stations = await transaction.select().from(brigades).where(eq(brigades.kind, 'OSP'));
    const matches = matchListings(listings, stations);
    for (const { listing, candidates, failure } of matches) {
      const [station] = candidates;
      if (failure) {
        counts.unmatched.add(failure, `${listing.location}: ${listing.name}, ${listing.gmina}`);
      } else if (station) {
        await saveListing(transaction, station.id, listing);
        const isUpdated = await setRescueSystemFlag(transaction, station.id, true);
        counts[isUpdated ? 'updated' : 'unchanged'] += 1;
      }
      progress.advance(1);
    }
    counts.removed = await delistAbsentBrigades(transaction, matches);
    await brigadesChangedEvent.publish(transaction, {});
  });
}
