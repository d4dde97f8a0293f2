import { eq } from 'drizzle-orm';
import type { Executor } from '../../database/client.ts';
import { OperatorError } from '../../lib/errors.ts';
import { brigadesChangedEvent } from '../brigades/events.ts';
import { brigades } from '../brigades/tables.ts';
import type { ImportContext } from '../imports/run-import.ts';
import type { RowCounts } from '../imports/summary.ts';
import { readTable } from './files/table.ts';
import type { TextOptions } from './files/text.ts';
import { type Listing, type ListingMatch, matchListings } from './ksrg/match-listings.ts';
import { delistAbsentBrigades, saveListings, setRescueSystemFlags } from './ksrg/save-matches.ts';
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

function listVolunteerStations(executor: Executor) {
  const { id, name, officialName, gmina, county, lat, lng } = brigades;
  const { areaKey, nameKey } = ksrgListings;
  return executor
    .select({ id, name, officialName, gmina, county, lat, lng, areaKey, nameKey })
    .from(brigades)
    .leftJoin(ksrgListings, eq(ksrgListings.brigadeId, id))
    .where(eq(brigades.kind, 'OSP'));
}

/** Returns each matched brigade's row, and reports the other rows. */
function collectListings(matches: ListingMatch[], counts: RowCounts) {
  const listingsByBrigadeId = new Map<string, Listing>();
  for (const { listing, candidates, failure } of matches) {
    const [station] = candidates;
    const description = `${listing.location}: ${listing.name}, ${listing.gmina}`;
    if (failure) {
      counts.unmatched.add(failure, description);
    } else if (station && !listingsByBrigadeId.has(station.id)) {
      listingsByBrigadeId.set(station.id, listing);
    } else {
      counts.skipped.add('repeats an earlier row', description);
    }
  }
  return listingsByBrigadeId;
}

/** Marks the volunteer brigades that the list of the national rescue system names. */
export async function importKsrg(context: ImportContext, options: TextOptions = {}) {
  const { database, filePath, progress, summary } = context;
  const counts = summary.getCounts('KSRG brigades');
  const listings = await readListings(filePath, options, counts);
  if (listings.length === 0) throw new OperatorError('No row has both a name and a gmina.');
  progress.startStage('Matching stations');
  await database.transaction(async (transaction) => {
    const matches = matchListings(listings, await listVolunteerStations(transaction));
    const listingsByBrigadeId = collectListings(matches, counts);
    await saveListings(transaction, listingsByBrigadeId);
    counts.updated = await setRescueSystemFlags(transaction, [...listingsByBrigadeId.keys()], true);
    counts.unchanged = listingsByBrigadeId.size - counts.updated;
    counts.removed = await delistAbsentBrigades(transaction, matches);
    await brigadesChangedEvent.publish(transaction, {});
  });
}
