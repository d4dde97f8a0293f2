import { faShareNodes } from '@fortawesome/free-solid-svg-icons/faShareNodes';
import { faWarehouse } from '@fortawesome/free-solid-svg-icons/faWarehouse';
import { useTranslation } from 'react-i18next';

import { AppText, EmptyState, IconButton, QueryView, Screen, BackHeader } from '@/components/ui';
import { useBrigadeCard } from '@/hooks/useBrigadeCard';
import { useDateFormat } from '@/hooks/useDateFormat';
import type { ScreenProps } from '@/navigation/types';
import { ApiError } from '@/services/apiError';

import { BrigadeBanner } from './BrigadeBanner';
import { BrigadeContact } from './BrigadeContact';
import { BrigadeSummary } from './BrigadeSummary';
import { BrigadeVehicles } from './BrigadeVehicles';
import { ContactButtons } from './ContactButtons';
import { JoinButton, useJoinState } from './JoinButton';
import { useShareBrigade } from './useShareBrigade';

/** A link with a malformed id is answered with 400. */
function isUnknownBrigadeError(error: unknown): boolean {
  return error instanceof ApiError && (error.status === 404 || error.status === 400);
}

export function BrigadeCardScreen({ navigation, route }: ScreenProps<'BrigadeCard'>) {
  const { brigadeId } = route.params;
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const query = useBrigadeCard(brigadeId);
  const joinState = useJoinState(brigadeId);
  const shareBrigade = useShareBrigade();
  const isUnknown = isUnknownBrigadeError(query.error);
  const brigade = isUnknown ? undefined : query.data;

  const shareButton = brigade && (
    <IconButton
      icon={faShareNodes}
      label={t('brigade.share')}
      onPress={() => shareBrigade(brigade)}
    />
  );
  return (
    <Screen
      header={<BackHeader title={t('brigade.title')} actions={shareButton} />}
      banner={brigade && <BrigadeBanner brigade={brigade} />}
      footer={brigade && joinState && <JoinButton brigadeId={brigadeId} state={joinState} />}
      onRefresh={query.refetch}
    >
      {isUnknown ? (
        <EmptyState
          icon={faWarehouse}
          title={t('brigade.notFoundTitle')}
          message={t('brigade.notFoundMessage')}
          action={{
            label: t('map.backToMap'),
            onPress: () => navigation.popTo('Tabs', { screen: 'MapTab' }),
          }}
        />
      ) : (
        <QueryView query={query}>
          {(card) => (
            <>
              <BrigadeSummary brigade={card} />
              <ContactButtons brigade={card} />
              <BrigadeVehicles vehicles={card.vehicles} />
              <BrigadeContact brigade={card} />
              <AppText variant="caption" color="textSecondary">
                {t('brigade.updatedAt', { date: formatDate(card.updatedAt) })}
              </AppText>
            </>
          )}
        </QueryView>
      )}
    </Screen>
  );
}
