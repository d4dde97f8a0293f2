import { useAlarmSocket } from '@/hooks/alarms/useAlarmSocket';
import { useAlarmTakeover } from '@/hooks/alarms/useAlarmTakeover';
import { useLocationSharing } from '@/hooks/alarms/useLocationSharing';
import { usePushHandling } from '@/hooks/alarms/usePushHandling';
import { usePushSetup } from '@/hooks/alarms/usePushSetup';
import { useResponseDelivery } from '@/hooks/alarms/useResponseDelivery';
import { useSessionRecovery } from '@/hooks/useSessionRecovery';
import { useSignOutToast } from '@/hooks/useSignOutToast';
import { useStationRoutePrefetch } from '@/hooks/guidance/useStationRoute';

/** The parts of dispatch that run whichever screen is open, and when a screen has crashed. */
export function AlarmRuntime() {
  useSessionRecovery();
  useSignOutToast();
  useAlarmSocket();
  usePushSetup();
  usePushHandling();
  useAlarmTakeover();
  useResponseDelivery();
  useLocationSharing();
  useStationRoutePrefetch();
  return null;
}
