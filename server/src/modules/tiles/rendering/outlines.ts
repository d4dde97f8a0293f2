import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import type { Feature, Position } from 'geojson';
import { feature, mesh } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import type { OutlineName } from './map-style.ts';

const EARTH_RADIUS_METERS = 6_378_137;
const POLAND_ISO_CODE = '616';
/** Outlines are cut to Europe and its surroundings. */
const REGION = { minLng: -35, minLat: 12, maxLng: 80, maxLat: 78 };

type WorldAtlas = Topology<{ countries: GeometryCollection }>;

function isInRegion([lng = 0, lat = 0]: Position) {
  const { minLng, minLat, maxLng, maxLat } = REGION;
  return lng > minLng && lng < maxLng && lat > minLat && lat < maxLat;
}

function toRadians(degrees: number, min: number, max: number) {
  return (Math.min(max, Math.max(min, degrees)) * Math.PI) / 180;
}

/** Projects to EPSG:3857, and moves a position outside the region onto the region's edge. */
function projectPosition([lng = 0, lat = 0]: Position) {
  const unwrappedLng = lng < -160 ? lng + 360 : lng; // Russia crosses the antimeridian.
  const x = toRadians(unwrappedLng, REGION.minLng, REGION.maxLng);
  const y = Math.asinh(Math.tan(toRadians(lat, REGION.minLat, REGION.maxLat)));
  return [Math.round(x * EARTH_RADIUS_METERS), Math.round(y * EARTH_RADIUS_METERS)];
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
        geometry: { type: 'Polygon', coordinates: rings.map((ring) => ring.map(projectPosition)) },
      }));
  });
}

function listBorderLines(atlas: WorldAtlas): Feature[] {
  return mesh(atlas, atlas.objects.countries, (left, right) => left !== right)
    .coordinates.filter((line) => line.every(isInRegion))
    .map((line) => ({
      type: 'Feature',
      properties: {},
      geometry: { type: 'LineString', coordinates: line.map(projectPosition) },
    }));
}

/** Returns GeoJSON in EPSG:3857, from Natural Earth at 1:10 million. It needs no import. */
export function loadOutline(name: OutlineName) {
  const atlasPath = createRequire(import.meta.url).resolve('world-atlas/countries-10m.json');
  const atlas: WorldAtlas = JSON.parse(readFileSync(atlasPath, 'utf8'));
  const features = name === 'countries' ? listCountryPolygons(atlas) : listBorderLines(atlas);
  return JSON.stringify({ type: 'FeatureCollection', features });
}
