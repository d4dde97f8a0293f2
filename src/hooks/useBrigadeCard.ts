import { useQuery } from '@tanstack/react-query';

import { fetchBrigadeCard } from '@/services/brigadeCardService';

export const brigadeCardKeys = {
  detail: (brigadeId: string) => ['public', 'brigade', brigadeId] as const,
};

export function useBrigadeCard(brigadeId: string) {
  return useQuery({
    queryKey: brigadeCardKeys.detail(brigadeId),
    queryFn: () => fetchBrigadeCard(brigadeId),
  });
}
