import { useTranslation } from 'react-i18next';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { AppText, Notice, QueryView, Screen } from '@/components/ui';
import { useAlarm, useAlarmPushText } from '@/hooks/alarms/useAlarm';
import { useBrigadeRoles } from '@/hooks/useActiveMembership';
import type { Alarm } from '@/models/alarm';
import type { ScreenProps } from '@/navigation/types';

import { PositionWarning } from '../PositionWarning';
import { ClosedAlarmFooter } from './ClosedAlarmFooter';
import { DroppedRoleNotice } from './DroppedRoleNotice';
import { HydrantList } from './HydrantList';
import { IncidentHeading } from './IncidentHeading';
import { LiveAlarmFooter } from './LiveAlarmFooter';
import { LiveAlarmHeader } from './LiveAlarmHeader';
import { PushTextHeading } from './PushTextHeading';
import { ReadinessCard } from './ReadinessCard';
import { ResponderMap } from './ResponderMap';
import { Roster } from './Roster';

function LiveAlarmContent({ alarm }: { alarm: Alarm }) {
  const { t } = useTranslation();
  const { isCommander } = useBrigadeRoles(alarm.brigadeId);
  const isActive = alarm.status === 'active';

  return (
    <>
      <PositionWarning alarm={alarm} />
      {alarm.description !== '' && <AppText>{alarm.description}</AppText>}
      {isActive ? (
        <ReadinessCard alarmId={alarm.id} />
      ) : (
        <Notice title={t('alarm.closed.title')} message={t('alarm.closed.message')} />
      )}
      {isActive && <DroppedRoleNotice alarm={alarm} role="driver" />}
      {isActive && <DroppedRoleNotice alarm={alarm} role="commander" />}
      <Roster alarmId={alarm.id} isActive={isActive} canCommand={isCommander && isActive} />
      <HydrantList alarm={alarm} />
    </>
  );
}

interface LiveAlarmScreenProps extends Pick<ScreenProps<'LiveAlarm'>, 'route'> {
  /** False where a larger map stands beside the screen. */
  showsMap?: boolean;
}

export function LiveAlarmScreen({ route, showsMap = true }: LiveAlarmScreenProps) {
  const { alarmId } = route.params;
  const alarmQuery = useAlarm(alarmId);
  const pushText = useAlarmPushText(alarmId);
  const alarm = alarmQuery.data;
  const createdAt = alarm?.createdAt ?? route.params.createdAt;

  return (
    <Screen
      header={<LiveAlarmHeader alarm={alarm} />}
      banner={
        alarm && (
          <>
            <IncidentHeading alarm={alarm} />
            <ErrorBoundary fallback={null}>
              {showsMap && <ResponderMap alarm={alarm} />}
            </ErrorBoundary>
          </>
        )
      }
      footer={
        alarm?.status === 'closed' ? (
          <ClosedAlarmFooter alarm={alarm} />
        ) : (
          createdAt && <LiveAlarmFooter alarm={{ id: alarmId, createdAt }} />
        )
      }
      onRefresh={alarmQuery.refetch}
    >
      {!alarm && pushText && <PushTextHeading text={pushText} />}
      <QueryView query={alarmQuery}>{(data) => <LiveAlarmContent alarm={data} />}</QueryView>
    </Screen>
  );
}
