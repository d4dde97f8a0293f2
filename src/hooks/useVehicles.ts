import { useQuery } from '@tanstack/react-query';

import { brigadeKeys } from '@/hooks/brigadeKeys';
import { fetchVehicles } from '@/services/vehicleService';

const vehicleKeys = {
  list: (brigadeId: string) => [...brigadeKeys.detail(brigadeId), 'vehicles'],
};

export function useVehicles(brigadeId: string) {
  return useQuery({
    queryKey: vehicleKeys.list(brigadeId),
    queryFn: () => fetchVehicles(brigadeId),
  });
}
