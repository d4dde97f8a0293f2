import type { PathConfigMap } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { BoardItemFormScreen } from '@/screens/board/BoardItemFormScreen';
import { BoardItemScreen } from '@/screens/board/BoardItemScreen';
import { BoardScreen } from '@/screens/board/BoardScreen';
import { CalendarFeedScreen } from '@/screens/board/CalendarFeedScreen';

import { BrigadeStack } from './BrigadeStack';
import { Stack } from './stack';

export type BoardParamList = {
  Board: undefined;
  BoardItem: { itemId: string };
  BoardItemForm: { itemId?: string } | undefined;
  CalendarFeed: undefined;
};

export const boardPaths: PathConfigMap<BoardParamList> = {
  Board: '',
  BoardItem: ':itemId',
  BoardItemForm: 'edit',
  CalendarFeed: 'subscribe',
};

export const boardScreens = (
  <Stack.Group>
    <Stack.Screen name="Board" component={BoardScreen} />
    <Stack.Screen name="BoardItem" component={BoardItemScreen} />
    <Stack.Screen name="BoardItemForm" component={BoardItemFormScreen} />
    <Stack.Screen name="CalendarFeed" component={CalendarFeedScreen} />
  </Stack.Group>
);

export function BoardStack() {
  const { t } = useTranslation();
  return <BrigadeStack title={t('common.tabs.board')}>{boardScreens}</BrigadeStack>;
}
