import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Stack } from '@/components/ui';
import { useFormatDistance } from '@/hooks/useFormatDistance';
import { capitalize, phraseAction } from '@/models/guidance/phrases';
import {
  endsShortOfDestination,
  getManeuversAround,
  type Maneuver,
  type MeasuredRoute,
} from '@/models/guidance/route';

import { BannerCard } from './BannerCard';
import { MAX_FONT_SCALE } from './guidanceTheme';
import { ManeuverIcon } from './ManeuverIcon';

/** Five-metre steps would change the figure faster than a driver can read it. */
function roundDistance(distanceMeters: number): number {
  const stepMeters = distanceMeters < 300 ? 10 : 50;
  return Math.round(distanceMeters / stepMeters) * stepMeters;
}

function getCaption(maneuver: Maneuver, route: MeasuredRoute, t: TFunction): string {
  const { type, streetName, roadRef } = maneuver;
  if (type === 'arrive') {
    return t(endsShortOfDestination(route) ? 'guidance.roadEnd' : 'alarm.map.incident');
  }
  if (streetName) return streetName;
  return roadRef ? t('guidance.road', { roadRef }) : capitalize(phraseAction(maneuver, t));
}

/** Empty unless the caption is a street name and the street has a road number. */
function getRoadRefSuffix({ type, streetName, roadRef }: Maneuver): string {
  return type !== 'arrive' && streetName && roadRef ? `\u00a0(${roadRef})` : '';
}

export function ManeuverBanner(props: { route: MeasuredRoute; offsetMeters: number }) {
  const { route, offsetMeters } = props;
  const { t } = useTranslation();
  const formatDistance = useFormatDistance();
  const { next, following } = getManeuversAround(route, offsetMeters);
  const distance = formatDistance(roundDistance(next.offsetMeters - offsetMeters));
  const caption = getCaption(next, route, t) + getRoadRefSuffix(next);
  const footerTextProps = {
    variant: 'label',
    color: 'onFill',
    numberOfLines: 1,
    maxFontSizeMultiplier: MAX_FONT_SCALE,
  } as const;

  return (
    <BannerCard
      variant="instruction"
      leading={<ManeuverIcon maneuver={next} size={68} />}
      title={distance}
      titleVariant="display"
      subtitle={caption}
      label={`${distance}, ${phraseAction(next, t)}, ${caption}`}
      footer={
        following && (
          <Stack
            accessible
            role="group"
            aria-label={`${t('guidance.then')} ${phraseAction(following, t)}`}
            direction="row"
            gap="sm"
          >
            <AppText {...footerTextProps} weight="medium">
              {t('guidance.then')}
            </AppText>
            <ManeuverIcon maneuver={following} size={26} />
            <Stack fill direction="row" gap="none">
              <AppText {...footerTextProps} style={styles.truncated}>
                {getCaption(following, route, t)}
              </AppText>
              <AppText {...footerTextProps} style={styles.untruncated}>
                {getRoadRefSuffix(following)}
              </AppText>
            </Stack>
          </Stack>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  truncated: { flexShrink: 1 },
  untruncated: { flexShrink: 0 },
});
