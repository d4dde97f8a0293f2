import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { AppText, Button, Notice, Stack } from '@/components/ui';
import { useTheme } from '@/constants/theme';
import type { Guidance } from '@/hooks/guidance/useGuidance';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useAppNavigation } from '@/navigation/types';
import { isTransientError } from '@/services/apiError';

import { ControlRow } from './ControlRow';
import { MAX_FONT_SCALE } from './guidanceTheme';

function PlanningStatus() {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Stack role="status" align="center" gap="xs">
      <ActivityIndicator aria-hidden color={colors.accent} />
      <AppText
        variant="meta"
        weight="semibold"
        align="center"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {t('guidance.planning')}
      </AppText>
    </Stack>
  );
}

/** Says why there is no route yet, and offers a retry where one can help. */
export function MissingRoutePanel({ guidance: { alarm, routing } }: { guidance: Guidance }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const getErrorMessage = useErrorMessage();
  const { error, isFetching, isPaused, refetch } = routing.stationQuery;

  if (isFetching) {
    return (
      <ControlRow>
        <PlanningStatus />
      </ControlRow>
    );
  }

  function getExplanation() {
    if (alarm.lat === null) return t('guidance.noRoute.noCoordinates');
    return isPaused ? t('guidance.noRoute.offline') : getErrorMessage(error);
  }

  return (
    <>
      <Notice
        tone="warning"
        title={t('guidance.noRoute.title')}
        message={getExplanation()}
        maxFontScale={MAX_FONT_SCALE}
      />
      {error && isTransientError(error) ? (
        <ControlRow>
          <Button label={t('guidance.noRoute.retry')} size="large" onPress={refetch} />
        </ControlRow>
      ) : (
        <Button
          label={t('guidance.exit')}
          size="large"
          variant="tonal"
          onPress={() => navigation.goBack()}
        />
      )}
    </>
  );
}
