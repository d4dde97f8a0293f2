import type { StyleLayer } from '../rendering/map-style.ts';
import type { LabelPalette } from './palettes.ts';
import { selectAreas, selectLabelLines, selectLines } from './queries.ts';
import { PAVED_ROADS, ROAD_RANK } from './road-classes.ts';
import { FONTS, interpolateStops, printName } from './symbolizers.ts';

const MIN_WATER_LABEL_ZOOM = 10;
const MIN_STREAM_LABEL_ZOOM = 14;
const MIN_TRACK_LABEL_ZOOM = 16;
const MIN_ROAD_LENGTH_POINTS = 30;
const MIN_WATERWAY_LENGTH_POINTS = 40;
const MIN_LAKE_SQUARE_POINTS = 2500;

const ALONG_LINE = {
  placement: 'line',
  'avoid-edges': true,
  'max-char-angle-delta': 25,
  'repeat-distance': 160,
  spacing: 300,
  margin: 2,
};

/** As on Polish street signs. A full name is often longer than its street. */
const ABBREVIATIONS = {
  aleja: 'al.',
  plac: 'pl.',
  osiedle: 'os.',
  'święte(go|j)': 'św.',
  księdza: 'ks.',
  kardynała: 'kard.',
  marszałka: 'marsz.',
  generała: 'gen.',
  pułkownika: 'płk.',
  majora: 'mjr.',
  profesora: 'prof.',
  doktora: 'dr.',
};
const SHORT_STREET_NAME = Object.entries(ABBREVIATIONS).reduce(
  (name, [word, abbreviation]) =>
    `regexp_replace(${name}, '(^| )${word} ', '\\1${abbreviation} ', 'i')`,
  'name',
);

export function buildRoadLabelLayers(palette: LabelPalette, zoom: number): StyleLayer[] {
  const classes = PAVED_ROADS.filter((road) => zoom >= road.minLabelZoom).map(({ name }) => name);
  if (zoom >= MIN_TRACK_LABEL_ZOOM) classes.push('track');
  if (classes.length === 0) return [];
  const roads = `select ${SHORT_STREET_NAME} as name, ${ROAD_RANK} as rank, geom
    from ${selectLines('osm_roads', classes, zoom)} where name is not null and not is_link`;
  const size = interpolateStops(zoom, { 14: 10, 16: 11, 19: 14 });
  return [
    {
      source: { query: selectLabelLines(roads, zoom, MIN_ROAD_LENGTH_POINTS) },
      rules: [{ symbolizers: [printName(palette.road, palette.halo, { ...ALONG_LINE, size })] }],
    },
  ];
}

export function buildWaterLabelLayers(palette: LabelPalette, zoom: number): StyleLayer[] {
  if (zoom < MIN_WATER_LABEL_ZOOM) return [];
  const classes = zoom >= MIN_STREAM_LABEL_ZOOM ? ['river', 'canal', 'stream'] : ['river'];
  const waterways = `select name, (class = 'river')::int as rank, geom
    from ${selectLines('osm_waterways', classes, zoom)} where name is not null and not is_tunnel`;
  const lakes = `select name, ST_PointOnSurface(geom) as geom
    from ${selectAreas(zoom, MIN_LAKE_SQUARE_POINTS)}
    where class = 'water' and name is not null order by area desc`;
  const font = {
    'face-name': FONTS.italic,
    size: interpolateStops(zoom, { 10: 10, 18: 13 }),
    'halo-radius': 1,
  };
  const riverLabel = printName(palette.water, palette.halo, {
    ...ALONG_LINE,
    ...font,
    smooth: 0.5,
  });
  const lakeLabel = printName(palette.water, palette.halo, { ...font, 'wrap-width': 50 });
  return [
    {
      source: { query: selectLabelLines(waterways, zoom, MIN_WATERWAY_LENGTH_POINTS) },
      rules: [{ symbolizers: [riverLabel] }],
    },
    { source: { query: lakes }, rules: [{ symbolizers: [lakeLabel] }] },
  ];
}
