export type Tags = Partial<Record<string, string>>;

export interface OsmNode {
  type: 'node';
  id: number;
  lat: number;
  lon: number;
  tags?: Tags;
}

export interface OsmWay {
  type: 'way';
  id: number;
  refs: number[];
  tags?: Tags;
}

export interface OsmRelation {
  type: 'relation';
  id: number;
  members: { type: OsmElement['type']; ref: number; role: string }[];
  tags?: Tags;
}

export type OsmElement = OsmNode | OsmWay | OsmRelation;

/** The order of the types in a sorted file, and their numbers in the PBF format. */
export const ELEMENT_TYPES = ['node', 'way', 'relation'] as const;

/** OSM stores coordinates as integers of this many units per degree. */
export const UNITS_PER_DEGREE = 1e7;

/** Osmium and our own writer fill a PBF block with this many elements. */
export const ELEMENTS_PER_BLOCK = 8000;

export const formatOsmId = (element: OsmElement) => `${element.type}/${element.id}`;
