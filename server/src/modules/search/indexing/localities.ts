import { sql } from 'drizzle-orm';
import { ADMIN_LEVELS } from '../../geodata/classes.ts';

/** Equal names in one gmina are one locality unless a gap of about 4 km separates them. */
const MAX_GAP_DEGREES = 0.05;

/** Point-in-polygon tests on small pieces are much faster than on whole boundaries. */
const createAreaPieces = sql`
  create temporary table area_pieces on commit drop as
  select admin_level, regexp_replace(name, '^(gmina|powiat) ', '', 'i') as name,
    ST_Subdivide(ST_Transform(geom, 4326)) as geom
  from osm_boundaries where admin_level in (${ADMIN_LEVELS.gmina}, ${ADMIN_LEVELS.county})`;

const createCells = sql`
  create temporary table cells on commit drop as
  select locality, gmina, county, cell_x, cell_y, split_words(locality) as words,
    ST_SetSRID(ST_MakePoint(avg(lng), avg(lat)), 4326) as location
  from fragments group by locality, gmina, county, cell_x, cell_y`;

function buildAreaName(adminLevel: number) {
  return sql`(
    select name from area_pieces
    where admin_level = ${adminLevel} and ST_Intersects(geom, cell.location) limit 1
  )`;
}

/** An OSM cell takes its gmina from the register's cells of that locality, so that both merge. */
const createLocalityCells = sql`
  create temporary table locality_cells on commit drop as
  with cell_with_area as materialized (
    select cell.*,
      coalesce(nullif(cell.gmina, ''), register.gmina, ${buildAreaName(ADMIN_LEVELS.gmina)}) as gmina_name,
      coalesce(nullif(cell.county, ''), register.county, ${buildAreaName(ADMIN_LEVELS.county)}) as county_name
    from cells as cell
    left join lateral (
      select gmina, county from cells
      where cell.gmina = '' and gmina <> '' and words = cell.words
        and cell_x between cell.cell_x - 2 and cell.cell_x + 2
        and cell_y between cell.cell_y - 2 and cell.cell_y + 2
      order by ST_Distance(location, cell.location) limit 1
    ) as register on true
  ),
  clustered_cell as (
    select *, ST_ClusterDBSCAN(location, ${MAX_GAP_DEGREES}, 1) over (partition by words, gmina_name) as cluster
    from cell_with_area
  )
  select locality, gmina, county, cell_x, cell_y, gmina_name, county_name,
    dense_rank() over (order by words, gmina_name, cluster)::int as locality_id
  from clustered_cell`;

const createLocatedFragments = sql`
  create temporary table located_fragments on commit drop as
  select * from fragments join locality_cells using (locality, gmina, county, cell_x, cell_y)`;

/** The position is that of the OSM place node, or else the centre of the addresses. */
const createLocalities = sql`
  create temporary table localities on commit drop as
  select *, split_words(name) as words, list_prefixes(split_words(name)) as prefixes
  from (
    select locality_id as id, (array_agg(locality order by priority desc, row_count desc))[1] as name,
      max(gmina_name) as gmina, max(county_name) as county,
      coalesce((array_agg(lat order by importance desc) filter (where importance is not null))[1],
        sum(lat * row_count) / sum(row_count)) as lat,
      coalesce((array_agg(lng order by importance desc) filter (where importance is not null))[1],
        sum(lng * row_count) / sum(row_count)) as lng,
      greatest(max(importance), log(sum(row_count)::float8), 1.2) as importance,
      ST_SetSRID(ST_Extent(extent) filter (where street = ''), 4326) as extent
    from located_fragments group by locality_id
  ) as locality`;

export const LOCALITY_STATEMENTS = [
  createAreaPieces,
  sql`create index on area_pieces using gist (geom)`,
  createCells,
  sql`create index on cells (words, cell_x, cell_y) where gmina <> ''`,
  sql`analyze area_pieces, cells`,
  createLocalityCells,
  sql`analyze locality_cells`,
  createLocatedFragments,
  sql`analyze located_fragments`,
  createLocalities,
  sql`analyze localities`,
];
