import { useTranslation } from 'react-i18next';

import { AppText, Stack } from '@/components/ui';
import type { Guidance } from '@/hooks/guidance/useGuidance';

import { MAX_FONT_SCALE } from './guidanceTheme';
import { OriginOption } from './OriginOption';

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
      <OriginOption
        label={t('guidance.origin.station')}
        isSelected={startsAtStation}
        onPress={routing.resetToStation}
      />
      <OriginOption
        label={t('guidance.origin.position')}
        isSelected={!startsAtStation}
        isLoading={routing.isRequestPending}
        onPress={position ? () => routing.requestFromPosition(position) : undefined}
      />
    </Stack>
  );
}
