import { isInBoundingBox } from './geo';
import { getCamera, getRegion, MAX_ZOOM } from './mapCamera';

const SIZE = { width: 400, height: 800 };
const STATION = { lat: 51.1, lng: 18.9 };
const POINTS = [STATION, { lat: 51.15, lng: 19.1 }];

describe('getCamera', () => {
  it('fits every point into the view', () => {
    const { bbox } = getRegion(getCamera({ points: POINTS }, SIZE), SIZE);
    expect(POINTS.every((point) => isInBoundingBox(point, bbox))).toBe(true);
  });

  it('fits no further out than needed', () => {
    const camera = getCamera({ points: POINTS }, SIZE);
    const { bbox } = getRegion({ ...camera, zoom: camera.zoom + 1 }, SIZE);
    expect(POINTS.some((point) => isInBoundingBox(point, bbox))).toBe(false);
  });

  it('fits a single point at maxZoom', () => {
    expect(getCamera({ points: [STATION], maxZoom: 17 }, SIZE).zoom).toBe(17);
  });

  it('limits the zoom to that of the tiles', () => {
    expect(getCamera({ ...STATION, zoom: 25 }, SIZE).zoom).toBe(MAX_ZOOM);
  });

  it('looks south of the target when the bottom edge is covered', () => {
    expect(getCamera({ ...STATION, zoom: 15 }, SIZE, { bottom: 300 }).lat).toBeLessThan(
      STATION.lat,
    );
  });

  it('looks ahead along the heading when the top edge is covered', () => {
    const camera = getCamera({ ...STATION, zoom: 15, headingDegrees: 90 }, SIZE, { top: 300 });
    expect(camera.lng).toBeGreaterThan(STATION.lng);
    expect(camera.lat).toBeCloseTo(STATION.lat, 6);
  });
});

describe('getRegion', () => {
  it('swaps the extents of a map that is rotated by 90°', () => {
    const rotated = getRegion({ ...STATION, zoom: 15, headingDegrees: 90 }, SIZE);
    const swapped = getRegion(
      { ...STATION, zoom: 15, headingDegrees: 0 },
      { width: 800, height: 400 },
    );
    expect(rotated.bbox).toEqual(swapped.bbox.map((value) => expect.closeTo(value, 8)));
  });
});
