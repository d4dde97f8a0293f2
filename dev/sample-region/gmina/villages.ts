import type { Tags } from '../../../server/src/modules/osm/elements.ts';
import { getItem } from '../random.ts';
import { createRectangle, createRibbon, placeOutline } from '../shapes.ts';
import { movePose, parsePoints, type Pose, samplePoses, splitRuns } from '../vectors.ts';
import { LANDMARKS, TOWN_OUTLINE, type Village, VILLAGES } from './layout.ts';
import type { Road } from './roads.ts';
import { findVillage, type Site } from './site.ts';

const PLOT_WIDTH_METERS = 27;
const PLOT_DEPTH_METERS = 62;
const PLOTS_PER_HYDRANT = 7;
const INHABITED_HIGHWAYS = ['primary', 'secondary', 'tertiary', 'unclassified', 'residential'];
const SIDES = [1, -1];

const HOUSE_OUTLINES = [
  '-6,-5 6,-5 6,5 -6,5',
  '-5,-5 5,-5 5,5 -5,5',
  '-4,-7 4,-7 4,7 -4,7',
  '-7,-5 7,-5 7,2 1,2 1,7 -7,7',
  '-8,-4 -2,-4 -2,-7 3,-7 3,-4 8,-4 8,5 -8,5',
  '-7,-6 2,-6 2,-2 8,-2 8,5 -7,5',
].map(parsePoints);

export function addLandmarks({ extract, obstacles }: Site) {
  for (const { center, size, degrees, tags } of LANDMARKS) {
    const pose = { point: center, angle: (degrees * Math.PI) / 180 };
    extract.addArea(createRectangle(pose, ...size), tags);
    for (let left = -size[1] / 2; left <= size[1] / 2; left += 8) {
      const ends = [-size[0] / 2, size[0] / 2].map(
        (forward) => movePose(pose, forward, left).point,
      );
      obstacles.addLine(ends, 5);
    }
  }
}

/** Streets have odd numbers on the left; a village without streets has one sequence. */
class AddressBook {
  private readonly counts = new Map<string, number>();

  createAddress(village: Village, road: Road, side: number): Tags {
    const street = village.hasStreetNames ? road.streetName : undefined;
    const key = street ? `${village.name} ${street} ${side}` : village.name;
    const count = (this.counts.get(key) ?? 0) + 1;
    this.counts.set(key, count);
    const houseNumber = street ? 2 * count - (side > 0 ? 1 : 0) : count;
    return {
      'addr:housenumber': String(houseNumber),
      'addr:postcode': '97-999',
      ...(street
        ? { 'addr:street': street, 'addr:city': village.name }
        : { 'addr:place': village.name }),
    };
  }
}

function addHouse(
  { extract, obstacles, random }: Site,
  roadPose: Pose,
  side: number,
  getAddress: () => Tags,
) {
  const pose = movePose(roadPose, random.getNumber(-3, 3), side * random.getNumber(18, 25));
  if (!obstacles.isFree(pose.point, 10)) return;
  const outline = placeOutline(pose, random.pickItem(HOUSE_OUTLINES));
  extract.addArea(outline, { building: 'house', ...getAddress() });
  obstacles.addCircle(pose.point, 9);
  return pose;
}

function addOutbuilding({ extract, obstacles, random }: Site, housePose: Pose, side: number) {
  const pose = movePose(housePose, random.getNumber(-5, 5), side * random.getNumber(20, 30));
  if (!obstacles.isFree(pose.point, 9)) return;
  const outline = createRectangle(pose, random.getNumber(6, 19), random.getNumber(6, 10));
  extract.addArea(outline, { building: 'farm_auxiliary' });
  obstacles.addCircle(pose.point, 9);
}

function addHydrant({ extract, random }: Site, roadPose: Pose) {
  const type = random.getBoolean(0.7) ? 'pillar' : 'underground';
  extract.addNode(movePose(roadPose, 0, random.pickItem(SIDES) * 8).point, {
    emergency: 'fire_hydrant',
    'fire_hydrant:type': type,
    'fire_hydrant:diameter': random.pickItem(['80', '80', '100']),
    'fire_hydrant:position': type === 'pillar' ? 'green' : 'sidewalk',
  });
}

function listVillageSections(roads: Road[]) {
  return roads
    .filter(({ tags }) => INHABITED_HIGHWAYS.includes(tags.highway ?? '') && !tags.junction)
    .flatMap((road) =>
      splitRuns(samplePoses(road.points, PLOT_WIDTH_METERS), ({ point }) =>
        findVillage(point),
      ).flatMap((poses) => {
        const village = findVillage(getItem(poses, 0).point);
        return village && poses.length > 1 ? [{ road, village, poses }] : [];
      }),
    );
}

export function addVillages(site: Site, roads: Road[]) {
  const { extract, obstacles, random } = site;
  const addressBook = new AddressBook();
  const sections = listVillageSections(roads);
  const houses: { pose: Pose; side: number }[] = [];
  for (const { road, village, poses } of sections) {
    extract.addArea(
      createRibbon(poses, () => PLOT_DEPTH_METERS),
      { landuse: 'residential' },
    );
    poses.forEach((roadPose, index) => {
      if (index % PLOTS_PER_HYDRANT === 3) addHydrant(site, roadPose);
      for (const side of SIDES) {
        if (!random.getBoolean(village.place === 'town' ? 0.92 : 0.66)) continue;
        const pose = addHouse(site, roadPose, side, () =>
          addressBook.createAddress(village, road, side),
        );
        if (pose) houses.push({ pose, side });
      }
    });
  }
  for (const { pose, side } of houses) {
    if (random.getBoolean(0.65)) addOutbuilding(site, pose, side);
  }
  for (const { poses } of sections) {
    for (const { point } of poses) obstacles.addCircle(point, PLOT_DEPTH_METERS);
  }
  extract.addArea(parsePoints(TOWN_OUTLINE), { landuse: 'residential' });
  for (const { name, place, population, center } of VILLAGES) {
    extract.addNode(center, { place, name, population: String(population) });
  }
}
