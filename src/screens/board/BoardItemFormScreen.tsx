import { useTranslation } from 'react-i18next';

import { QueryView, Screen, BackHeader } from '@/components/ui';
import { useBoardItem } from '@/hooks/useBoard';
import type { ScreenProps } from '@/navigation/types';

import { BoardItemForm } from './BoardItemForm';

function ExistingItemForm({ itemId }: { itemId: string }) {
  const { t } = useTranslation();
  const query = useBoardItem(itemId);

  if (query.data) return <BoardItemForm item={query.data} />;
  return (
    <Screen header={<BackHeader title={t('board.form.editTitle')} />}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}

export function BoardItemFormScreen({ route }: ScreenProps<'BoardItemForm'>) {
  const itemId = route.params?.itemId;
  return itemId ? <ExistingItemForm itemId={itemId} /> : <BoardItemForm />;
}
