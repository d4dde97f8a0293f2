import type { Tags } from '../../../server/src/modules/osm/elements.ts';
import type { Vector } from '../extract-builder.ts';

export interface RoadPlan {
  /** An end near a road that is listed earlier joins that road. */
  path: string;
  tags: Tags;
  /** Applies inside villages with street names. */
  streetName?: string;
}

export const ROUNDABOUT_CENTER: Vector = [-260, 180];
export const NATIONAL_ROAD_TAGS = { highway: 'primary', ref: '42' };
export const FIRST_POST_KILOMETER = 89;
const VOIVODESHIP_ROAD_TAGS = { highway: 'secondary', ref: '713' };

const createRoad = (tags: Tags, path: string, streetName?: string): RoadPlan => ({
  path,
  tags,
  streetName,
});
const createCountyRoad = (number: string, path: string, streetName?: string) =>
  createRoad({ highway: 'tertiary', unsigned_ref: number }, path, streetName);
const createLocalRoad = (path: string) => createRoad({ highway: 'unclassified' }, path);
const createStreet = (name: string, path: string, tags?: Tags) =>
  createRoad({ highway: 'residential', name, ...tags }, path, name);
const createTrack = (path: string, tags?: Tags) => createRoad({ highway: 'track', ...tags }, path);
const createForestTrack = (path: string) => createTrack(path, { access: 'forestry' });

/** The roads that leave the gmina. Each starts at the roundabout. */
export const MAIN_ROADS = {
  west: createRoad(
    NATIONAL_ROAD_TAGS,
    '-282,180 -600,230 -1100,260 -1900,120 -3000,250 -4400,600 -6500,650',
    'Radomszczańska',
  ),
  east: createRoad(
    NATIONAL_ROAD_TAGS,
    '-238,180 100,170 500,250 950,300 1700,180 2800,-150 4200,-200 6500,-50',
    'Przedborska',
  ),
  north: createRoad(
    VOIVODESHIP_ROAD_TAGS,
    '-260,202 -280,500 -220,900 -350,1500 -200,2400 200,3300 350,5400',
    'Kolejowa',
  ),
  south: createRoad(
    VOIVODESHIP_ROAD_TAGS,
    '-260,158 -240,-150 -300,-500 -420,-900 -350,-1600 -700,-2600 -1300,-3500 -1500,-5400',
    'Tadeusza Kościuszki',
  ),
};

export const ROAD_PLANS = [
  ...Object.values(MAIN_ROADS),
  createCountyRoad(
    '3512E',
    '1400,245 1500,-300 1650,-1100 2200,-2000 3000,-2700 4000,-3000 5200,-3500',
  ),
  createCountyRoad('3514E', '-270,2100 -1400,2400 -2600,2790 -3700,2600 -4200,1800 -4400,600'),
  createCountyRoad(
    '3516E',
    '-60,2750 900,2950 2000,3050 3000,2900 4000,2500 4300,1200 4200,-200',
    'Główna',
  ),
  createLocalRoad('-700,-2600 -1800,-2400 -3000,-2500 -3700,-2000 -3600,-600 -3000,250'),
  createLocalRoad(
    '-1000,-3070 200,-3550 1500,-3350 2200,-2900 2600,-2390 3100,-1900 3700,-1500 3750,-210',
  ),
  createLocalRoad('-2300,2700 -2250,3200 -2500,4200'),
  createLocalRoad('-2200,-2410 -2150,-2900 -2500,-3900'),

  createStreet('Strażacka', '-243,-40 -60,-28 150,-45 380,-10 550,70 600,265'),
  createStreet('Ogrodowa', '-250,-230 -30,-240 170,-250 430,-210 700,-150 860,40 880,295'),
  createStreet('Nadrzeczna', '-290,-460 -80,-470 130,-490 400,-450 630,-360 700,-150'),
  createStreet('Szkolna', '150,175 150,-45 170,-250 130,-490'),
  createStreet('Krótka', '-100,172 -95,-29', { oneway: 'yes' }),
  createStreet('Słoneczna', '380,-10 430,-210 400,-450'),
  createStreet('Różana', '-40,-240 -60,-350 -50,-472'),
  createStreet('Cicha', '550,70 640,20 720,-30'),
  createStreet('Lipowa', '-278,400 0,390 260,430 520,480 790,480 880,295'),
  createStreet('Północna', '-270,620 70,620 400,680 680,680 790,480'),
  createStreet('1 Maja', '60,170 50,395 70,620 40,810'),
  createStreet('Polna', '400,228 370,450 400,680'),
  createStreet('Dworcowa', '-232,815 -100,825 40,810'),
  createStreet('Kościelna', '-243,-40 -450,-60 -640,10 -700,240'),
  createStreet('Cmentarna', '-640,10 -820,-150 -1100,-230'),
  createStreet('Władysława Sikorskiego', '-260,-300 -480,-300 -680,-260 -820,-150'),
  createStreet('Akacjowa', '-500,215 -530,430 -470,590 -270,620'),
  createStreet('Wiosenna', '-900,255 -860,450 -700,500 -530,430'),
  createStreet('Spacerowa', '-450,-60 -470,-180 -480,-300'),
  createStreet('Leśna', '3400,2790 3330,2500 3100,2250'),
  createStreet('Łąkowa', '3700,2680 3850,2950 3900,3220'),
  createRoad({ highway: 'service' }, '0,-32 0,-11'),
  createRoad({ highway: 'service', access: 'private' }, '1140,290 1142,390 1150,480'),

  createTrack('680,680 760,1000 850,1450'),
  createForestTrack('850,1450 950,2100 1050,2975'),
  createForestTrack('3100,2250 2300,2060 950,2100 -245,2200'),
  createForestTrack('850,1450 1700,1600 2600,1650'),
  createForestTrack('1700,1600 1750,2300 1800,3050'),
  createForestTrack('-365,-1650 500,-1750 1990,-1720'),
  createForestTrack('600,-1750 700,-2600 850,-3530'),
  createForestTrack('-640,-2480 700,-2600 1300,-2500'),
  createTrack('-1100,-230 -1900,-450 -2700,-650 -3600,-600'),
  createTrack('-860,450 -1200,700 -1900,700 -2900,800'),
  createTrack('2500,-60 2600,500 3300,900 4300,1000'),
  createTrack('-1400,2400 -1150,1800 -320,1400'),
  createRoad({ highway: 'footway' }, '150,60 260,95 340,70 400,228'),
];
