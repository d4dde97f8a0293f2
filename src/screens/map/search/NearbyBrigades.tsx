import { faWarehouse } from '@fortawesome/free-solid-svg-icons/faWarehouse';
import { useTranslation } from 'react-i18next';

import { EmptyState, QueryView } from '@/components/ui';
import { useBrigadePins } from '@/hooks/useBrigadePins';
import type { BrigadePin } from '@/models/brigadePins';
import type { Coordinates } from '@/models/geo';

import { NearestPinList } from './NearestPinList';

interface NearbyBrigadesProps {
  center: Coordinates;
  onPinPress: (pin: BrigadePin) => void;
}

export function NearbyBrigades({ center, onPinPress }: NearbyBrigadesProps) {
  const { t } = useTranslation();
  const query = useBrigadePins();

  return (
    <QueryView
      query={query}
      isEmpty={(pins) => pins.length === 0}
      empty={
        <EmptyState
          icon={faWarehouse}
          title={t('map.list.emptyTitle')}
          message={t('map.list.emptyMessage')}
        />
      }
    >
      {(pins) => <NearestPinList pins={pins} center={center} onPinPress={onPinPress} />}
    </QueryView>
  );
}
