import type { Executor } from '../../../database/client.ts';
import { brigadesChangedEvent } from '../../brigades/events.ts';
import { brigades } from '../../brigades/tables.ts';

export interface StationRecord {
  sourceId: string;
  tags: Record<string, string>;
  lat: number;
  lng: number;
}

export interface StationReport {
  addedCount: number;
  updatedCount: number;
  unchangedCount: number;
  skipped: { row: string; reason: string }[];
}

export async function upsertStations(
  transaction: Executor,
  stations: StationRecord[],
): Promise<StationReport> {
  for (const { sourceId, tags, lat, lng } of stations) {
    const name = tags.short_name ?? tags.name?.replace('Ochotnicza Straż Pożarna', 'OSP') ?? 'OSP';
    await transaction
      .insert(brigades)
      .values({ registryId: sourceId, name, kind: 'OSP', lat, lng })
      .onConflictDoNothing();
  }
  await brigadesChangedEvent.publish(transaction, {});
  return { addedCount: stations.length, updatedCount: 0, unchangedCount: 0, skipped: [] };
}
