import { useTranslation } from 'react-i18next';

import { AppText, Button, Stack } from '@/components/ui';
import { useAnswerBoardItem } from '@/hooks/useBoard';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { ApiSchema } from '@/models/api';
import { useDeviceServices } from '@/services/device/DeviceServicesContext';

import { ANSWERS } from './boardAnswers';

export function AnswerButtons({ item }: { item: ApiSchema<'BoardItem'> }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { haptics } = useDeviceServices();
  const { mutate, isPending, variables } = useAnswerBoardItem();
  const isSavingThisItem = isPending && variables.itemId === item.id;
  const selectedAnswer = isSavingThisItem ? variables.answer : item.ownAnswer;
  const labelKey = item.eventAt ? 'board.answers' : 'board.pollAnswers';

  return (
    <>
      <Stack
        direction="row"
        gap="sm"
        align="stretch"
        role="radiogroup"
        aria-label={t('board.yourAnswer')}
      >
        {ANSWERS.map((answer) => (
          <Button
            key={answer}
            fill
            disabled={!isOnline}
            label={t(`${labelKey}.${answer}`)}
            selected={answer === selectedAnswer}
            variant={answer === selectedAnswer ? 'primary' : 'tonal'}
            onPress={() => {
              haptics.playSelection();
              mutate({ itemId: item.id, answer });
            }}
          />
        ))}
      </Stack>
      {item.mandatory && item.isOwnAnswerLate && (
        <AppText variant="meta" color="warning">
          {t('board.ownAnswerLate')}
        </AppText>
      )}
    </>
  );
}
