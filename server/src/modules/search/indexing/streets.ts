import { sql } from 'drizzle-orm';
import { STREET_TYPES, TITLES } from '../query/optional-words.ts';
import { buildTextArray } from '../text-array.ts';

const MAX_GAP_DEGREES = 0.002;

/** One row for each spelling in a locality. Street ids continue after those of the localities. */
const createStreets = sql`
  create temporary table streets on commit drop as
  with street as (
    select locality_id, split_words(street) as words, max(priority) as priority,
      (array_agg(street order by priority desc, row_count desc))[1] as name,
      array_agg(distinct street) as source_names,
      (array_agg(lat order by row_count desc))[1] as lat,
      (array_agg(lng order by row_count desc))[1] as lng,
      ST_SetSRID(ST_Extent(extent), 4326) as extent,
      (row_number() over () + (select max(id) from localities))::int as id
    from located_fragments where street <> '' group by locality_id, split_words(street)
  )
  select *, id as place_id, words[cardinality(words)] as last_word, array(
    select word from unnest(words) as word
    where word !~ '^[a-z]$' and word <> all(${buildTextArray([...STREET_TYPES.keys(), ...TITLES])})
  ) as significant_words
  from street`;

/**
 * Sources spell one street differently: "gen. W. Sikorskiego", "Generała Władysława Sikorskiego".
 * A street joins one of a higher priority at the same location whose name extends or shortens its own.
 */
function mergeSpellings(priority: number) {
  return sql`
    update streets as street set place_id = target.place_id
    from streets as target
    where street.priority = ${priority} and target.priority > street.priority
      and target.locality_id = street.locality_id and target.last_word = street.last_word
      and (target.significant_words @> street.significant_words
        or target.significant_words <@ street.significant_words)
      and ST_Expand(target.extent, ${MAX_GAP_DEGREES}::float8) && street.extent`;
}

export const STREET_STATEMENTS = [
  createStreets,
  sql`analyze streets`,
  mergeSpellings(1),
  mergeSpellings(0),
];
