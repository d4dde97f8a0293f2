import { faEye } from '@fortawesome/free-solid-svg-icons/faEye';
import { useTranslation } from 'react-i18next';

import { BackHeader, Button, QueryView, Screen } from '@/components/ui';
import { useActiveMembership } from '@/hooks/useActiveMembership';
import { useBrigadeCard } from '@/hooks/useBrigadeCard';
import type { ScreenProps } from '@/navigation/types';

import { DetailsSection } from './DetailsSection';
import { PhotosSection } from './PhotosSection';
import { StationSection } from './StationSection';

export function BrigadeDetailsScreen({ navigation }: ScreenProps<'BrigadeDetails'>) {
  const { t } = useTranslation();
  const { brigadeId } = useActiveMembership();
  const brigadeQuery = useBrigadeCard(brigadeId);

  return (
    <Screen
      header={<BackHeader title={t('unit.details.title')} />}
      onRefresh={brigadeQuery.refetch}
    >
      <QueryView query={brigadeQuery}>
        {(brigade) => (
          <>
            <PhotosSection photos={brigade.photos} />
            <DetailsSection brigade={brigade} />
            <StationSection brigade={brigade} />
            <Button
              variant="tonal"
              icon={faEye}
              label={t('unit.details.publicCard')}
              onPress={() => navigation.navigate('BrigadeCard', { brigadeId })}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
