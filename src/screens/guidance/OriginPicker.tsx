import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { useTranslation } from 'react-i18next';

import { AppText, Button, Stack } from '@/components/ui';
import type { Guidance } from '@/hooks/guidance/useGuidance';

import { MAX_FONT_SCALE } from './BannerCard';

export function OriginPicker({ guidance: { alarm, routing, position } }: { guidance: Guidance }) {
  const { t } = useTranslation();
  const { startsAtStation } = routing;

  if (!routing.canSendPosition) {
    return (
      <AppText variant="meta" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {t(alarm.status === 'active' ? 'guidance.origin.notSharing' : 'guidance.origin.closed')}
      </AppText>
    );
  }

  return (
    <Stack
      role="radiogroup"
      aria-label={t('guidance.origin.label')}
      direction="row"
      gap="sm"
      align="stretch"
    >
      <Button
        fill
        size="large"
        label={t('guidance.origin.station')}
        variant={startsAtStation ? 'tonal' : 'outline'}
        icon={startsAtStation ? faCheck : undefined}
        selected={startsAtStation}
        onPress={routing.resetToStation}
      />
      <Button
        fill
        size="large"
        label={t('guidance.origin.position')}
        variant={startsAtStation ? 'outline' : 'tonal'}
        icon={startsAtStation ? undefined : faCheck}
        selected={!startsAtStation}
        disabled={!position}
        loading={routing.isRequestPending}
        onPress={() => position && routing.requestFromPosition(position)}
      />
    </Stack>
  );
}
