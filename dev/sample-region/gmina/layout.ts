import type { Tags } from '../../../server/src/modules/osm/elements.ts';
import type { Vector } from '../extract-builder.ts';
import type { Ellipse } from '../shapes.ts';

// A fictional gmina. Coordinates are metres east and north of its main fire station.

export const SAMPLE_ORIGIN = { lat: 51.1, lng: 19.66 };
export const GMINA: Ellipse = { center: [0, 0], radii: [5600, 4600] };

export interface Village extends Ellipse {
  name: string;
  place: 'town' | 'village' | 'hamlet';
  population: number;
  /** Without street names, an address is the village and a number. */
  hasStreetNames: boolean;
}

function createVillage(name: string, center: Vector, radii: Vector, population: number): Village {
  const place = population < 100 ? 'hamlet' : 'village';
  return { name, center, radii, population, place, hasStreetNames: false };
}

export const VILLAGES: Village[] = [
  {
    ...createVillage('Olszanów', [0, 100], [1300, 780], 3400),
    place: 'town',
    hasStreetNames: true,
  },
  { ...createVillage('Dębowa Wola', [3600, 2700], [750, 600], 620), hasStreetNames: true },
  createVillage('Wólka Olszańska', [2700, -2450], [850, 700], 410),
  createVillage('Kalinówek', [-2500, 2750], [900, 500], 350),
  createVillage('Borki Stare', [-2500, -2450], [900, 450], 290),
  createVillage('Młynisko', [3400, -200], [380, 300], 80),
  createVillage('Zagrobla', [-480, -2050], [300, 380], 70),
];

/** Fills the blocks between the streets of the town. */
export const TOWN_OUTLINE =
  '-900,255 -860,450 -470,590 -232,815 40,810 400,680 680,680 790,480 880,295 860,40 630,-360 130,-490 -290,-460 -260,-300 -680,-260 -820,-150 -640,10 -700,240';

export const RIVER_PATH =
  '-9000,-2600 -6500,-1700 -4500,-1200 -3000,-1350 -1800,-800 -900,-790 -300,-690 300,-720 900,-580 1500,-750 2400,-1300 3600,-1100 4800,-1700 6500,-1500 9000,-2300';
export const STREAM_PATHS = [
  '-1500,3600 -1650,2000 -1420,1000 -1520,0 -1450,-770',
  '4700,-3900 4350,-2500 4200,-1400',
];
export const RAILWAY_PATH = '-9000,2500 -3000,1350 -220,900 2500,1000 9000,2600';

export const PONDS: (Ellipse & { name?: string })[] = [
  { name: 'Staw Młyński', center: [-530, -490], radii: [140, 72] },
  { center: [3300, -720], radii: [210, 110] },
  { center: [-2900, -1750], radii: [130, 80] },
];

export const FORESTS: (Ellipse & { name?: string })[] = [
  { name: 'Las Dębowski', center: [1500, 2000], radii: [1250, 760] },
  { name: 'Bór Olszański', center: [750, -2300], radii: [760, 1100] },
  { center: [-2600, 760], radii: [720, 330] },
  { center: [-4700, -2900], radii: [900, 800] },
  { center: [-5100, 2900], radii: [800, 750] },
  { center: [-1100, 3900], radii: [950, 600] },
  { center: [5300, 650], radii: [700, 480] },
  { center: [2300, -4100], radii: [1200, 620] },
  { center: [-2500, -350], radii: [380, 220] },
  { center: [2100, 4000], radii: [800, 500] },
];

export interface Landmark {
  center: Vector;
  /** Length and width in metres. */
  size: Vector;
  degrees: number;
  tags: Tags;
}

function createLandmark(center: Vector, size: Vector, degrees: number, tags: Tags): Landmark {
  return { center, size, degrees, tags };
}

function createStationTags(village: string, locative: string, tags: Tags): Tags {
  return {
    amenity: 'fire_station',
    building: 'fire_station',
    name: `Ochotnicza Straż Pożarna w ${locative}`,
    short_name: `OSP ${village}`,
    'addr:city': village,
    'addr:postcode': '97-999',
    ...tags,
  };
}

const MAIN_STATION_TAGS = createStationTags('Olszanów', 'Olszanowie', {
  ksrg: 'yes',
  start_date: '1912',
  phone: '+48 44 000 09 98',
  email: 'osp.olszanow@zastep.test',
  'addr:street': 'Strażacka',
  'addr:housenumber': '5a',
});

export const LANDMARKS = [
  createLandmark([0, 0], [32, 18], -3, MAIN_STATION_TAGS),
  createLandmark(
    [2690, -2505],
    [20, 13],
    -38,
    createStationTags('Wólka Olszańska', 'Wólce Olszańskiej', { ksrg: 'no', start_date: '1947' }),
  ),
  createLandmark(
    [-2500, 2805],
    [20, 13],
    -10,
    createStationTags('Kalinówek', 'Kalinówku', { ksrg: 'yes', start_date: '1928' }),
  ),
  createLandmark(
    [-2500, -2485],
    [18, 12],
    -8,
    createStationTags('Borki Stare', 'Borkach Starych', {}),
  ),
  createLandmark([225, -130], [62, 20], 95, { building: 'school' }),
  createLandmark([252, -108], [34, 16], 5, { building: 'school' }),
  createLandmark([-420, 30], [42, 16], 0, { building: 'church' }),
  createLandmark([-410, 30], [13, 30], 0, { building: 'church' }),
  createLandmark([-420, 40], [120, 100], 0, { leisure: 'park' }),
  createLandmark([300, 85], [170, 110], 10, { leisure: 'park', name: 'Park Miejski' }),
  createLandmark([290, -350], [105, 68], 6, { leisure: 'pitch' }),
  createLandmark([-1010, -110], [170, 110], 16, { landuse: 'cemetery' }),
  createLandmark([-175, 115], [44, 24], 0, { building: 'retail' }),
  createLandmark([-175, 148], [44, 24], 0, { amenity: 'parking' }),
  createLandmark([-110, 862], [38, 12], -3, { building: 'train_station' }),
  createLandmark([1130, 420], [230, 170], -2, { landuse: 'industrial', name: 'Tartak' }),
  createLandmark([1085, 440], [85, 32], -2, { building: 'industrial' }),
  createLandmark([1190, 420], [28, 90], -2, { building: 'industrial' }),
];
