import { useQuery } from '@tanstack/react-query';

import { brigadeKeys } from '@/hooks/brigadeKeys';
import { fetchMarks } from '@/services/markService';

const markKeys = {
  list: (brigadeId: string) => [...brigadeKeys.detail(brigadeId), 'marks'],
};

export function useMarks(brigadeId: string) {
  return useQuery({ queryKey: markKeys.list(brigadeId), queryFn: () => fetchMarks(brigadeId) });
}
