import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { ResponseChoice } from '@/models/alarm';

import { onSessionEnd } from './sessionStore';
import { createStoreOptions } from './storeOptions';

export interface QueuedResponse {
  alarmId: string;
  choice: ResponseChoice;
  /** When the member chose, so that the server can keep a newer response from another device. */
  respondedAt: string;
}

interface ResponseQueue {
  /** At most one per alarm: a later choice replaces the one that is still waiting. */
  responses: QueuedResponse[];
}

export const useResponseQueue = create<ResponseQueue>()(
  persist((): ResponseQueue => ({ responses: [] }), createStoreOptions('responseQueue')),
);

export function clearResponseQueue(): void {
  useResponseQueue.setState({ responses: [] });
}

onSessionEnd(clearResponseQueue);

export function enqueueResponse(alarmId: string, choice: ResponseChoice): void {
  const response = { alarmId, choice, respondedAt: new Date().toISOString() };
  useResponseQueue.setState(({ responses }) => ({
    responses: [...responses.filter((queued) => queued.alarmId !== alarmId), response],
  }));
}

/** Compares by identity, so a choice made while `response` was being sent stays queued. */
export function dequeueResponse(response: QueuedResponse): void {
  useResponseQueue.setState(({ responses }) => ({
    responses: responses.filter((queued) => queued !== response),
  }));
}

export function findQueuedResponse(alarmId: string, queue = useResponseQueue.getState()) {
  return queue.responses.find((queued) => queued.alarmId === alarmId);
}
