import { keepPreviousData, useQuery } from '@tanstack/react-query';

import type { ApiSchema } from '@/models/api';
import { publicHttpClient } from '@/services/httpClient';

export const MIN_QUERY_LENGTH = 2;

export function useBrigadeSearch(text: string) {
  return useQuery({
    queryKey: ['public', 'brigadeSearch', text],
    queryFn: async ({ signal }) => {
      const params = { q: text, kinds: 'brigade', limit: 20 };
      const response = await publicHttpClient.get<{ items: ApiSchema<'SearchResult'>[] }>('/search', { params, signal });
      return response.data.items;
    },
    placeholderData: keepPreviousData,
    meta: { persist: false },
  });
}
