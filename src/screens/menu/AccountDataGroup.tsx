import { faFileArrowDown } from '@fortawesome/free-solid-svg-icons/faFileArrowDown';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { useTranslation } from 'react-i18next';

import { confirmAction, Row, RowGroup } from '@/components/ui';
import { useDeleteAccount, useExportData } from '@/hooks/useAccount';
import { useIsOnline } from '@/hooks/useIsOnline';

export function AccountDataGroup() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const dataExport = useExportData();
  const deletion = useDeleteAccount();

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: t('menu.account.deleteTitle'),
      message: t('menu.account.deleteMessage'),
      confirmLabel: t('menu.account.deleteConfirm'),
      destructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return (
    <RowGroup
      title={t('menu.account.data')}
      footer={isOnline ? undefined : t('ui.offline.editing')}
    >
      <Row
        icon={faFileArrowDown}
        title={t('menu.account.export')}
        subtitle={t('menu.account.exportDetail')}
        chevron={false}
        disabled={!isOnline || dataExport.isPending}
        onPress={() => dataExport.mutate()}
      />
      <Row
        destructive
        icon={faTrash}
        title={t('menu.account.delete')}
        disabled={!isOnline || deletion.isPending}
        onPress={confirmDeletion}
      />
    </RowGroup>
  );
}
