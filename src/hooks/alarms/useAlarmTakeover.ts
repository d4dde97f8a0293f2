import { useEffect, useRef } from 'react';

import { useMe } from '@/hooks/useMe';
import { findMember, findResponse, type AlarmDetail } from '@/models/alarm';
import { getOpenAlarmRouteName, openAlarm } from '@/navigation/openAlarm';
import { useDeviceServices } from '@/services/device/DeviceServicesContext';
import { findQueuedResponse } from '@/services/local/responseQueue';

import { useActiveAlarms } from './useAlarm';

/** An alarm that rang longer ago stays reachable from the bar, but no longer interrupts. */
const MAX_ALERT_AGE_MS = 15 * 60_000;

function needsResponse(alarm: AlarmDetail, userId: string): boolean {
  const hasResponded = findResponse(alarm, userId) ?? findQueuedResponse(alarm.id);
  const isRaisedByUser = alarm.createdBy === userId && alarm.source !== 'intake';
  const isUnavailable = findMember(alarm, userId)?.delivery === 'unavailable';
  const isRecent = Date.now() - Date.parse(alarm.lastAlertedAt) < MAX_ALERT_AGE_MS;
  return isRecent && !hasResponded && !isRaisedByUser && !isUnavailable;
}

/** Opens the Alarm screen each time that an alarm rings for this user. */
export function useAlarmTakeover(): void {
  const { haptics } = useDeviceServices();
  const userId = useMe().data?.id;
  const alarms = useActiveAlarms().data;
  const shownAlerts = useRef(new Set<string>());

  useEffect(() => {
    if (!userId || !alarms) return;
    // Oldest first, so that the newest alarm ends up on top.
    for (const alarm of [...alarms].reverse()) {
      const alertKey = `${userId}/${alarm.id}/${alarm.lastAlertedAt}`;
      if (shownAlerts.current.has(alertKey) || !needsResponse(alarm, userId)) continue;
      shownAlerts.current.add(alertKey);
      if (getOpenAlarmRouteName(alarm.id)) continue;
      haptics.playWarning();
      openAlarm('Alarm', alarm);
    }
  }, [alarms, userId, haptics]);
}
