import { faTruck } from '@fortawesome/free-solid-svg-icons/faTruck';
import { useTranslation } from 'react-i18next';

import { BackHeader, EmptyState, QueryView, Screen } from '@/components/ui';
import { useActiveMembership } from '@/hooks/useActiveMembership';
import { useVehicles } from '@/hooks/useVehicles';
import { useIsDetailRoute } from '@/navigation/detailRoute';
import type { ScreenProps } from '@/navigation/types';

import { AddButton } from '../AddButton';
import { TileGrid } from '../TileGrid';
import { VehicleCard } from './VehicleCard';

export function VehiclesScreen({ navigation }: ScreenProps<'Vehicles'>) {
  const { t } = useTranslation();
  const isDetailRoute = useIsDetailRoute();
  const { brigadeId, isCommander } = useActiveMembership();
  const vehiclesQuery = useVehicles(brigadeId);
  const openForm = (vehicleId?: string) => navigation.navigate('VehicleForm', { vehicleId });
  const addAction = { label: t('unit.vehicles.add'), onPress: () => openForm() };

  return (
    <Screen
      header={
        <BackHeader title={t('unit.vehicles.title')} actions={<AddButton {...addAction} />} />
      }
      onRefresh={vehiclesQuery.refetch}
    >
      <QueryView
        query={vehiclesQuery}
        isEmpty={(vehicles) => vehicles.length === 0}
        empty={
          <EmptyState
            icon={faTruck}
            title={t('unit.vehicles.emptyTitle')}
            message={t('unit.vehicles.emptyMessage')}
            action={isCommander ? addAction : undefined}
          />
        }
      >
        {(vehicles) => (
          <TileGrid minTileWidth={270}>
            {vehicles.map((vehicle) => (
              <VehicleCard
                key={vehicle.id}
                vehicle={vehicle}
                selected={isDetailRoute('VehicleForm', { vehicleId: vehicle.id })}
                onPress={isCommander ? () => openForm(vehicle.id) : undefined}
              />
            ))}
          </TileGrid>
        )}
      </QueryView>
    </Screen>
  );
}
