import type { AREA_CLASSES } from '../../geodata/classes.ts';
import type { StyleLayer } from '../rendering/map-style.ts';
import type { Palette } from './palettes.ts';
import { getMetatileBox, selectAreas, selectLines } from './queries.ts';
import { fillPolygon, interpolateStops, strokeLine, type ZoomStops } from './symbolizers.ts';

const MAX_FOREIGN_SHADING_ZOOM = 9;
const MIN_COAST_ZOOM = 9;
const MIN_BUILDING_ZOOM = 14;
const MIN_BUILDING_OUTLINE_ZOOM = 16;

/** Land cover fades at low zooms, where it would compete with roads and pins. */
const LAND_COVER_OPACITIES = { 5: 0.45, 11: 1 };

const WATERWAYS: { class: string; minZoom: number; widths: ZoomStops }[] = [
  { class: 'river', minZoom: 6, widths: { 6: 0.9, 10: 1.7, 14: 3.5, 19: 16 } },
  { class: 'canal', minZoom: 12, widths: { 12: 1, 14: 2.4, 19: 12 } },
  { class: 'stream', minZoom: 12, widths: { 12: 0.6, 14: 1.2, 19: 5 } },
  { class: 'ditch', minZoom: 14, widths: { 14: 0.6, 19: 3 } },
];

type LandClass = Exclude<(typeof AREA_CLASSES)[number], 'water'>;

const LAND_COLORS: Record<LandClass, Exclude<keyof Palette, 'labels'>> = {
  wetland: 'wetland',
  forest: 'forest',
  scrub: 'grass',
  grass: 'grass',
  farmland: 'farmland',
  orchard: 'grass',
  sand: 'sand',
  park: 'grass',
  pitch: 'pitch',
  cemetery: 'grass',
  residential: 'residential',
  commercial: 'industrial',
  industrial: 'industrial',
  parking: 'parking',
};

/** The map's background is the sea. The built-in outlines are corrected along an imported coast. */
export function buildLandLayers(palette: Palette, zoom: number): StyleLayer[] {
  const foreignColor = zoom <= MAX_FOREIGN_SHADING_ZOOM ? palette.foreignLand : palette.land;
  const countries: StyleLayer = {
    source: { outline: 'countries' },
    rules: [
      { filter: '[is_poland]', symbolizers: [fillPolygon(palette.land, { gamma: 0.2 })] },
      { symbolizers: [fillPolygon(foreignColor, { gamma: 0.2 })] },
    ],
  };
  const coast: StyleLayer = {
    source: {
      query: 'select is_water, geom from coast_areas where geom && !bbox! order by is_water',
    },
    rules: [
      { filter: '[is_water]', symbolizers: [fillPolygon(palette.water, { gamma: 0.1 })] },
      { symbolizers: [fillPolygon(palette.land, { gamma: 0.1 })] },
    ],
  };
  const landCover: StyleLayer = {
    source: {
      query: `select class, ST_ClipByBox2D(geom, ${getMetatileBox(zoom)}) as geom from ${selectAreas(zoom, 2)}
        where class <> 'water' order by area desc`,
    },
    rules: Object.entries(LAND_COLORS).map(([landClass, colorName]) => ({
      filter: `[class] = '${landClass}'`,
      symbolizers: [
        fillPolygon(palette[colorName], {
          'fill-opacity': interpolateStops(zoom, LAND_COVER_OPACITIES),
        }),
      ],
    })),
  };
  return zoom >= MIN_COAST_ZOOM ? [countries, coast, landCover] : [countries, landCover];
}

export function buildWaterLayers(palette: Palette, zoom: number): StyleLayer[] {
  const waterAreas: StyleLayer = {
    source: {
      query: `select ST_ClipByBox2D(geom, ${getMetatileBox(zoom)}) as geom from ${selectAreas(zoom, 1)}
        where class = 'water'`,
    },
    rules: [{ symbolizers: [fillPolygon(palette.water)] }],
  };
  const waterways = WATERWAYS.filter(({ minZoom }) => zoom >= minZoom);
  if (waterways.length === 0) return [waterAreas];
  const lines = selectLines(
    'osm_waterways',
    waterways.map((waterway) => waterway.class),
    zoom,
  );
  const waterLines: StyleLayer = {
    source: { query: `select class, geom from ${lines} where not is_tunnel` },
    rules: waterways.map((waterway) => ({
      filter: `[class] = '${waterway.class}'`,
      symbolizers: [strokeLine(palette.water, interpolateStops(zoom, waterway.widths))],
    })),
  };
  return [waterLines, waterAreas];
}

export function buildBuildingLayers(palette: Palette, zoom: number): StyleLayer[] {
  if (zoom < MIN_BUILDING_ZOOM) return [];
  const symbolizers = [fillPolygon(palette.building, { clip: false })];
  if (zoom >= MIN_BUILDING_OUTLINE_ZOOM) {
    const width = interpolateStops(zoom, { 16: 0.5, 19: 0.9 });
    symbolizers.push(strokeLine(palette.buildingOutline, width, { 'stroke-linejoin': 'miter' }));
  }
  const query = `select geom from osm_buildings where geom && ${getMetatileBox(zoom, 1)}`;
  return [{ source: { query }, rules: [{ symbolizers }] }];
}
