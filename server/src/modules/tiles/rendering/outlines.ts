import type { Feature, Position } from 'geojson';
import { feature, mesh } from 'topojson-client';
import { projectPosition } from '../../geodata/web-mercator.ts';
import { loadWorldAtlas, POLAND_ISO_CODE, type WorldAtlas } from '../../geodata/world-atlas.ts';
import type { OutlineName } from './map-style.ts';

/** Outlines are cut to Europe and its surroundings. */
const REGION = { minLng: -35, minLat: 12, maxLng: 80, maxLat: 78 };

function isInRegion([lng = 0, lat = 0]: Position) {
  const { minLng, minLat, maxLng, maxLat } = REGION;
  return lng > minLng && lng < maxLng && lat > minLat && lat < maxLat;
}

const clampValue = (value: number, min: number, max: number) => Math.min(max, Math.max(min, value));

/** Projects to EPSG:3857, and moves a position outside the region onto the region's edge. */
function projectIntoRegion([lng = 0, lat = 0]: Position) {
  const unwrappedLng = lng < -160 ? lng + 360 : lng; // Russia crosses the antimeridian.
  const { x, y } = projectPosition(
    clampValue(lat, REGION.minLat, REGION.maxLat),
    clampValue(unwrappedLng, REGION.minLng, REGION.maxLng),
  );
  return [Math.round(x), Math.round(y)];
}

function listCountryPolygons(atlas: WorldAtlas): Feature[] {
  return feature(atlas, atlas.objects.countries).features.flatMap(({ id, geometry }) => {
    let polygons: Position[][][] = [];
    if (geometry.type === 'Polygon') polygons = [geometry.coordinates];
    if (geometry.type === 'MultiPolygon') polygons = geometry.coordinates;
    return polygons
      .filter(([outerRing]) => outerRing?.some(isInRegion))
      .map((rings) => ({
        type: 'Feature',
        properties: { is_poland: id === POLAND_ISO_CODE },
        geometry: {
          type: 'Polygon',
          coordinates: rings.map((ring) => ring.map(projectIntoRegion)),
        },
      }));
  });
}

function listBorderLines(atlas: WorldAtlas): Feature[] {
  return mesh(atlas, atlas.objects.countries, (left, right) => left !== right)
    .coordinates.filter((line) => line.every(isInRegion))
    .map((line) => ({
      type: 'Feature',
      properties: {},
      geometry: { type: 'LineString', coordinates: line.map(projectIntoRegion) },
    }));
}

/** Returns GeoJSON in EPSG:3857. It needs no import. */
export function loadOutline(name: OutlineName) {
  const atlas = loadWorldAtlas();
  const features = name === 'countries' ? listCountryPolygons(atlas) : listBorderLines(atlas);
  return JSON.stringify({ type: 'FeatureCollection', features });
}
