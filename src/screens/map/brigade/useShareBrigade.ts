import { getApiUrl } from '@/constants/config';
import { useClientConfig } from '@/hooks/useClientConfig';
import { useShareLink } from '@/hooks/useShareLink';
import type { BrigadeCard } from '@/services/brigadeCardService';

export function useShareBrigade() {
  const shareLink = useShareLink();
  const publicUrl = useClientConfig().data?.publicUrl ?? getApiUrl();

  return ({ id, name }: BrigadeCard) =>
    shareLink({ title: name, url: `${publicUrl}/app/brigades/${id}` });
}
