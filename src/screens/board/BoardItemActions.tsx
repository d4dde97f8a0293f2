import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { useTranslation } from 'react-i18next';

import { confirmAction, IconButton } from '@/components/ui';
import { useDeleteBoardItem } from '@/hooks/useBoard';
import type { ApiSchema } from '@/models/api';
import { useAppNavigation } from '@/navigation/types';

export function BoardItemActions({ item }: { item: ApiSchema<'BoardItem'> }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const deleteItem = useDeleteBoardItem(item.id);

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: t('board.delete.title'),
      message: t('board.delete.message', { title: item.title }),
      confirmLabel: t('ui.delete'),
      destructive: true,
    });
    if (isConfirmed) deleteItem.mutate(undefined, { onSuccess: () => navigation.popTo('Board') });
  }

  return (
    <>
      <IconButton
        icon={faPen}
        label={t('ui.edit')}
        onPress={() => navigation.navigate('BoardItemForm', { itemId: item.id })}
      />
      <IconButton icon={faTrash} color="danger" label={t('ui.delete')} onPress={confirmDeletion} />
    </>
  );
}
