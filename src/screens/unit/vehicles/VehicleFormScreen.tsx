import { useTranslation } from 'react-i18next';

import { FormLoader } from '@/components/forms/FormLoader';
import { useActiveMembership } from '@/hooks/useActiveMembership';
import { useVehicles } from '@/hooks/useVehicles';
import type { ScreenProps } from '@/navigation/types';

import { VehicleForm } from './VehicleForm';

export function VehicleFormScreen({ route }: ScreenProps<'VehicleForm'>) {
  const { t } = useTranslation();
  const vehiclesQuery = useVehicles(useActiveMembership().brigadeId);
  const vehicleId = route.params?.vehicleId;
  const title = t(vehicleId ? 'unit.vehicles.editTitle' : 'unit.vehicles.newTitle');

  return (
    <FormLoader title={title} query={vehiclesQuery}>
      {(vehicles) => {
        const vehicle = vehicles.find(({ id }) => id === vehicleId);
        if (vehicleId && !vehicle) return null;
        return <VehicleForm title={title} vehicle={vehicle} />;
      }}
    </FormLoader>
  );
}
