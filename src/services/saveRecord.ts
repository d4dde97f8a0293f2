import { httpClient } from '@/services/httpClient';

/** Replaces the record `recordId` of the collection, or creates one if `recordId` is undefined. */
export async function saveRecord(
  collectionPath: string,
  recordId: string | undefined,
  fields: object,
): Promise<void> {
  if (recordId) await httpClient.put(`${collectionPath}/${recordId}`, fields);
  else await httpClient.post(collectionPath, fields);
}
