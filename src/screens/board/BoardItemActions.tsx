import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { useTranslation } from 'react-i18next';

import { DeleteButton } from '@/components/forms/DeleteButton';
import { IconButton } from '@/components/ui';
import { useDeleteBoardItem } from '@/hooks/useBoard';
import type { ApiSchema } from '@/models/api';
import { useAppNavigation } from '@/navigation/types';

export function BoardItemActions({ item }: { item: ApiSchema<'BoardItem'> }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const deleteItem = useDeleteBoardItem(item.id);

  return (
    <>
      <IconButton
        icon={faPen}
        label={t('ui.edit')}
        onPress={() => navigation.navigate('BoardItemForm', { itemId: item.id })}
      />
      <DeleteButton
        title={t('board.delete.title')}
        message={t('board.delete.message', { title: item.title })}
        isPending={deleteItem.isPending}
        onConfirm={() =>
          deleteItem.mutate(undefined, { onSuccess: () => navigation.popTo('Board') })
        }
      />
    </>
  );
}
