import { faLocationCrosshairs } from '@fortawesome/free-solid-svg-icons/faLocationCrosshairs';
import { faPersonWalking } from '@fortawesome/free-solid-svg-icons/faPersonWalking';
import { faSatelliteDish } from '@fortawesome/free-solid-svg-icons/faSatelliteDish';
import { faVolumeXmark } from '@fortawesome/free-solid-svg-icons/faVolumeXmark';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Notice, Touchable } from '@/components/ui';
import { radii, shadows, spacing } from '@/constants/theme';
import type { Guidance } from '@/hooks/guidance/useGuidance';
import { useIsVoiceMissing } from '@/hooks/guidance/useVoice';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useFormatDistance } from '@/hooks/useFormatDistance';
import { useIsOnline } from '@/hooks/useIsOnline';
import { isNearDestination } from '@/models/guidance/followCamera';
import { endsShortOfDestination } from '@/models/guidance/route';

/** More would cover the road ahead. */
const MAX_NOTICE_COUNT = 2;

type GuidanceNotice = ComponentProps<typeof Notice> & { onPress?: () => void };

/** The notices that apply, the most urgent first. */
function useNotices(guidance: Guidance): GuidanceNotice[] {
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

export function GuidanceNotices({ guidance }: { guidance: Guidance }) {
  const notices = useNotices(guidance).slice(0, MAX_NOTICE_COUNT);
  if (notices.length === 0) return null;

  return (
    <View style={styles.list}>
      {notices.map(({ onPress, ...notice }) => {
        // The whole notice is the target, which a gloved finger cannot miss.
        const Frame = onPress ? Touchable : View;
        return (
          <Frame key={notice.title ?? notice.message} onPress={onPress} style={styles.frame}>
            <Notice {...notice} />
          </Frame>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  frame: { borderRadius: radii.card, boxShadow: shadows.floating },
});
