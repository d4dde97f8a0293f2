import { useQuery } from '@tanstack/react-query';

import { brigadeKeys } from '@/hooks/brigadeKeys';
import {
  fetchCrew,
  fetchExpiryMatrix,
  fetchMember,
  fetchQualificationTypes,
  fetchUnitSummary,
  type MemberKey,
} from '@/services/crewService';

const crewKeys = {
  summary: (brigadeId: string) => [...brigadeKeys.detail(brigadeId), 'summary'],
  list: (brigadeId: string) => [...brigadeKeys.detail(brigadeId), 'crew'],
  member: ({ brigadeId, membershipId }: MemberKey) => [...crewKeys.list(brigadeId), membershipId],
  expiryMatrix: (brigadeId: string) => [...brigadeKeys.detail(brigadeId), 'expiryMatrix'],
  qualificationTypes: (brigadeId: string) => [
    ...brigadeKeys.detail(brigadeId),
    'qualificationTypes',
  ],
};

export function useUnitSummary(brigadeId: string) {
  return useQuery({
    queryKey: crewKeys.summary(brigadeId),
    queryFn: () => fetchUnitSummary(brigadeId),
  });
}

export function useCrew(brigadeId: string) {
  return useQuery({ queryKey: crewKeys.list(brigadeId), queryFn: () => fetchCrew(brigadeId) });
}

export function useExpiryMatrix(brigadeId: string) {
  return useQuery({
    queryKey: crewKeys.expiryMatrix(brigadeId),
    queryFn: () => fetchExpiryMatrix(brigadeId),
  });
}

export function useMember(member: MemberKey) {
  return useQuery({ queryKey: crewKeys.member(member), queryFn: () => fetchMember(member) });
}

export function useQualificationTypes(brigadeId: string) {
  return useQuery({
    queryKey: crewKeys.qualificationTypes(brigadeId),
    queryFn: () => fetchQualificationTypes(brigadeId),
  });
}
