import { useTranslation } from 'react-i18next';

import { FormLoader } from '@/components/forms/FormLoader';
import { useBoardItem } from '@/hooks/useBoard';
import type { ScreenProps } from '@/navigation/types';

import { BoardItemForm } from './BoardItemForm';

function ExistingItemForm({ itemId }: { itemId: string }) {
  const { t } = useTranslation();
  const query = useBoardItem(itemId);

  return (
    <FormLoader title={t('board.form.editTitle')} query={query}>
      {(item) => <BoardItemForm item={item} />}
    </FormLoader>
  );
}

export function BoardItemFormScreen({ route }: ScreenProps<'BoardItemForm'>) {
  const itemId = route.params?.itemId;
  return itemId ? <ExistingItemForm itemId={itemId} /> : <BoardItemForm />;
}
