import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Button } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useAnswerBoardItem } from '@/hooks/useBoard';
import type { ApiSchema } from '@/models/api';
import { useDeviceServices } from '@/services/device/DeviceServicesContext';

export const ANSWERS = ['yes', 'maybe', 'no'] as const;

export function AnswerButtons({ item }: { item: ApiSchema<'BoardItem'> }) {
  const { t } = useTranslation();
  const { haptics } = useDeviceServices();
  const { mutate, isPending, variables } = useAnswerBoardItem();
  const isSavingThisItem = isPending && variables.itemId === item.id;
  const selectedAnswer = isSavingThisItem ? variables.answer : item.ownAnswer;

  return (
    <>
      <View role="radiogroup" aria-label={t('board.yourAnswer')} style={styles.buttons}>
        {ANSWERS.map((answer) => (
          <Button
            key={answer}
            fill
            label={t(`board.answers.${answer}`)}
            selected={answer === selectedAnswer}
            variant={answer === selectedAnswer ? 'primary' : 'tonal'}
            icon={answer === selectedAnswer ? faCheck : undefined}
            onPress={() => {
              haptics.playSelection();
              mutate({ itemId: item.id, answer });
            }}
          />
        ))}
      </View>
      {item.mandatory && item.isOwnAnswerLate && (
        <AppText variant="meta" color="warning">
          {t('board.ownAnswerLate')}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
});
