import { faFlask } from '@fortawesome/free-solid-svg-icons/faFlask';
import { faLocationCrosshairs } from '@fortawesome/free-solid-svg-icons/faLocationCrosshairs';
import { faPersonWalking } from '@fortawesome/free-solid-svg-icons/faPersonWalking';
import { faSatelliteDish } from '@fortawesome/free-solid-svg-icons/faSatelliteDish';
import { faVolumeXmark } from '@fortawesome/free-solid-svg-icons/faVolumeXmark';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import type { Notice } from '@/components/ui';
import type { Guidance } from '@/hooks/guidance/useGuidance';
import { useIsVoiceMissing } from '@/hooks/guidance/useVoice';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useFormatDistance } from '@/hooks/useFormatDistance';
import { useIsOnline } from '@/hooks/useIsOnline';
import { isNearDestination } from '@/models/guidance/followCamera';
import { endsShortOfDestination } from '@/models/guidance/route';

type GuidanceNotice = ComponentProps<typeof Notice> & { onPress?: () => void };

/** The notices that apply, the most urgent first. */
export function useGuidanceNotices(guidance: Guidance): GuidanceNotice[] {
  const { alarm, routing, activeRoute, progress, gpsStatus } = guidance;
  const { t } = useTranslation();
  const formatDistance = useFormatDistance();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const isVoiceMissing = useIsVoiceMissing();
  const { route } = routing;
  const isOverview = !activeRoute;
  const isOnRoute = progress.status === 'onRoute';
  const showsDestinationDetails = isOverview || isNearDestination(activeRoute, progress);
  const notices: GuidanceNotice[] = [];

  if (alarm.status === 'closed') {
    const message = t('guidance.notice.closed');
    notices.push({ tone: 'danger', title: t('alarm.closed.title'), message });
  }
  if (!guidance.isDestinationAcknowledged) {
    notices.push({
      tone: 'warning',
      title: t('guidance.notice.addressChanged', { address: alarm.address || alarm.type }),
      message: t('guidance.notice.acknowledge'),
      onPress: guidance.acknowledgeDestination,
    });
  }
  if (route && gpsStatus === 'denied') {
    notices.push({ tone: 'danger', message: t('guidance.notice.locationDenied') });
  }
  if (activeRoute && gpsStatus === 'searching') {
    notices.push({ tone: 'warning', icon: faSatelliteDish, title: t('guidance.notice.noGps') });
  }
  if (isOverview && routing.requestError) {
    notices.push({ tone: 'danger', message: getErrorMessage(routing.requestError) });
  }
  if (isOverview && alarm.isTest) notices.push({ icon: faFlask, title: t('alarm.test') });
  if (route && alarm.isApproximate && showsDestinationDetails) {
    const message = t('guidance.notice.approximate');
    notices.push({ tone: 'warning', icon: faLocationCrosshairs, message });
  }
  if (route && endsShortOfDestination(route) && showsDestinationDetails && isOnRoute) {
    const distance = formatDistance(route.destinationGapMeters);
    const message = t('guidance.notice.roadEndsShort', { distance });
    notices.push({ tone: 'warning', icon: faPersonWalking, message });
  }
  if (route && isOverview && isVoiceMissing) {
    notices.push({ icon: faVolumeXmark, message: t('guidance.notice.noVoice') });
  }
  if (route && !isOnline && isOnRoute) notices.push({ message: t('guidance.notice.offline') });
  return notices;
}
