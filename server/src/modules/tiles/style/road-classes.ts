import type { ROAD_CLASSES } from '../../geodata/classes.ts';
import type { Palette } from './palettes.ts';
import { formatList } from './queries.ts';
import type { ZoomStops } from './symbolizers.ts';

export interface RoadClass {
  name: (typeof ROAD_CLASSES)[number];
  color: 'minor' | 'tertiary' | 'secondary' | 'primary' | 'motorway';
  minZoom: number;
  minLabelZoom: number;
  widths: ZoomStops;
}

const MOTORWAY_WIDTHS = { 5: 0.8, 8: 1.6, 10: 2.2, 14: 5.4, 18: 22, 19: 36 };
const PRIMARY_WIDTHS = { 7: 0.8, 10: 1.6, 14: 4.8, 18: 21, 19: 34 };
const SECONDARY_WIDTHS = { 9: 0.7, 10: 1.2, 14: 4.2, 18: 19, 19: 31 };
const TERTIARY_WIDTHS = { 10: 0.6, 12: 1.8, 14: 3.6, 18: 17, 19: 28 };
const STREET_WIDTHS = { 12: 0.6, 14: 2.4, 18: 14, 19: 23 };
const SERVICE_WIDTHS = { 14: 0.9, 18: 6, 19: 11 };

/** The roads that are drawn as a cased line, from the least to the most important. */
export const PAVED_ROADS: RoadClass[] = [
  { name: 'service', color: 'minor', minZoom: 14, minLabelZoom: 17, widths: SERVICE_WIDTHS },
  { name: 'pedestrian', color: 'minor', minZoom: 14, minLabelZoom: 16, widths: SERVICE_WIDTHS },
  { name: 'residential', color: 'minor', minZoom: 12, minLabelZoom: 15, widths: STREET_WIDTHS },
  { name: 'unclassified', color: 'minor', minZoom: 12, minLabelZoom: 15, widths: STREET_WIDTHS },
  { name: 'tertiary', color: 'tertiary', minZoom: 10, minLabelZoom: 14, widths: TERTIARY_WIDTHS },
  { name: 'secondary', color: 'secondary', minZoom: 9, minLabelZoom: 14, widths: SECONDARY_WIDTHS },
  { name: 'primary', color: 'primary', minZoom: 7, minLabelZoom: 14, widths: PRIMARY_WIDTHS },
  { name: 'trunk', color: 'motorway', minZoom: 5, minLabelZoom: 14, widths: MOTORWAY_WIDTHS },
  { name: 'motorway', color: 'motorway', minZoom: 5, minLabelZoom: 14, widths: MOTORWAY_WIDTHS },
];

export function listVisibleRoads(zoom: number) {
  return PAVED_ROADS.filter(({ minZoom }) => zoom >= minZoom);
}

/** An SQL expression that is higher for a more important road, and 0 for tracks and paths. */
export const ROAD_RANK = `coalesce(array_position(array[${formatList(
  PAVED_ROADS.map(({ name }) => name),
)}], class), 0)`;

export function getRoadColors(palette: Palette, { color }: RoadClass) {
  const fill = color === 'motorway' ? palette.motorway : palette[`${color}Road`];
  return { fill, casing: palette[`${color}Casing`] };
}
