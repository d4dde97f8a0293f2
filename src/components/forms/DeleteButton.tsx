import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { useTranslation } from 'react-i18next';

import { confirmAction, IconButton } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';

interface DeleteButtonProps {
  /** The question and the consequence that the confirmation shows. */
  title: string;
  message: string;
  /** The accessible name of the icon. Both labels default to "Delete". */
  label?: string;
  confirmLabel?: string;
  isPending: boolean;
  onConfirm(): void;
}

export function DeleteButton(props: DeleteButtonProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { title, message, label = t('ui.delete'), confirmLabel = t('ui.delete') } = props;

  async function confirmDeletion() {
    if (await confirmAction({ title, message, confirmLabel, destructive: true })) props.onConfirm();
  }

  return (
    <IconButton
      icon={faTrash}
      color="danger"
      label={label}
      disabled={!isOnline || props.isPending}
      onPress={confirmDeletion}
    />
  );
}
