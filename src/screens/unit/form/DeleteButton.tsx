import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { useTranslation } from 'react-i18next';

import { confirmAction, IconButton } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSaveMutation } from '@/hooks/useSaveMutation';

import { useUnitQueryKeys } from '../useUnitQueryKeys';

export interface Deletion {
  /** The question and the consequence that the confirmation shows. */
  title: string;
  message: string;
  request: () => Promise<unknown>;
}

export function DeleteButton({
  title,
  message,
  request,
  onDeleted,
}: Deletion & { onDeleted(): void }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const mutation = useSaveMutation({
    mutationFn: request,
    invalidates: useUnitQueryKeys(),
    successMessage: t('unit.form.deleted'),
  });

  const confirmDeletion = async () => {
    if (await confirmAction({ title, message, confirmLabel: t('ui.delete'), destructive: true })) {
      mutation.mutate(undefined, { onSuccess: onDeleted });
    }
  };

  return (
    <IconButton
      icon={faTrashCan}
      color="danger"
      label={t('ui.delete')}
      disabled={!isOnline || mutation.isPending}
      onPress={confirmDeletion}
    />
  );
}
