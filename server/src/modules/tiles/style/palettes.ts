export interface LabelPalette {
  locality: string;
  minor: string;
  road: string;
  water: string;
  country: string;
  houseNumber: string;
  halo: string;
}

export const lightPalette = {
  land: '#f6f4ef',
  foreignLand: '#e9e7e3',
  water: '#a9d3ee',
  residential: '#efece6',
  industrial: '#ebe7e9',
  parking: '#eae7e2',
  farmland: '#f4f3e9',
  sand: '#f5ecd0',
  grass: '#dbeccb',
  pitch: '#c9e5c6',
  wetland: '#d3e8dc',
  forest: '#c5dfb6',
  building: '#ddd7ce',
  buildingOutline: '#cfc8bd',
  minorRoad: '#ffffff',
  tertiaryRoad: '#ffffff',
  secondaryRoad: '#fdf0bd',
  primaryRoad: '#fcd98d',
  motorway: '#f8b46c',
  minorCasing: '#d3cdc2',
  tertiaryCasing: '#beb6a7',
  secondaryCasing: '#e0cb8b',
  primaryCasing: '#e3b662',
  motorwayCasing: '#df9548',
  bridgeCasing: '#948d82',
  oneWayArrow: '#b3ada2',
  track: '#a88c62',
  path: '#b9ad9a',
  railway: '#adacb0',
  countryBorder: '#a195ad',
  regionBorder: '#cdc3d4',
  labels: {
    locality: '#26292e',
    minor: '#5c6066',
    road: '#46484d',
    water: '#2f6f9f',
    country: '#70667c',
    houseNumber: '#46484d',
    halo: '#ffffff',
  },
};

export type Palette = typeof lightPalette;

export const darkPalette: Palette = {
  land: '#1b2028',
  foreignLand: '#14181e',
  water: '#12304a',
  residential: '#1f252e',
  industrial: '#232630',
  parking: '#242a34',
  farmland: '#1c2328',
  sand: '#2b2c2a',
  grass: '#1d2e29',
  pitch: '#1e372e',
  wetland: '#192e32',
  forest: '#1a3328',
  building: '#2b323d',
  buildingOutline: '#353d4a',
  minorRoad: '#3e4756',
  tertiaryRoad: '#4a5464',
  secondaryRoad: '#5b6474',
  primaryRoad: '#7d7458',
  motorway: '#a07f4b',
  minorCasing: '#161a21',
  tertiaryCasing: '#161a21',
  secondaryCasing: '#161a21',
  primaryCasing: '#161a21',
  motorwayCasing: '#161a21',
  bridgeCasing: '#8891a1',
  oneWayArrow: '#97a0af',
  track: '#6c6048',
  path: '#4b5058',
  railway: '#596170',
  countryBorder: '#7a7390',
  regionBorder: '#3f3e52',
  labels: {
    locality: '#e4e8ef',
    minor: '#a6aebb',
    road: '#c3cad6',
    water: '#7db4de',
    country: '#a29bb8',
    houseNumber: '#eef1f5',
    halo: '#161a21',
  },
};

export const imageryLabelPalette: LabelPalette = {
  locality: '#ffffff',
  minor: '#ffffff',
  road: '#ffffff',
  water: '#cfeaff',
  country: '#ffffff',
  houseNumber: '#ffffff',
  halo: '#14181dd9',
};

/** An overlay first draws the base map's labels in this palette, so that it does not cover them. */
export const invisibleLabelPalette: LabelPalette = {
  locality: 'transparent',
  minor: 'transparent',
  road: 'transparent',
  water: 'transparent',
  country: 'transparent',
  houseNumber: 'transparent',
  halo: 'transparent',
};
