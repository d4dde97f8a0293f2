import { useTranslation } from 'react-i18next';

import { AppText, BackHeader, OfflineEditNotice, QueryView, Screen, Stack } from '@/components/ui';
import { useActiveMembership } from '@/hooks/useActiveMembership';
import { useBoardItem } from '@/hooks/useBoard';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useIsStackedLayout } from '@/hooks/useIsStackedLayout';
import type { ScreenProps } from '@/navigation/types';

import { AnswerButtons } from './AnswerButtons';
import { AnswerGroups } from './AnswerGroups';
import { hasEventOrDeadline } from './boardAnswers';
import { BoardItemActions } from './BoardItemActions';
import { BoardItemChips } from './BoardItemChips';
import { BoardItemDates } from './BoardItemDates';

const MAX_LARGE_TITLE_LENGTH = 40;

export function BoardItemScreen({ route }: ScreenProps<'BoardItem'>) {
  const { t } = useTranslation();
  const { isCommander } = useActiveMembership();
  const { formatDateTime } = useDateFormat();
  const isStacked = useIsStackedLayout();
  const query = useBoardItem(route.params.itemId);
  const actions = isCommander && query.data && <BoardItemActions item={query.data} />;

  return (
    <Screen
      header={<BackHeader title={t('board.itemTitle')} actions={actions} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {(item) => (
          <>
            <Stack gap="xs">
              <BoardItemChips item={item} />
              <AppText
                variant={
                  isStacked || item.title.length > MAX_LARGE_TITLE_LENGTH ? 'section' : 'title'
                }
                role="heading"
              >
                {item.title}
              </AppText>
              <AppText variant="meta" color="textSecondary">
                {formatDateTime(item.createdAt)} · {item.authorName}
              </AppText>
            </Stack>
            {item.body ? <AppText selectable>{item.body}</AppText> : null}
            {hasEventOrDeadline(item) && <BoardItemDates item={item} />}
            <OfflineEditNotice />
            {!hasEventOrDeadline(item) && (
              <AppText variant="meta" color="textSecondary">
                {t('board.optionalAnswer')}
              </AppText>
            )}
            <AnswerButtons item={item} />
            <AnswerGroups
              members={item.members}
              isEvent={item.eventAt !== null}
              listsUnanswered={hasEventOrDeadline(item)}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
