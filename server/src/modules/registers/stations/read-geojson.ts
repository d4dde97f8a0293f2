import path from 'node:path';
import { z } from 'zod';
import { OperatorError } from '../../../lib/errors.ts';
import { positionSchema } from '../../../lib/schemas.ts';
import type { RowCounts } from '../../imports/summary.ts';
import { normalizeValue } from '../files/normalize-value.ts';
import { readText, type TextOptions, toFileError } from '../files/text.ts';
import type { SourceStation } from './source-station.ts';
import { parseService } from './station-name.ts';

type Coordinates = number[] | Coordinates[];

const coordinatesSchema: z.ZodType<Coordinates> = z.lazy(() =>
  z.union(
    [z.array(z.number()).min(2), z.array(coordinatesSchema)],
    'expected arrays of unquoted numbers',
  ),
);
const propertiesSchema = z.record(z.string(), z.unknown());
const featureSchema = z.object({
  id: z.unknown().optional(),
  properties: propertiesSchema.nullish(),
  geometry: z.object({ coordinates: coordinatesSchema }).nullish(),
});
const collectionSchema = z.object({ features: z.array(featureSchema) });

function listPoints(coordinates: Coordinates): number[][] {
  return coordinates.every((value) => typeof value === 'number')
    ? [coordinates]
    : coordinates.flatMap(listPoints);
}

/** Returns the centre of the bounding box. */
function getCenter(coordinates: Coordinates) {
  const points = listPoints(coordinates);
  const getMidpoint = (axis: number) => {
    const values = points.map((point) => point[axis] ?? NaN);
    return (Math.min(...values) + Math.max(...values)) / 2;
  };
  return { lat: getMidpoint(1), lng: getMidpoint(0) };
}

/** Some converters nest the OSM tags under `tags`. */
function getTags(properties: Record<string, unknown>): SourceStation['tags'] {
  const entries = Object.entries({
    ...properties,
    ...propertiesSchema.safeParse(properties.tags).data,
  });
  return Object.fromEntries(
    entries.map(([key, value]) => [key, normalizeValue(String(value ?? ''))]),
  );
}

async function readFeatures(filePath: string, options: TextOptions) {
  try {
    const result = collectionSchema.safeParse(JSON.parse(await readText(filePath, options)));
    if (result.success) return result.data.features;
    const [issue] = result.error.issues;
    throw new Error(`${issue?.path.join('.')}: ${issue?.message}`);
  } catch (error) {
    throw toFileError(error, path.basename(filePath), 'a GeoJSON FeatureCollection');
  }
}

export async function readGeoJsonStations(
  filePath: string,
  options: TextOptions,
  counts: RowCounts,
): Promise<SourceStation[]> {
  const features = await readFeatures(filePath, options);
  return features.flatMap((feature, index) => {
    const location = `feature ${index + 1}`;
    const tags = getTags(feature.properties ?? {});
    if (tags.amenity ? tags.amenity !== 'fire_station' : !parseService(tags.name ?? '')) {
      counts.skipped.add('not a fire station', `${location}: ${tags.name ?? 'no name'}`);
      return [];
    }
    const position = feature.geometry ? getCenter(feature.geometry.coordinates) : undefined;
    if (position && !positionSchema.safeParse(position).success) {
      throw new OperatorError(
        `The coordinates of ${location} are not degrees. Export the file in WGS 84.`,
      );
    }
    return { location, id: tags['@id'] ?? tags.id ?? String(feature.id), tags, position };
  });
}
