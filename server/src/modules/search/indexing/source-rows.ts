import { sql } from 'drizzle-orm';

/** About 2.2 by 1.4 km. */
const CELL_DEGREES = sql.raw('0.02');

/**
 * Named roads and OSM addresses without a locality. Each takes the locality of an address nearby,
 * preferably on the same street, or else that of the nearest settlement.
 */
const createUnlocatedRows = sql`
  create temporary table unlocated_rows on commit drop as
  with road as (
    select distinct on (name, ST_SnapToGrid(midpoint, 800)) name, ST_Transform(midpoint, 4326) as location
    from osm_roads, ST_LineInterpolatePoint(geom, 0.5) as midpoint
    where name is not null and class not in ('motorway', 'path')
    order by name, ST_SnapToGrid(midpoint, 800), ST_Length(geom) desc
  ),
  item as (
    select name as street, null as house_number, location from road
    union all
    select street, house_number, location from osm_addresses where city is null and place is null
  )
  select street, house_number, ST_Y(location) as lat, ST_X(location) as lng, coalesce(
    (
      select locality from (
        select coalesce(city, place) as locality, street, location <-> item.location as distance
        from osm_addresses
        where coalesce(city, place) is not null and location && ST_Expand(item.location, 0.01)
        order by distance limit 20
      ) as neighbour
      order by street is distinct from item.street, distance limit 1
    ),
    (
      select name from osm_localities
      where kind in ('city', 'town', 'village') and location && ST_Expand(item.location, 0.15)
      order by location <-> item.location limit 1
    )
  ) as locality
  from item`;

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
  createUnlocatedRows,
  createSourceRows,
  createFragments,
  sql`analyze fragments`,
];
