import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { ApiSchema } from '@/models/api';

import { onSessionEnd } from './sessionStore';
import { createStoreOptions } from './storeOptions';

type ReportValues = ApiSchema<'ReportValues'>;

interface ReportDraftState {
  /** By alarm id, or by brigade id for a trip that had no alarm. */
  drafts: Record<string, ReportValues>;
}

/** Not in the query cache, which expires and which every app update discards. */
export const useReportDraftStore = create<ReportDraftState>()(
  persist((): ReportDraftState => ({ drafts: {} }), createStoreOptions('reportDrafts')),
);

export function clearReportDrafts(): void {
  useReportDraftStore.setState({ drafts: {} });
}

onSessionEnd(clearReportDrafts);

export function getReportDraft(subjectId: string): ReportValues | undefined {
  return useReportDraftStore.getState().drafts[subjectId];
}

export function saveReportDraft(subjectId: string, values: ReportValues): void {
  useReportDraftStore.setState(({ drafts }) => ({ drafts: { ...drafts, [subjectId]: values } }));
}

export function deleteReportDraft(subjectId: string): void {
  const { [subjectId]: deletedDraft, ...drafts } = useReportDraftStore.getState().drafts;
  useReportDraftStore.setState({ drafts });
}
