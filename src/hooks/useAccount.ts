import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui';
import { brigadeKeys } from '@/hooks/brigadeKeys';
import { meKeys } from '@/hooks/useMe';
import { useSaveMutation } from '@/hooks/useSaveMutation';
import { DATA_EXPORT_DOWNLOAD, deleteAccount, updateProfile } from '@/services/accountService';
import { useDeviceServices } from '@/services/device/DeviceServicesContext';
import { clearSession } from '@/services/local/sessionStore';

export function useUpdateProfile() {
  const queryClient = useQueryClient();
  return useSaveMutation({
    mutationFn: updateProfile,
    onSuccess: (me) => queryClient.setQueryData(meKeys.all, me),
    invalidates: [brigadeKeys.all],
  });
}

/** Sets the language of notifications. Offline, the request waits for a connection. */
export function useSaveLanguage() {
  return useMutation({ mutationFn: updateProfile });
}

export function useExportData() {
  const { files } = useDeviceServices();
  return useSaveMutation({ mutationFn: () => files.shareDownload(DATA_EXPORT_DOWNLOAD) });
}

export function useDeleteAccount() {
  const { t } = useTranslation();
  return useSaveMutation({
    mutationFn: deleteAccount,
    onSuccess() {
      clearSession();
      // After `clearSession`, so that it replaces the sign-out toast.
      showToast({ message: t('menu.account.deleted'), tone: 'success' });
    },
  });
}
