import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui';
import { useDeviceServices } from '@/services/device/DeviceServicesContext';

export function useShareLink() {
  const { t } = useTranslation();
  const { links } = useDeviceServices();

  return async function shareLink(link: { title: string; url: string }) {
    try {
      const outcome = await links.shareLink(link);
      if (outcome === 'copied') showToast({ tone: 'success', message: t('common.linkCopied') });
    } catch {
      showToast({ tone: 'danger', message: t('common.shareFailed') });
    }
  };
}
