import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import type { PushData } from '@/models/alarm';
import { getOpenAlarmRouteName, openAlarm } from '@/navigation/openAlarm';
import { openNotificationSubject } from '@/navigation/openNotificationSubject';
import { useDeviceServices } from '@/services/device/DeviceServicesContext';
import type { PushInteraction } from '@/services/device/push';
import { getSessionToken, useSessionStore } from '@/services/local/sessionStore';
import { handlePushReceipt } from '@/services/pushReceipt';

import { alarmKeys } from './alarmCache';
import { useRespond } from './useRespond';

/** Reacts to pushes that arrive in the open app, and to taps on a notification or its buttons. */
export function usePushHandling(): void {
  const { push } = useDeviceServices();
  const queryClient = useQueryClient();
  const isSessionLoaded = useSessionStore((session) => session.isLoaded);
  const respond = useRespond();

  const handleReceipt = useEffectEvent((data: PushData) => {
    void handlePushReceipt(data);
    // The socket normally reports the alarm first; this covers one that is down.
    if ('alarmId' in data) void queryClient.invalidateQueries({ queryKey: alarmKeys.active });
  });

  const handleInteraction = useEffectEvent((interaction: PushInteraction) => {
    const { data, text, choice, leavesAppClosed } = interaction;
    // Dropped rather than kept for later, when someone else may have signed in.
    if (!getSessionToken()) return;
    if (data.kind === 'notification') {
      return openNotificationSubject({ ...data, kind: data.notificationKind });
    }
    if (!('alarmId' in data)) return;
    const alarm = { id: data.alarmId, createdAt: data.alarmCreatedAt };
    void handlePushReceipt(data);
    if (text) queryClient.setQueryData(alarmKeys.pushText(alarm.id), text);
    if (choice) respond(alarm, choice);

    // A screen opened now would appear only at the next launch, long after the alarm.
    if (leavesAppClosed && !getOpenAlarmRouteName(alarm.id)) return;
    openAlarm(data.kind === 'alarm' && !choice ? 'Alarm' : 'LiveAlarm', alarm);
  });

  useEffect(() => {
    if (!push || !isSessionLoaded) return;
    const removers = [
      push.onReceive((data) => handleReceipt(data)),
      push.onInteraction((interaction) => handleInteraction(interaction)),
    ];
    return () => removers.forEach((removeListener) => removeListener());
  }, [push, isSessionLoaded]);
}
