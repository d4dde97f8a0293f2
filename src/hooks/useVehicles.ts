import { useQuery } from '@tanstack/react-query';

import { fetchVehicles } from '@/services/vehicleService';

const vehicleKeys = {
  list: (brigadeId: string) => ['brigades', brigadeId, 'vehicles'],
};

export function useVehicles(brigadeId: string) {
  return useQuery({
    queryKey: vehicleKeys.list(brigadeId),
    queryFn: () => fetchVehicles(brigadeId),
  });
}
