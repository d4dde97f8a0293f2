import type { ApiSchema } from '@/models/api';
import { httpClient } from '@/services/httpClient';
import { saveRecord } from '@/services/saveRecord';

export type CrewMember = ApiSchema<'CrewMember'>;
export type MemberDetails = ApiSchema<'MemberDetails'>;
export type Qualification = ApiSchema<'Qualification'>;
export type QualificationType = ApiSchema<'QualificationType'>;
export type MedicalCheck = ApiSchema<'MedicalCheck'>;
export type UnitSummary = ApiSchema<'UnitSummary'>;

export interface MemberKey {
  brigadeId: string;
  membershipId: string;
}

export function getMemberPath({ brigadeId, membershipId }: MemberKey): string {
  return `/brigades/${brigadeId}/crew/${membershipId}`;
}

export function getDocumentPath(member: MemberKey, qualificationId: string): string {
  return `${getMemberPath(member)}/qualifications/${qualificationId}/document`;
}

export async function fetchUnitSummary(brigadeId: string): Promise<UnitSummary> {
  return (await httpClient.get<UnitSummary>(`/brigades/${brigadeId}/summary`)).data;
}

export async function fetchCrew(brigadeId: string): Promise<CrewMember[]> {
  return (await httpClient.get<{ items: CrewMember[] }>(`/brigades/${brigadeId}/crew`)).data.items;
}

export async function fetchExpiryMatrix(brigadeId: string) {
  const path = `/brigades/${brigadeId}/expiry-matrix`;
  return (await httpClient.get<ApiSchema<'ExpiryMatrix'>>(path)).data;
}

export async function fetchMember(member: MemberKey): Promise<MemberDetails> {
  return (await httpClient.get<MemberDetails>(getMemberPath(member))).data;
}

export async function fetchQualificationTypes(brigadeId: string): Promise<QualificationType[]> {
  const path = `/brigades/${brigadeId}/qualification-types`;
  return (await httpClient.get<{ items: QualificationType[] }>(path)).data.items;
}

export function saveQualification(
  member: MemberKey,
  qualificationId: string | undefined,
  fields: ApiSchema<'QualificationFieldsInput'>,
) {
  return saveRecord(`${getMemberPath(member)}/qualifications`, qualificationId, fields);
}

export async function deleteQualification(member: MemberKey, qualificationId: string) {
  await httpClient.delete(`${getMemberPath(member)}/qualifications/${qualificationId}`);
}

export function saveMedicalCheck(
  member: MemberKey,
  checkId: string | undefined,
  fields: ApiSchema<'MedicalCheckFieldsInput'>,
) {
  return saveRecord(`${getMemberPath(member)}/medical-checks`, checkId, fields);
}

export async function deleteMedicalCheck(member: MemberKey, checkId: string) {
  await httpClient.delete(`${getMemberPath(member)}/medical-checks/${checkId}`);
}
