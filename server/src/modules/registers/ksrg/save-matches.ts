import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Executor } from '../../../database/client.ts';
import { brigades } from '../../brigades/tables.ts';
import { getNameKey } from '../../search/query/words.ts';
import { normalizeCountyName, normalizeGminaName } from '../area-names.ts';
import { ksrgListings } from '../tables.ts';
import { getAreaKey, type Listing, type ListingMatch } from './match-listings.ts';

/** Returns the number of changed flags. A value that the brigade edited stays. */
export async function setRescueSystemFlags(
  executor: Executor,
  brigadeIds: string[],
  inRescueSystem: boolean,
) {
  const { rowCount } = await executor
    .update(brigades)
    .set({ inRescueSystem, updatedAt: sql`now()` }).where(sql`
      id = any(${sql.param(brigadeIds)})
      and in_rescue_system is distinct from ${inRescueSystem}
      and 'inRescueSystem' <> all(edited_fields)`);
  return rowCount ?? 0;
}

/** Also gives its row's gmina and county to a brigade that has none. */
export async function saveListings(executor: Executor, listingsByBrigadeId: Map<string, Listing>) {
  const rows = [...listingsByBrigadeId].map(([id, listing]) => ({
    id,
    area_key: getAreaKey(listing),
    name_key: getNameKey(listing.name),
    gmina: normalizeGminaName(listing.gmina),
    county: normalizeCountyName(listing.county ?? ''),
  }));
  await executor.execute(sql`
    with listing as (
      select * from json_to_recordset(${JSON.stringify(rows)})
        as listing (id uuid, area_key text, name_key text, gmina text, county text)
    ), saved_listing as (
      insert into ksrg_listings (brigade_id, area_key, name_key, is_listed)
      select id, area_key, name_key, true from listing
      on conflict (brigade_id) do update
      set area_key = excluded.area_key, name_key = excluded.name_key, is_listed = true
    )
    update brigades set gmina = listing.gmina, county = coalesce(brigades.county, listing.county)
    from listing
    where brigades.id = listing.id and brigades.gmina is null
      and not edited_fields && '{gmina,county}'`);
}

/** The file may cover only a part of Poland, so absence counts only in the gminas that it has. */
export async function delistAbsentBrigades(executor: Executor, matches: ListingMatch[]) {
  const areaKeys = new Set(matches.map(({ listing }) => getAreaKey(listing)));
  const candidateIds = matches.flatMap(({ candidates }) => candidates.map(({ id }) => id));
  const rows = await executor
    .update(ksrgListings)
    .set({ isListed: false })
    .where(
      and(
        eq(ksrgListings.isListed, true),
        inArray(ksrgListings.areaKey, [...areaKeys]),
        sql`brigade_id <> all(${sql.param(candidateIds)})`,
      ),
    )
    .returning();
  await setRescueSystemFlags(
    executor,
    rows.map(({ brigadeId }) => brigadeId),
    false,
  );
  return rows.length;
}
