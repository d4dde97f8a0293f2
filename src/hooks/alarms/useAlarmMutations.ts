import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSaveMutation } from '@/hooks/useSaveMutation';
import { mergeResponse, omitRoster, type AlarmDetail, type ResponseChoice } from '@/models/alarm';
import type { ApiSchema } from '@/models/api';
import * as alarmService from '@/services/alarmService';

import { getCachedAlarm, storeAlarm, updateCachedAlarm } from './alarmCache';

/** A write that returns the alarm. The cached roster stays: socket events may be ahead of it. */
function useAlarmMutation<Variables = void>(
  mutationFn: (variables: Variables) => Promise<AlarmDetail>,
  successMessage?: string,
) {
  const queryClient = useQueryClient();
  return useSaveMutation({
    mutationFn,
    successMessage,
    onSuccess: (alarm) =>
      storeAlarm(queryClient, {
        ...(getCachedAlarm(queryClient, alarm.id) ?? alarm),
        ...omitRoster(alarm),
      }),
  });
}

/** Every attempt from one form shares a key, so that a retry cannot raise a second alarm. */
export function useCreateAlarm(brigadeId: string) {
  const [idempotencyKey] = useState(randomUUID);
  return useAlarmMutation((alarm: ApiSchema<'NewAlarmInput'>) =>
    alarmService.createAlarm(brigadeId, alarm, idempotencyKey),
  );
}

export function useUpdateAlarm(alarmId: string) {
  return useAlarmMutation((changes: ApiSchema<'AlarmChangesInput'>) =>
    alarmService.updateAlarm(alarmId, changes),
  );
}

export function useAssignRoles(alarmId: string) {
  return useAlarmMutation((assignment: ApiSchema<'AssignmentInput'>) =>
    alarmService.assignRoles(alarmId, assignment),
  );
}

export function useResendAlarmPush(alarmId: string) {
  const { t } = useTranslation();
  return useAlarmMutation(() => alarmService.resendAlarmPush(alarmId), t('alarm.live.resent'));
}

export function useCloseAlarm(alarmId: string) {
  return useAlarmMutation(() => alarmService.closeAlarm(alarmId));
}

export function useRespondForMember(alarmId: string) {
  const queryClient = useQueryClient();
  return useSaveMutation({
    mutationFn: ({ userId, choice }: { userId: string; choice: ResponseChoice }) =>
      alarmService.sendResponseFor(alarmId, userId, choice),
    onSuccess: (response) =>
      updateCachedAlarm(queryClient, alarmId, (alarm) => mergeResponse(alarm, response)),
  });
}
