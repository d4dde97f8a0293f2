import { count } from 'drizzle-orm';
import { OperatorError } from '../../lib/errors.ts';
import type { ImportContext } from '../imports/run-import.ts';
import { RoadFileWriter } from '../routing/road-file-writer.ts';
import { ElementLoader } from './element-loader.ts';
import { FeatureWriter } from './feature-writer.ts';
import { NodeStore } from './node-store.ts';
import { visitElements } from './pbf/decode-block.ts';
import type { OsmFile } from './pbf/osm-file.ts';

/** Tables are replaced as a whole, so these are net changes of the row count. */
async function countChanges({ database, summary }: ImportContext, features: FeatureWriter) {
  for (const [subject, { table, rowCount }] of Object.entries(features.writers)) {
    const [previous] = await database.select({ rowCount: count() }).from(table);
    const counts = summary.getCounts(subject);
    counts.updated = Math.min(rowCount, previous?.rowCount ?? 0);
    counts.added = rowCount - counts.updated;
    counts.removed = (previous?.rowCount ?? 0) - counts.updated;
  }
}

/** Reads the extract once, into the staging tables and a roads-only file for the graph. */
export async function loadExtract(context: ImportContext, file: OsmFile, roadFilePath: string) {
  const { database, progress, summary } = context;
  const nodes = new NodeStore();
  const features = new FeatureWriter(database.$client, summary);
  const writers = Object.values(features.writers);
  const roadFile = new RoadFileWriter(roadFilePath, nodes);
  const loader = new ElementLoader(nodes, features, roadFile);

  try {
    progress.startStage('Reading the extract', file.blocks.length);
    for await (const relation of file.readRelations()) loader.registerMembers(relation);
    for await (const block of file.readBlocks()) {
      visitElements(block, (element) => loader.load(element));
      for (const writer of writers) await writer.flush();
      progress.advance(1);
    }
    if (roadFile.wayCount === 0) throw new OperatorError('The extract contains no roads.');
    await Promise.all(writers.map((writer) => writer.finish()));
    roadFile.finish();
  } finally {
    for (const writer of writers) writer.close();
  }
  await countChanges(context, features);
}
