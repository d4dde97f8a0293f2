import { faFlagCheckered } from '@fortawesome/free-solid-svg-icons/faFlagCheckered';
import { faRoute } from '@fortawesome/free-solid-svg-icons/faRoute';
import { useTranslation } from 'react-i18next';

import { IncidentClassTile } from '@/components/IncidentClassTile';
import { Icon } from '@/components/ui';
import type { Guidance } from '@/hooks/guidance/useGuidance';
import { useFormatDistance } from '@/hooks/useFormatDistance';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getDestinationSide } from '@/models/guidance/phrases';
import { endsShortOfDestination, type MeasuredRoute } from '@/models/guidance/route';

import { BannerCard } from './BannerCard';
import { ManeuverBanner } from './ManeuverBanner';

function OffRouteBanner({ guidance: { routing } }: { guidance: Guidance }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  function getReason() {
    if (!isOnline) return 'offline';
    if (!routing.canSendPosition) return 'notSharing';
    return routing.requestError ? 'failed' : 'rerouting';
  }

  return (
    <BannerCard
      variant="plain"
      leading={<Icon icon={faRoute} size={40} color="warning" />}
      title={t('guidance.offRoute.title')}
      subtitle={t(`guidance.offRoute.${getReason()}`)}
    />
  );
}

function ArrivalBanner({ route, isApproximate }: { route: MeasuredRoute; isApproximate: boolean }) {
  const { t } = useTranslation();
  const formatDistance = useFormatDistance();
  const side = getDestinationSide(route);

  function getTexts() {
    if (isApproximate) return { title: t('guidance.arrived.nearby'), subtitle: '' };
    if (endsShortOfDestination(route)) {
      const distance = formatDistance(route.destinationGapMeters);
      return { title: t('guidance.roadEnd'), subtitle: t('guidance.arrived.gap', { distance }) };
    }
    const subtitle = side ? t(`guidance.arrived.${side}`) : '';
    return { title: t('guidance.arrived.title'), subtitle };
  }

  return (
    <BannerCard
      {...getTexts()}
      variant="instruction"
      leading={<Icon icon={faFlagCheckered} size={44} color="onFill" />}
    />
  );
}

export function GuidanceBanner({ guidance }: { guidance: Guidance }) {
  const { alarm, activeRoute, progress } = guidance;

  if (!activeRoute) {
    return (
      <BannerCard
        variant="plain"
        leading={<IncidentClassTile incidentClass={alarm.incidentClass} />}
        title={alarm.address || alarm.type}
        titleVariant="rowTitle"
        subtitle={alarm.address && alarm.type}
      />
    );
  }
  if (progress.status === 'offRoute') return <OffRouteBanner guidance={guidance} />;
  if (progress.status === 'arrived') {
    return <ArrivalBanner route={activeRoute} isApproximate={alarm.isApproximate} />;
  }
  return <ManeuverBanner route={activeRoute} offsetMeters={progress.offsetMeters} />;
}
