import { useQuery } from '@tanstack/react-query';

import { fetchClientConfig } from '@/services/clientConfigService';

export function useClientConfig() {
  return useQuery({ queryKey: ['public', 'config'], queryFn: fetchClientConfig });
}
