import { sql } from 'drizzle-orm';
import type { Executor } from '../../../database/client.ts';
import type { RowCounts } from '../../imports/summary.ts';

/**
 * The national archive has every address in both schemas. The valid copy with a gmina name is kept,
 * and that of the newer schema if both have one.
 */
const createResolvedAddresses = sql`
  create temporary table resolved_addresses on commit drop as
  with linked_feature as (
    select distinct on (file_index, gml_id) * from staged_features
    where type in ('locality', 'street')
  ),
  address as (
    select point.id, point.type, point.house_number, point.postcode, point.easting, point.northing,
      coalesce(point.locality, locality.locality) as locality,
      coalesce(point.street, street.street) as street,
      coalesce(point.gmina, locality.gmina) as gmina,
      coalesce(point.county, locality.county) as county,
      case
        when point.is_retired then 'retired from the register'
        when point.id is null or point.house_number is null then 'no identifier or house number'
        when coalesce(point.locality, locality.locality) is null then 'no locality'
        when point.street_link is not null and street.street is null then 'the linked street is missing'
        when (point.easting between 160000 and 875000 and point.northing between 125000 and 785000)
          is not true then 'no position in Poland'
      end as problem
    from staged_features as point
    left join linked_feature as locality
      on (locality.file_index, locality.gml_id) = (point.file_index, point.locality_link)
    left join linked_feature as street
      on (street.file_index, street.gml_id) = (point.file_index, point.street_link)
    where point.type in ('address2012', 'address2021')
  )
  select distinct on (id) * from address
  order by id, problem is not null, gmina is null, type desc`;

const selectProblems = sql`
  select problem, count(*)::int as count, min(concat_ws(' ', locality, street, house_number)) as example
  from resolved_addresses group by problem`;

/** `xmax` is zero in an inserted row. Names of gminas survive a later import without TERC. */
const upsertAddresses = sql`
  with written as (
    insert into register_addresses as stored
      (id, locality, street, house_number, postcode, gmina, county, lat, lng)
    select id, locality, street, house_number, postcode, gmina, county,
      round(ST_Y(point)::numeric, 7), round(ST_X(point)::numeric, 7)
    from resolved_addresses as address,
      ST_Transform(ST_SetSRID(ST_MakePoint(easting, northing), 2180), 4326) as point
    where problem is null
    on conflict (id) do update set (locality, street, house_number, postcode, gmina, county, lat, lng)
      = (excluded.locality, excluded.street, excluded.house_number, excluded.postcode,
        coalesce(excluded.gmina, stored.gmina), coalesce(excluded.county, stored.county),
        excluded.lat, excluded.lng)
    where (stored.locality, stored.street, stored.house_number, stored.postcode, stored.gmina,
        stored.county, stored.lat, stored.lng)
      is distinct from (excluded.locality, excluded.street, excluded.house_number, excluded.postcode,
        coalesce(excluded.gmina, stored.gmina), coalesce(excluded.county, stored.county),
        excluded.lat, excluded.lng)
    returning xmax = 0 as is_added
  )
  select count(*) filter (where is_added)::int as added,
    count(*) filter (where not is_added)::int as updated
  from written`;

/** A file may cover one voivodeship, so absence counts only in the localities that it has. */
const deleteAbsentAddresses = sql`
  delete from register_addresses as stored
  where (locality, postcode) in (select locality, postcode from resolved_addresses)
    and not exists (
      select from resolved_addresses
      where id = stored.id and problem is distinct from 'retired from the register'
    )`;

/** Applies `staged_features` to `register_addresses` and returns the number of valid addresses. */
export async function mergeAddresses(transaction: Executor, counts: RowCounts) {
  await transaction.execute(
    sql`set local work_mem = '256MB'; set local jit = off; analyze staged_features`,
  );
  await transaction.execute(createResolvedAddresses);
  await transaction.execute(sql`analyze resolved_addresses`);

  let validCount = 0;
  const groups = await transaction.execute<{ problem?: string; count: number; example: string }>(
    selectProblems,
  );
  for (const { problem, count, example } of groups.rows) {
    if (problem) counts.skipped.add(problem, example, count);
    else validCount = count;
  }

  const { rows } = await transaction.execute<{ added: number; updated: number }>(upsertAddresses);
  Object.assign(counts, rows[0]);
  counts.unchanged = validCount - counts.added - counts.updated;
  await transaction.execute(sql`analyze register_addresses`);
  counts.removed = (await transaction.execute(deleteAbsentAddresses)).rowCount ?? 0;
  return validCount;
}
