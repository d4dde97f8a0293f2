import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useIsOnline } from '@/hooks/useIsOnline';
import { mergeResponse } from '@/models/alarm';
import { useResponseQueue } from '@/services/local/responseQueue';
import { flushResponseQueue } from '@/services/responseSender';

import { updateCachedAlarm } from './alarmCache';

const RETRY_INTERVAL_MS = 5000;

/** Sends queued responses at once, on reconnect, and on a timer in case the network state is wrong. */
export function useResponseDelivery(): void {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const responses = useResponseQueue((queue) => queue.responses);

  const flushQueue = useEffectEvent(() =>
    flushResponseQueue({
      onSent: (response) =>
        updateCachedAlarm(queryClient, response.alarmId, (alarm) => mergeResponse(alarm, response)),
      onRefused: (error) =>
        showToast({
          message: t('alarm.own.refused', { reason: getErrorMessage(error) }),
          tone: 'danger',
        }),
    }),
  );

  useEffect(() => {
    if (responses.length === 0) return;
    void flushQueue();
    const timer = setInterval(() => void flushQueue(), RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [responses, isOnline]);
}
