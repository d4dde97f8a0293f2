import type { ApiSchema } from '@/models/api';
import { httpClient } from '@/services/httpClient';

export type Role = ApiSchema<'OwnMembership'>['roles'][number];
export type JoinDecision = 'approve' | 'decline';

export async function fetchJoinStatus(brigadeId: string) {
  return (await httpClient.get<ApiSchema<'JoinStatus'>>(`/brigades/${brigadeId}/join-request`))
    .data;
}

export async function submitJoinRequest(brigadeId: string, note: string) {
  const path = `/brigades/${brigadeId}/join-request`;
  return (await httpClient.put<ApiSchema<'JoinStatus'>>(path, { note })).data;
}

export async function withdrawJoinRequest(brigadeId: string): Promise<void> {
  await httpClient.delete(`/brigades/${brigadeId}/join-request`);
}

export async function fetchJoinRequests(brigadeId: string) {
  const path = `/brigades/${brigadeId}/join-requests`;
  return (await httpClient.get<{ items: ApiSchema<'JoinRequest'>[] }>(path)).data.items;
}

export async function decideJoinRequest(
  brigadeId: string,
  membershipId: string,
  decision: JoinDecision,
) {
  await httpClient.post(`/brigades/${brigadeId}/join-requests/${membershipId}/${decision}`);
}

export async function setMemberRoles(brigadeId: string, membershipId: string, roles: Role[]) {
  await httpClient.put(`/brigades/${brigadeId}/members/${membershipId}/roles`, { roles });
}

export async function removeMember(brigadeId: string, membershipId: string): Promise<void> {
  await httpClient.delete(`/brigades/${brigadeId}/members/${membershipId}`);
}

export async function leaveBrigade(brigadeId: string): Promise<void> {
  await httpClient.post(`/brigades/${brigadeId}/leave`);
}
