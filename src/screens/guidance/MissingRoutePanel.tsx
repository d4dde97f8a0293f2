import { useTranslation } from 'react-i18next';

import { Button, Notice, Stack } from '@/components/ui';
import type { Guidance } from '@/hooks/guidance/useGuidance';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useAppNavigation } from '@/navigation/types';
import { isTransientError } from '@/services/apiError';

import { ControlRow } from './ControlRow';

/** Says why there is no route yet, and offers a retry where one can help. */
export function MissingRoutePanel({ guidance: { alarm, routing } }: { guidance: Guidance }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const getErrorMessage = useErrorMessage();
  const { error, isFetching, isPaused, refetch } = routing.stationQuery;

  if (isFetching) {
    return (
      <ControlRow>
        <Button
          label={t('guidance.planning')}
          size="large"
          variant="tonal"
          loading
          onPress={refetch}
        />
      </ControlRow>
    );
  }

  function getExplanation() {
    if (alarm.lat === null) return t('guidance.noRoute.noCoordinates');
    return isPaused ? t('guidance.noRoute.offline') : getErrorMessage(error);
  }

  return (
    <>
      <Notice tone="warning" title={t('guidance.noRoute.title')} message={getExplanation()} />
      <Stack direction="row" gap="sm" align="stretch">
        <Button
          fill
          label={t('ui.back')}
          size="large"
          variant="tonal"
          onPress={() => navigation.goBack()}
        />
        {error && isTransientError(error) && (
          <Button fill label={t('ui.retry')} size="large" onPress={refetch} />
        )}
      </Stack>
    </>
  );
}
