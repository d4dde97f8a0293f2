import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { ApiSchema } from '@/models/api';
import { fetchReportForm, saveReport } from '@/services/incidentService';
import {
  deleteReportDraft,
  getReportDraft,
  saveReportDraft,
} from '@/services/local/reportDraftStore';

import { useActiveMembership } from './useActiveMembership';
import { incidentKeys } from './useIncidents';
import { useSaveMutation } from './useSaveMutation';

type ReportValues = ApiSchema<'ReportValues'>;

/** Not cached: a form must start from the latest version of the report. */
export function useReportForm(alarmId?: string) {
  const { brigadeId } = useActiveMembership();
  return useQuery({
    queryKey: incidentKeys.reportForm(alarmId ?? brigadeId),
    queryFn: () => fetchReportForm(brigadeId, alarmId),
    gcTime: 0,
    meta: { persist: false },
  });
}

export function useSaveReport(alarmId?: string) {
  const { t } = useTranslation();
  const { brigadeId } = useActiveMembership();
  const queryClient = useQueryClient();
  return useSaveMutation({
    mutationFn: (values: ReportValues) => saveReport(brigadeId, alarmId, values),
    successMessage: t('incidents.report.saved'),
    invalidates: [incidentKeys.all],
    // After a conflict, the form needs the other commander's version.
    onError: () => void queryClient.invalidateQueries({ queryKey: incidentKeys.all }),
  });
}

export function useReportDraft(alarmId?: string) {
  const { brigadeId } = useActiveMembership();
  const queryClient = useQueryClient();
  const subjectId = alarmId ?? brigadeId;
  // The first release kept drafts in the query cache.
  const legacyKey = ['report-drafts', subjectId];
  return {
    readDraft: () => getReportDraft(subjectId) ?? queryClient.getQueryData<ReportValues>(legacyKey),
    writeDraft: (values: ReportValues) => saveReportDraft(subjectId, values),
    deleteDraft() {
      deleteReportDraft(subjectId);
      queryClient.removeQueries({ queryKey: legacyKey });
    },
  };
}
