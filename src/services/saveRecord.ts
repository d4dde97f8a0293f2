import { httpClient } from '@/services/httpClient';

/** Replaces the record `recordId` of the collection, or creates one if `recordId` is undefined. */
export async function saveRecord<Result = unknown>(
  collectionPath: string,
  recordId: string | undefined,
  fields: object,
): Promise<Result> {
  const response = recordId
    ? await httpClient.put<Result>(`${collectionPath}/${recordId}`, fields)
    : await httpClient.post<Result>(collectionPath, fields);
  return response.data;
}
