import { sql } from 'drizzle-orm';
import { feature } from 'topojson-client';
import type { Executor } from '../../../database/client.ts';
import type { Position } from '../../../lib/schemas.ts';
import { ADMIN_LEVELS } from '../../geodata/classes.ts';
import { loadWorldAtlas, POLAND_ISO_CODE } from '../../geodata/world-atlas.ts';

/** About 5 km: a station can be named after a village whose centre is this far away. */
const LOCALITY_RANGE_DEGREES = 0.07;

export type Surroundings = {
  /** Names of the localities around the station, the nearest first. */
  localities: string[];
  /** The locality of the nearest street or house, else the nearest village. */
  locality: string | null;
  gmina: string | null;
  county: string | null;
  /** From a generalised outline of Poland, which is wrong by up to a few kilometres. */
  borderDistanceMeters: number;
  isInsideOutline: boolean;
  /** From the exact OSM boundary of Poland. Null unless that was imported. */
  isInsideBoundary: boolean | null;
};

function loadOutlineGeoJson() {
  const atlas = loadWorldAtlas();
  const poland = atlas.objects.countries.geometries.find(({ id }) => id === POLAND_ISO_CODE);
  if (poland?.type !== 'Polygon') throw new Error('world-atlas has no polygon for Poland.');
  return JSON.stringify(feature(atlas, poland).geometry);
}

function buildBoundaryName(adminLevel: number) {
  return sql`(
    select regexp_replace(name, '^(gmina|powiat) ', '', 'i') from osm_boundaries
    where admin_level = ${adminLevel} and ST_Intersects(geom, mercator_point) limit 1
  )`;
}

/** Returns one entry for each position, in the same order. */
export async function loadSurroundings(executor: Executor, positions: Position[]) {
  const coordinates = positions.map(({ lat, lng }, index) => ({ index, lat, lng }));
  // PostGIS's cost estimates trigger JIT compilation, which takes longer than the query.
  await executor.execute(sql`set local jit = off`);
  const { rows } = await executor.execute<Surroundings>(sql`
    with outline as materialized (
      select geom, ST_Boundary(geom)::geography as border
      from ST_SetSRID(ST_GeomFromGeoJSON(${loadOutlineGeoJson()}::text), 4326) as geom
    ),
    boundary as materialized (
      select ST_Subdivide(geom) as geom from osm_boundaries
      where admin_level = ${ADMIN_LEVELS.country} and name = 'Polska'
    )
    select
      array(
        select name from search_places
        where kind = 'locality' and extent && ST_Expand(point, ${LOCALITY_RANGE_DEGREES}::float8)
        order by ST_Distance(extent, point)
      ) || array_remove(array[nearest.locality], null) as localities,
      nearest.locality,
      coalesce(${buildBoundaryName(ADMIN_LEVELS.gmina)}, nearest.gmina) as gmina,
      coalesce(${buildBoundaryName(ADMIN_LEVELS.county)}, nearest.county) as county,
      ST_Distance(outline.border, point::geography, false) as "borderDistanceMeters",
      ST_Intersects(outline.geom, point) as "isInsideOutline",
      (select bool_or(ST_Intersects(geom, mercator_point)) from boundary) as "isInsideBoundary"
    from outline,
      json_to_recordset(${JSON.stringify(coordinates)}) as station (index int, lat float8, lng float8),
      ST_SetSRID(ST_MakePoint(station.lng, station.lat), 4326) as point,
      ST_Transform(point, 3857) as mercator_point
    left join lateral (
      -- A hamlet without houses of its own counts as 1 km farther than its village.
      select locality,
        case when ST_DWithin(extent, point, 0.003) then gmina end as gmina,
        case when ST_DWithin(extent, point, 0.003) then county end as county
      from search_places
      where extent && ST_Expand(point, 0.03) and locality is not null
      order by ST_Distance(extent, point)
          + case when kind = 'locality' and importance < 2 and ST_Area(extent) = 0 then 0.015 else 0 end,
        ST_Area(extent)
      limit 1
    ) as nearest on true
    order by index`);
  return rows;
}
