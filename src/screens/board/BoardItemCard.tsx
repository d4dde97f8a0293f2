import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Card, Touchable } from '@/components/ui';
import { MAX_FONT_SCALES, spacing } from '@/constants/theme';
import { useDateFormat } from '@/hooks/useDateFormat';
import type { ApiSchema } from '@/models/api';
import { useIsDetailRoute } from '@/navigation/detailRoute';
import { useAppNavigation } from '@/navigation/types';

import { AnswerButtons } from './AnswerButtons';
import { hasEventOrDeadline } from './boardAnswers';
import { BoardItemChips } from './BoardItemChips';

export function BoardItemCard({ item }: { item: ApiSchema<'BoardItem'> }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isDetailRoute = useIsDetailRoute();
  const { formatPattern, formatDate } = useDateFormat();
  const subtitle = item.eventAt
    ? formatPattern(item.eventAt, 'EEE, d MMM, HH:mm')
    : `${formatDate(item.createdAt)} · ${item.authorName}`;

  return (
    <Card selected={isDetailRoute('BoardItem', { itemId: item.id })} style={styles.card}>
      <Touchable
        label={`${item.title}, ${subtitle}`}
        onPress={() => navigation.navigate('BoardItem', { itemId: item.id })}
        style={styles.summary}
      >
        <BoardItemChips item={item} />
        <AppText variant="rowTitle" weight="bold" maxFontSizeMultiplier={MAX_FONT_SCALES.section}>
          {item.title}
        </AppText>
        <AppText variant="meta" color="textSecondary">
          {subtitle}
        </AppText>
        {item.body ? <AppText numberOfLines={3}>{item.body}</AppText> : null}
      </Touchable>
      {hasEventOrDeadline(item) && (
        <>
          <AnswerButtons item={item} />
          <AppText variant="meta" color="textSecondary">
            {t('board.answered', { answered: item.answeredCount, total: item.memberCount })}
          </AppText>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, marginBottom: spacing.md },
  summary: { gap: spacing.xs },
});
