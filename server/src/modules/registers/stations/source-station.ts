import type { Position } from '../../../lib/schemas.ts';
import { getNameKey } from '../../search/query/words.ts';
import type { StationRecord } from './station.ts';

const OSM_ID_PATTERN = /^(?:node|way|relation)\/\d+$/;

/** A station as a file states it, possibly without a position. */
export interface SourceStation {
  /** Where the operator finds it in the file. */
  location: string;
  id?: string;
  tags: StationRecord['tags'];
  position?: Position;
}

/** Other ids, such as row numbers, are not unique across files, so the content identifies a row. */
export function getSourceId({ id, tags, position }: SourceStation) {
  if (id && OSM_ID_PATTERN.test(id)) return `osm:${id}`;
  const names = [tags.name, tags['addr:city'], tags.gmina, tags.county];
  const area = position ? [position.lat.toFixed(2), position.lng.toFixed(2)] : [];
  return `file:${[...names.map((name) => getNameKey(name ?? '')), ...area].join('/')}`;
}
