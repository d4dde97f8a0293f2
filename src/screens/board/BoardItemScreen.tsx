import { faCalendarDay } from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { useTranslation } from 'react-i18next';

import { AppText, QueryView, Row, RowGroup, Screen, Stack, BackHeader } from '@/components/ui';
import { useActiveMembership } from '@/hooks/useActiveMembership';
import { useBoardItem } from '@/hooks/useBoard';
import { useDateFormat } from '@/hooks/useDateFormat';
import type { ScreenProps } from '@/navigation/types';

import { AnswerButtons } from './AnswerButtons';
import { AnswerGroups } from './AnswerGroups';
import { BoardItemActions } from './BoardItemActions';
import { BoardItemChips } from './BoardItemChips';

const MAX_LARGE_TITLE_LENGTH = 40;
const LONG_DATE_PATTERN = 'EEEE, d MMMM yyyy, HH:mm';

export function BoardItemScreen({ route }: ScreenProps<'BoardItem'>) {
  const { t } = useTranslation();
  const { isCommander } = useActiveMembership();
  const { formatPattern, formatDateTime } = useDateFormat();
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
                variant={item.title.length > MAX_LARGE_TITLE_LENGTH ? 'section' : 'title'}
                role="heading"
              >
                {item.title}
              </AppText>
              <AppText variant="meta" color="textSecondary">
                {item.authorName} · {formatDateTime(item.createdAt)}
              </AppText>
            </Stack>
            {item.body ? <AppText selectable>{item.body}</AppText> : null}
            {(item.eventAt ?? item.deadline) ? (
              <RowGroup>
                {item.eventAt ? (
                  <Row
                    icon={faCalendarDay}
                    title={t('board.eventAt')}
                    subtitle={formatPattern(item.eventAt, LONG_DATE_PATTERN)}
                  />
                ) : null}
                {item.deadline ? (
                  <Row
                    icon={faClock}
                    title={t('board.deadline')}
                    subtitle={formatPattern(item.deadline, LONG_DATE_PATTERN)}
                  />
                ) : null}
              </RowGroup>
            ) : null}
            <AnswerButtons item={item} />
            <AnswerGroups members={item.members} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
