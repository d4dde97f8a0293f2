import { toCoordinates, toRadians, toWorldPoint, type BoundingBox, type Coordinates } from './geo';

export interface MapCamera extends Coordinates {
  /** The world is 256 × 2^zoom points wide. */
  zoom: number;
  /** The compass direction that points up. */
  headingDegrees: number;
}

export interface MapRegion extends MapCamera {
  bbox: BoundingBox;
}

/** What a map shows: a point at a zoom, or every one of `points`. */
export type MapTarget =
  | (Coordinates & { zoom: number; headingDegrees?: number })
  | { points: Coordinates[]; maxZoom?: number };

export interface MapSize {
  width: number;
  height: number;
}

/** The edges of a map that other views cover. */
export type MapPadding = Partial<Record<'top' | 'right' | 'bottom' | 'left', number>>;

export const MIN_ZOOM = 5;
export const MAX_ZOOM = 19;
export const ZOOM_STEP = 0.25;
const DEFAULT_MAX_FIT_ZOOM = 16;
/** Keeps the markers at fitted points whole. */
const FIT_MARGIN = 28;

const POLAND_CORNERS = [
  { lat: 49, lng: 14.1 },
  { lat: 54.85, lng: 24.15 },
];
export const POLAND_TARGET: MapTarget = { points: POLAND_CORNERS };

export function getWorldSize(zoom: number): number {
  return 256 * 2 ** zoom;
}

function clampZoom(zoom: number): number {
  return Math.min(Math.max(zoom, MIN_ZOOM), MAX_ZOOM);
}

function fitPoints(points: Coordinates[], size: MapSize, maxZoom: number): MapCamera {
  const worldPoints = (points.length > 0 ? points : POLAND_CORNERS).map(toWorldPoint);
  const xs = worldPoints.map(({ x }) => x);
  const ys = worldPoints.map(({ y }) => y);
  const [minX, maxX] = [Math.min(...xs), Math.max(...xs)];
  const [minY, maxY] = [Math.min(...ys), Math.max(...ys)];
  const worldSize = Math.min(
    Math.max(size.width - 2 * FIT_MARGIN, 1) / (maxX - minX),
    Math.max(size.height - 2 * FIT_MARGIN, 1) / (maxY - minY),
  );
  const zoom = Math.floor(Math.log2(worldSize / getWorldSize(0)) / ZOOM_STEP) * ZOOM_STEP;
  const center = toCoordinates({ x: (minX + maxX) / 2, y: (minY + maxY) / 2 });
  return { ...center, zoom: Math.min(zoom, maxZoom), headingDegrees: 0 };
}

/** The camera that centres `target` in the part of the map that `padding` leaves uncovered. */
export function getCamera(target: MapTarget, size: MapSize, padding: MapPadding = {}): MapCamera {
  const { top = 0, right = 0, bottom = 0, left = 0 } = padding;
  const innerSize = { width: size.width - left - right, height: size.height - top - bottom };
  const focus =
    'points' in target
      ? fitPoints(target.points, innerSize, target.maxZoom ?? DEFAULT_MAX_FIT_ZOOM)
      : target;

  const zoom = clampZoom(focus.zoom);
  const headingDegrees = focus.headingDegrees ?? 0;
  const angle = toRadians(headingDegrees);
  const offsetX = (right - left) / 2 / getWorldSize(zoom);
  const offsetY = (bottom - top) / 2 / getWorldSize(zoom);
  const { x, y } = toWorldPoint(focus);
  const center = toCoordinates({
    x: x + offsetX * Math.cos(angle) - offsetY * Math.sin(angle),
    y: y + offsetX * Math.sin(angle) + offsetY * Math.cos(angle),
  });
  return { ...center, zoom, headingDegrees };
}

/** The size of the north-up rectangle that contains a rotated map. */
export function getRotatedSize({ width, height }: MapSize, headingDegrees: number): MapSize {
  const cos = Math.abs(Math.cos(toRadians(headingDegrees)));
  const sin = Math.abs(Math.sin(toRadians(headingDegrees)));
  return { width: width * cos + height * sin, height: width * sin + height * cos };
}

export function getRegion(camera: MapCamera, size: MapSize): MapRegion {
  const { width, height } = getRotatedSize(size, camera.headingDegrees);
  const halfWidth = width / 2 / getWorldSize(camera.zoom);
  const halfHeight = height / 2 / getWorldSize(camera.zoom);
  const { x, y } = toWorldPoint(camera);
  const southWest = toCoordinates({ x: x - halfWidth, y: y + halfHeight });
  const northEast = toCoordinates({ x: x + halfWidth, y: y - halfHeight });
  return { ...camera, bbox: [southWest.lng, southWest.lat, northEast.lng, northEast.lat] };
}
