import { sql } from 'drizzle-orm';
import type { Executor } from '../../../database/client.ts';
import { type Progress, silentProgress } from '../../imports/progress.ts';
import { LOCALITY_STATEMENTS } from './localities.ts';
import { SOURCE_STATEMENTS } from './source-rows.ts';
import { STREET_STATEMENTS } from './streets.ts';

const STREET_IMPORTANCE_FACTOR = 0.3;

/** The search relies on the order by importance. */
const insertPlaces = sql`
  insert into search_places (id, kind, locality_id, name, locality, gmina, county, lat, lng,
    importance, extent, name_words, parent_words, name_prefixes, prefixes)
  select id, 'locality', id as locality_id, name, name as locality, gmina, county, lat, lng, importance,
    coalesce(extent, ST_SetSRID(ST_MakePoint(lng, lat), 4326)), words, gmina_words, prefixes,
    prefixes || list_prefixes(gmina_words)
  from localities, split_words(coalesce(gmina, '')) as gmina_words
  where name <> ''
  union all
  select street.id, 'street', locality.id, street.name, nullif(locality.name, ''), gmina, county,
    street.lat, street.lng, importance * ${STREET_IMPORTANCE_FACTOR}, merged.extent, street.words,
    locality.words, street_prefixes, street_prefixes || locality.prefixes
  from (
    select place_id, ST_SetSRID(ST_Extent(extent), 4326) as extent from streets group by place_id
  ) as merged
  join streets as street on street.id = merged.place_id
  join localities as locality on locality.id = street.locality_id
  cross join list_prefixes(street.words) as street_prefixes
  order by importance desc, id`;

const createFragmentPlaces = sql`
  create temporary table fragment_places on commit drop as
  select priority, locality, street, gmina, county, cell_x, cell_y,
    coalesce(place_id, locality_id) as place_id
  from located_fragments left join (
    select locality_id, unnest(source_names) as street, place_id from streets
  ) as street_name using (locality_id, street)`;

/** Where both sources have an address, the register's position is kept. */
const insertHouseNumbers = sql`
  insert into search_house_numbers (place_id, house_number, ordinal, lat, lng)
  select place_id, number, substring(number from '^\\d{1,6}')::int, lat, lng
  from (
    select distinct on (place_id, number) place_id, lat, lng,
      upper(replace(house_number, ' ', '') collate "C") as number
    from source_rows
    join fragment_places using (priority, locality, street, gmina, county, cell_x, cell_y)
    where ascii(ltrim(house_number)) between ascii('0') and ascii('9')
    order by place_id, number, priority desc
  ) as house`;

const insertPlaceVocabulary = sql`
  insert into search_vocabulary
  select distinct unnest(list_prefixes(array[word]))
  from (select distinct unnest(name_words) as word from search_places) as words`;

const insertBrigadeVocabulary = sql`
  insert into search_vocabulary select distinct unnest(search_prefixes) from brigades
  on conflict do nothing`;

const STATEMENTS = [
  sql`set local work_mem = '256MB'; set local jit = off`,
  ...SOURCE_STATEMENTS,
  ...LOCALITY_STATEMENTS,
  ...STREET_STATEMENTS,
  createFragmentPlaces,
  sql`analyze fragment_places`,
  // Unlike TRUNCATE, DELETE lets searches read the old rows until the transaction commits.
  sql`delete from search_places; delete from search_house_numbers; delete from search_vocabulary`,
  insertPlaces,
  insertHouseNumbers,
  insertPlaceVocabulary,
  insertBrigadeVocabulary,
  sql`drop view source_rows`,
  sql`analyze search_places, search_house_numbers, search_vocabulary`,
];

/** Lets the typo correction find brigades that were added after the last rebuild. */
export async function indexBrigadeWords(transaction: Executor) {
  await transaction.execute(insertBrigadeVocabulary);
}

/** Derives the search tables from the OSM tables and the address register, once per transaction. */
export async function rebuildSearchIndex(
  transaction: Executor,
  progress: Progress = silentProgress,
) {
  progress.startStage('Building the search index', STATEMENTS.length);
  for (const statement of STATEMENTS) {
    await transaction.execute(statement);
    progress.advance(1);
  }
}
