import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui';
import { getApiUrl } from '@/constants/config';
import { useClientConfig } from '@/hooks/useClientConfig';
import type { BrigadeCard } from '@/services/brigadeCardService';
import { useDeviceServices } from '@/services/device/DeviceServicesContext';

export function useShareBrigade() {
  const { t } = useTranslation();
  const { links } = useDeviceServices();
  const publicUrl = useClientConfig().data?.publicUrl ?? getApiUrl();

  return async function shareBrigade({ id, name }: BrigadeCard) {
    try {
      const outcome = await links.shareLink({
        title: name,
        url: `${publicUrl}/app/brigades/${id}`,
      });
      if (outcome === 'copied') showToast({ tone: 'success', message: t('brigade.linkCopied') });
    } catch {
      showToast({ tone: 'danger', message: t('brigade.shareFailed') });
    }
  };
}
