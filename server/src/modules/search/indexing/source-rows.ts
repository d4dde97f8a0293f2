import { sql } from 'drizzle-orm';

/** About 2.2 by 1.4 km. */
const CELL_DEGREES = sql.raw('0.02');

/** About 500 by 350 m. */
const SEGMENT_DEGREES = sql.raw('0.005');

/** Short stretches of streets whose OSM addresses state their locality. */
const createLocatedSegments = sql`
  create temporary table located_segments on commit drop as
  select coalesce(city, place) as locality, street, avg(lng) as lng,
    ST_SetSRID(ST_MakePoint(avg(lng), avg(lat)), 4326) as location
  from osm_addresses where coalesce(city, place) is not null
  group by 1, street, floor(lng / ${SEGMENT_DEGREES}), floor(lat / ${SEGMENT_DEGREES})`;

/**
 * Named roads, and OSM addresses without a locality. Each takes the locality of the same street
 * nearby, else that of the nearest addresses, else that of the nearest settlement.
 */
const createUnlocatedRows = sql`
  create temporary table unlocated_rows on commit drop as
  with item as (
    select name as street, null as house_number, ST_Y(midpoint) as lat, ST_X(midpoint) as lng
    from osm_roads, ST_Transform(ST_LineInterpolatePoint(geom, 0.5), 4326) as midpoint
    where name is not null and class not in ('motorway', 'path')
    union all
    select street, house_number, lat, lng from osm_addresses where city is null and place is null
  ),
  segment as (
    select street, array_agg(house_number) as house_numbers, array_agg(lat) as lats,
      array_agg(lng) as lngs, ST_SetSRID(ST_MakePoint(avg(lng), avg(lat)), 4326) as center
    from item group by street, floor(lng / ${SEGMENT_DEGREES}), floor(lat / ${SEGMENT_DEGREES})
  ),
  located_segment as materialized (
    select *, coalesce(
      (
        select locality from located_segments
        where street = segment.street and lng between ST_X(center) - 0.02 and ST_X(center) + 0.02
          and ST_Distance(location, center) < 0.02
        order by ST_Distance(location, center) limit 1
      ),
      (
        select case when location <-> center < 0.01 then locality end from located_segments
        order by location <-> center limit 1
      ),
      (
        select name from osm_localities
        where kind in ('city', 'town', 'village') and location && ST_Expand(center, 0.15)
        order by location <-> center limit 1
      )
    ) as locality
    from segment
  )
  select locality, street, house_number, lat, lng
  from located_segment, unnest(house_numbers, lats, lngs) as item (house_number, lat, lng)`;

/**
 * All sources in one shape. Missing names are empty strings, so that they can be joined on. An OSM
 * address with both `place` and `city` is in a named part of a locality, which acts as its street.
 */
const createSourceRows = sql`
  create temporary view source_rows as
  select priority, coalesce(locality, '') as locality, coalesce(street, '') as street,
    coalesce(gmina, '') as gmina, coalesce(county, '') as county, house_number, lat, lng,
    floor(lng / ${CELL_DEGREES})::int as cell_x, floor(lat / ${CELL_DEGREES})::int as cell_y,
    importance
  from (
    select 2 as priority, locality, street, gmina, county, house_number, lat, lng,
      null::float8 as importance
    from register_addresses
    union all
    select 1, coalesce(city, place), nullif(coalesce(street, place), coalesce(city, place)), null,
      null, unnest(string_to_array(house_number, ';')), lat, lng, null
    from osm_addresses where coalesce(city, place) is not null
    union all
    select (house_number is not null)::int, locality, nullif(street, locality), null, null,
      house_number, lat, lng, null
    from unlocated_rows where coalesce(locality, street) is not null
    union all
    select 0, name, null, null, null, null, lat, lng,
      case kind when 'city' then 5 when 'town' then 3.5 when 'village' then 2 else 1.2 end
    from osm_localities
  ) as source`;

/** The rows of one street and source in one cell. The later steps work on these, not on millions. */
const createFragments = sql`
  create temporary table fragments on commit drop as
  select priority, locality, street, gmina, county, cell_x, cell_y, count(*)::int as row_count,
    avg(lat) as lat, avg(lng) as lng, max(importance) as importance,
    ST_MakeEnvelope(min(lng), min(lat), max(lng), max(lat), 4326) as extent
  from source_rows
  group by priority, locality, street, gmina, county, cell_x, cell_y`;

export const SOURCE_STATEMENTS = [
  createLocatedSegments,
  sql`create index on located_segments (street, lng)`,
  sql`create index on located_segments using gist (location)`,
  sql`analyze located_segments`,
  createUnlocatedRows,
  createSourceRows,
  createFragments,
  sql`analyze fragments`,
];
