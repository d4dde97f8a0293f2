import { getUnitsPerPoint } from '../coordinates.ts';
import type { StyleLayer, Symbolizer } from '../rendering/map-style.ts';
import type { LabelPalette } from './palettes.ts';
import { IS_LOCATION_IN_BOX, selectLabelLines } from './queries.ts';
import { selectVisibleRoads } from './roads.ts';
import { FONTS, getAssetPath, interpolateStops, printName } from './symbolizers.ts';

export const MIN_HOUSE_NUMBER_ZOOM = 17;
export const MIN_ROAD_NUMBER_ZOOM = 7;
const MIN_ROAD_LENGTH_POINTS = 40;
/** In units of EPSG:3857. Equal numbers this close are one address that both sources have. */
const DUPLICATE_ADDRESS_DISTANCE = 30;

/** A number's form gives its network: A4, S7 and 42 are national, 780 voivodeship, 3503E county. */
const SHIELDS = [
  { network: 'national', pattern: '^[AS][0-9]', minZoom: 7, textColor: '#ffffff' },
  { network: 'national', pattern: '^[0-9][0-9]?[a-z]?$', minZoom: 8, textColor: '#ffffff' },
  { network: 'voivodeship', pattern: '^[0-9]{3}$', minZoom: 10, textColor: '#11181c' },
  { network: 'county', pattern: '^[0-9]{4}', minZoom: 12, textColor: '#11181c' },
];

export function buildHouseNumberLayer(palette: LabelPalette, zoom: number): StyleLayer {
  const query = `
    select upper(house_number) as name, ST_Transform(location, 3857) as geom
    from (
      select 1 as priority, house_number, location from osm_addresses
      union all select 2, house_number, ST_Point(lng, lat, 4326) from register_addresses
    ) as addresses
    where ${IS_LOCATION_IN_BOX} order by priority, ST_Y(location), ST_X(location)`;
  const label = printName(palette.houseNumber, palette.halo, {
    size: interpolateStops(zoom, { 17: 10, 19: 13 }),
    'halo-radius': 1.2,
    'repeat-distance': Math.round(DUPLICATE_ADDRESS_DISTANCE / getUnitsPerPoint(zoom)),
    margin: 1,
  });
  return { source: { query }, rules: [{ symbolizers: [label] }] };
}

function drawShield({ network, textColor }: (typeof SHIELDS)[number]): Symbolizer {
  return {
    type: 'Shield',
    textColumn: 'name',
    attributes: {
      file: getAssetPath(`shield-${network}.svg`),
      'face-name': FONTS.semiBold,
      size: 10.5,
      fill: textColor,
      placement: 'line',
      spacing: 240,
      'repeat-distance': 170,
      margin: 4,
      'avoid-edges': true,
    },
  };
}

export function buildRoadNumberLayer(zoom: number): StyleLayer {
  const shields = SHIELDS.filter(({ minZoom }) => zoom >= minZoom);
  const getRank = (index: number) => shields.length - index;
  const rankCases = shields.map(
    ({ pattern }, index) => `when number ~ '${pattern}' then ${getRank(index)}`,
  );
  const numberedRoads = `select number as name, case ${rankCases.join(' ')} else 0 end as rank, geom
    from ${selectVisibleRoads(zoom)}, string_to_table(ref, ';') as number where not is_link`;
  return {
    source: { query: selectLabelLines(numberedRoads, zoom, MIN_ROAD_LENGTH_POINTS) },
    rules: shields.map((shield, index) => ({
      filter: `[rank] = ${getRank(index)}`,
      symbolizers: [drawShield(shield)],
    })),
  };
}
