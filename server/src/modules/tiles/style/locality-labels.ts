import type { StyleLayer } from '../rendering/map-style.ts';
import { COUNTRY_QUERY, MISSING_CITY_QUERY } from './built-in-places.ts';
import type { LabelPalette } from './palettes.ts';
import { formatList, IS_LOCATION_IN_BOX } from './queries.ts';
import { FONTS, interpolateStops, printName, type ZoomStops } from './symbolizers.ts';

interface LocalityClass {
  kind: string;
  zooms: [min: number, max: number];
  sizes: ZoomStops;
  isMajor?: boolean;
}

/** From the highest priority to the lowest. */
const LOCALITY_CLASSES: LocalityClass[] = [
  { kind: 'city', zooms: [5, 14], sizes: { 5: 11, 8: 14, 12: 18 }, isMajor: true },
  { kind: 'town', zooms: [7, 15], sizes: { 7: 10.5, 10: 12.5, 14: 16 }, isMajor: true },
  { kind: 'village', zooms: [11, 16], sizes: { 11: 11, 13: 12.5, 16: 16 }, isMajor: true },
  { kind: 'suburb', zooms: [12, 16], sizes: { 12: 11, 16: 14 } },
  { kind: 'hamlet', zooms: [13, 17], sizes: { 13: 10.5, 17: 14 } },
  { kind: 'neighbourhood', zooms: [15, 17], sizes: { 15: 11, 17: 13 } },
];
const MIN_POPULATION_BY_ZOOM: Record<number, number> = {
  5: 350_000,
  6: 100_000,
  7: 35_000,
  8: 10_000,
};

function buildCountryLayers(palette: LabelPalette, zoom: number): StyleLayer[] {
  if (zoom < 4 || zoom > 7) return [];
  const label = printName(palette.country, palette.halo, {
    size: interpolateStops(zoom, { 4: 9, 7: 13 }),
    'text-transform': 'uppercase',
    'character-spacing': 1.2,
    'halo-radius': 1,
  });
  return [{ source: { query: COUNTRY_QUERY }, rules: [{ symbolizers: [label] }] }];
}

export function buildLocalityLabelLayers(palette: LabelPalette, zoom: number): StyleLayer[] {
  const countryLayers = buildCountryLayers(palette, zoom);
  const classes = LOCALITY_CLASSES.filter(({ zooms: [min, max] }) => zoom >= min && zoom <= max);
  if (classes.length === 0) return countryLayers;
  const kinds = formatList(classes.map(({ kind }) => kind));
  const query = `
    select kind, name, ST_Transform(location, 3857) as geom
    from (
      select kind, name, population, location from osm_localities union all ${MISSING_CITY_QUERY}
    ) as localities
    where ${IS_LOCATION_IN_BOX} and kind in (${kinds})
      and coalesce(population, 0) >= ${MIN_POPULATION_BY_ZOOM[zoom] ?? 0}
    order by array_position(array[${kinds}], kind), population desc nulls last, name`;
  const rules = classes.map(({ kind, sizes, isMajor }) => ({
    filter: `[kind] = '${kind}'`,
    symbolizers: [
      printName(isMajor ? palette.locality : palette.minor, palette.halo, {
        'face-name': kind === 'city' ? FONTS.semiBold : FONTS.medium,
        size: interpolateStops(zoom, sizes),
        'wrap-width': 80,
        'wrap-before': true,
        'line-spacing': -1,
        margin: zoom <= 12 ? 7 : 3,
      }),
    ],
  }));
  return [...countryLayers, { source: { query }, rules }];
}
