import { containsPoint } from '../../../server/src/modules/osm/geometry.ts';
import type { Vector } from '../extract-builder.ts';
import { getItem } from '../random.ts';
import { createBlob, createCurve, createRibbon, type Ellipse, isInEllipse } from '../shapes.ts';
import {
  findNearestPoint,
  getAngle,
  getDistance,
  interpolate,
  movePose,
  parsePoints,
  samplePoses,
  splitRuns,
} from '../vectors.ts';
import { FORESTS, GMINA, PONDS, RAILWAY_PATH, RIVER_PATH, STREAM_PATHS } from './layout.ts';
import type { Site } from './site.ts';

const MEADOW_HALF_WIDTH_METERS = 75;
const TOWN_CENTER: Ellipse = { center: [20, 100], radii: [820, 600] };
const FIELD_BLOCK_METERS = 620;
const FIELD_STEP_METERS = 20;
const FIELD_USES = [...Array<string>(11).fill('farmland'), 'meadow', 'meadow', 'orchard'];

function createMeanders(path: string, amplitude: number) {
  return samplePoses(createCurve(parsePoints(path), 50), 16).map((pose, index) => {
    const offset = Math.sin(index / 4.3) * Math.sin(index / 17) + 0.6 * Math.sin(index / 9.1);
    return movePose(pose, 0, amplitude * offset).point;
  });
}

/** Returns the river's line. */
export function addWater({ extract, obstacles, random }: Site) {
  const river = createMeanders(RIVER_PATH, 34);
  extract.addWay(river, { waterway: 'river', name: 'Olszynka' });
  extract.addArea(
    createRibbon(samplePoses(river, 16), () => random.getNumber(6, 8)),
    { natural: 'water' },
  );
  const valley = samplePoses(createCurve(parsePoints(RIVER_PATH), 50), 110);
  const getMeadowWidth = () => MEADOW_HALF_WIDTH_METERS + random.getNumber(15, 55);
  extract.addArea(createRibbon(valley, getMeadowWidth), { landuse: 'meadow' });
  obstacles.addLine(river, MEADOW_HALF_WIDTH_METERS);

  for (const path of STREAM_PATHS) {
    const stream = createMeanders(path, 12);
    extract.addWay([...stream, findNearestPoint(river, getItem(stream, -1))], {
      waterway: 'stream',
    });
    obstacles.addLine(stream, 14);
  }
  for (const pond of PONDS) {
    const shore = createBlob(pond, random, [3, 4, 7]);
    extract.addArea(shore, { natural: 'water', water: 'pond', name: pond.name });
    obstacles.addLine(shore, 25);
    obstacles.addCircle(pond.center, 80);
    extract.addNode(findNearestPoint(shore, [0, 0]), { emergency: 'suction_point' });
  }
  return river;
}

export function addRailway({ extract, obstacles }: Site) {
  const points = createCurve(parsePoints(RAILWAY_PATH), 100);
  extract.addWay(points, { railway: 'rail' });
  obstacles.addLine(points, 14);
}

/** Returns a test for points inside a forest. */
export function addForests({ extract, random }: Site) {
  const forests = FORESTS.map((forest) => {
    const outline = createBlob(forest, random, [3, 4, 7, 13, 29]);
    extract.addArea(outline, { landuse: 'forest', name: forest.name });
    return { forest, ring: [...outline, getItem(outline, 0)].map(([x, y]) => ({ x, y })) };
  });
  return (point: Vector) =>
    forests.some(
      ({ forest, ring }) =>
        isInEllipse(forest, point, 400) && containsPoint(ring, { x: point[0], y: point[1] }),
    );
}

/** A corner of the skewed lattice that divides the farmland into blocks. */
function getBlockCorner(column: number, row: number): Vector {
  return [
    FIELD_BLOCK_METERS * (column + 0.16 * row + 0.14 * Math.sin(row * 1.7 + column)),
    FIELD_BLOCK_METERS * (row - 0.12 * column + 0.14 * Math.sin(column * 1.3 - row)),
  ];
}

/** A strip ends wherever it meets something else, and resumes behind it. */
function addStrip(
  site: Site,
  ends: [Vector, Vector],
  width: number,
  isFree: (point: Vector) => boolean,
) {
  const landuse = site.random.pickItem(FIELD_USES);
  const angle = getAngle(...ends);
  const points = samplePoses(ends, FIELD_STEP_METERS).map(({ point }) => point);
  for (const run of splitRuns(points, isFree)) {
    if (run.length < 4 || !isFree(getItem(run, 0))) continue;
    const poses = [getItem(run, 0), getItem(run, -1)].map((point) => ({ point, angle }));
    site.extract.addArea(
      createRibbon(poses, () => width / 2 - 2),
      { landuse },
    );
  }
}

/** The long, narrow strips of central Poland. */
export function addFields(site: Site, isInForest: (point: Vector) => boolean) {
  const isFree = (point: Vector) =>
    site.obstacles.isFree(point, 14) && !isInForest(point) && !isInEllipse(TOWN_CENTER, point);
  for (let column = -15; column < 15; column++) {
    for (let row = -13; row < 13; row++) {
      const [stepColumn, stepRow] = site.random.getBoolean(0.7) ? [1, 0] : [0, 1];
      const nearStart = getBlockCorner(column, row);
      // The fields thin out beyond the boundary.
      if (!isInEllipse(GMINA, nearStart, site.random.getNumber(0, 2000))) continue;
      const nearEnd = getBlockCorner(column + stepColumn, row + stepRow);
      const farStart = getBlockCorner(column + stepRow, row + stepColumn);
      const farEnd = getBlockCorner(column + 1, row + 1);
      const stripCount = site.random.pickItem([8, 10, 13]);
      const width =
        (getDistance(nearStart, nearEnd) + getDistance(farStart, farEnd)) / 2 / stripCount;
      for (let strip = 0; strip < stripCount; strip++) {
        const fraction = (strip + 0.5) / stripCount;
        const start = interpolate(nearStart, nearEnd, fraction);
        addStrip(site, [start, interpolate(farStart, farEnd, fraction)], width, isFree);
      }
    }
  }
}
