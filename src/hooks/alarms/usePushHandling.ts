import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useIsSignedIn } from '@/hooks/useSession';
import type { PushData } from '@/models/alarm';
import { getOpenAlarmRouteName, openAlarm } from '@/navigation/openAlarm';
import { openNotificationSubject } from '@/navigation/openNotificationSubject';
import { useDeviceServices } from '@/services/device/DeviceServicesContext';
import type { PushInteraction } from '@/services/device/push';
import { handlePushReceipt } from '@/services/pushReceipt';

import { alarmKeys } from './alarmCache';
import { useRespond } from './useRespond';

/** Reacts to pushes that arrive in the open app, and to taps on a notification or its buttons. */
export function usePushHandling(): void {
  const { push } = useDeviceServices();
  const queryClient = useQueryClient();
  const isSignedIn = useIsSignedIn();
  const respond = useRespond();

  const handleReceipt = useEffectEvent((data: PushData) => {
    void handlePushReceipt(data);
    // The socket normally reports the alarm first; this covers one that is down.
    if ('alarmId' in data) void queryClient.invalidateQueries({ queryKey: alarmKeys.active });
  });

  const handleInteraction = useEffectEvent(({ data, choice }: PushInteraction) => {
    if (data.kind === 'alertTest') return;
    if (data.kind === 'notification') {
      return openNotificationSubject({ ...data, kind: data.notificationKind });
    }
    const alarm = { id: data.alarmId, createdAt: data.alarmCreatedAt };
    void handlePushReceipt(data);
    if (choice) respond(alarm, choice);

    // On Android "Not coming" leaves the app closed, so it must not queue a screen.
    if (choice === 'no' && !getOpenAlarmRouteName(alarm.id)) return;
    openAlarm(data.kind === 'alarm' && !choice ? 'Alarm' : 'LiveAlarm', alarm);
  });

  useEffect(() => {
    if (!push || !isSignedIn) return;
    const removers = [
      push.onReceive((data) => handleReceipt(data)),
      push.onInteraction((interaction) => handleInteraction(interaction)),
    ];
    return () => removers.forEach((removeListener) => removeListener());
  }, [push, isSignedIn]);
}
