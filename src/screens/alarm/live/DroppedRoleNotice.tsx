import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { useAlarmPart } from '@/hooks/alarms/useAlarm';
import { findMember, findResponse, type Alarm } from '@/models/alarm';

/** The server reports a cleared role just before the response that cleared it. */
export const DECLINE_TIMEOUT_MS = 2000;

/** Shown from the moment the holder of a role declines until someone else is assigned. */
export function DroppedRoleNotice({ alarm, role }: { alarm: Alarm; role: 'driver' | 'commander' }) {
  const { t } = useTranslation();
  const holderId = alarm[`${role}Id`];
  const [lastHolderId, setLastHolderId] = useState(holderId);
  if (holderId !== null && holderId !== lastHolderId) setLastHolderId(holderId);

  const name = useAlarmPart(alarm.id, (detail) => {
    const hasDeclined = lastHolderId && findResponse(detail, lastHolderId)?.choice === 'no';
    return hasDeclined ? findMember(detail, lastHolderId)?.displayName : null;
  });

  // Without a decline, a commander cleared the role, and its holder no longer matters.
  useEffect(() => {
    if (holderId !== null || name) return;
    const timer = setTimeout(() => setLastHolderId(null), DECLINE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [holderId, name]);

  if (holderId !== null || !name) return null;

  return <Notice tone="danger" message={t(`alarm.live.dropped.${role}`, { name })} />;
}
