import type { ApiSchema } from '@/models/api';
import { getMemberPath, type MemberKey } from '@/services/crewService';
import { httpClient } from '@/services/httpClient';
import { saveRecord } from '@/services/saveRecord';

export type FunctionMark = ApiSchema<'FunctionMark'>;
export type AssignedMark = ApiSchema<'AssignedMark'>;

const getMarksPath = (brigadeId: string) => `/brigades/${brigadeId}/marks`;

export async function fetchMarks(brigadeId: string): Promise<FunctionMark[]> {
  return (await httpClient.get<{ items: FunctionMark[] }>(getMarksPath(brigadeId))).data.items;
}

export function saveMark(
  brigadeId: string,
  markId: string | undefined,
  fields: ApiSchema<'MarkFieldsInput'>,
) {
  return saveRecord(getMarksPath(brigadeId), markId, fields);
}

export async function deleteMark(brigadeId: string, markId: string) {
  await httpClient.delete(`${getMarksPath(brigadeId)}/${markId}`);
}

export async function assignMarks(member: MemberKey, markIds: string[]) {
  await httpClient.put(`${getMemberPath(member)}/marks`, { markIds });
}
