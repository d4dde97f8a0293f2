import { useQuery } from '@tanstack/react-query';

import { fetchMarks } from '@/services/markService';

const markKeys = {
  list: (brigadeId: string) => ['brigades', brigadeId, 'marks'],
};

export function useMarks(brigadeId: string) {
  return useQuery({ queryKey: markKeys.list(brigadeId), queryFn: () => fetchMarks(brigadeId) });
}
