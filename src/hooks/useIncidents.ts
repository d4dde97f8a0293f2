import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import type { IncidentFilter, Period } from '@/models/incidents';
import {
  deleteManualTrip,
  fetchIncident,
  fetchIncidentPage,
  fetchMonthlyCounts,
  fetchStatistics,
} from '@/services/incidentService';

import { useActiveMembership } from './useActiveMembership';
import { useSaveMutation } from './useSaveMutation';

export const incidentKeys = {
  all: ['incidents'],
  list: (brigadeId: string, filter: IncidentFilter) => ['incidents', brigadeId, 'list', filter],
  detail: (alarmId: string) => ['incidents', 'detail', alarmId],
  reportForm: (subjectId: string) => ['incidents', 'report-form', subjectId],
  statistics: (brigadeId: string, period: Period) => ['incidents', brigadeId, 'statistics', period],
  months: (brigadeId: string, period: Period) => ['incidents', brigadeId, 'months', period],
};

export function useIncidents(filter: IncidentFilter) {
  const { brigadeId } = useActiveMembership();
  return useInfiniteQuery({
    queryKey: incidentKeys.list(brigadeId, filter),
    queryFn: ({ pageParam }) => fetchIncidentPage(brigadeId, filter, pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}

export function useIncident(alarmId: string) {
  return useQuery({
    queryKey: incidentKeys.detail(alarmId),
    queryFn: () => fetchIncident(alarmId),
  });
}

export function useDeleteManualTrip(alarmId: string) {
  return useSaveMutation({
    mutationFn: () => deleteManualTrip(alarmId),
    invalidates: [incidentKeys.all],
  });
}

export function useStatistics(period: Period) {
  const { brigadeId } = useActiveMembership();
  return useQuery({
    queryKey: incidentKeys.statistics(brigadeId, period),
    queryFn: () => fetchStatistics(brigadeId, period),
  });
}

export function useMonthlyCounts(period: Period) {
  const { brigadeId } = useActiveMembership();
  return useQuery({
    queryKey: incidentKeys.months(brigadeId, period),
    queryFn: () => fetchMonthlyCounts(brigadeId, period),
  });
}
