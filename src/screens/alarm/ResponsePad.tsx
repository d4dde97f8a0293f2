import { useTranslation } from 'react-i18next';
import { useWindowDimensions, type StyleProp, type ViewStyle } from 'react-native';

import { AppText, Stack, Touchable } from '@/components/ui';
import { createStyles, MAX_FIXED_FONT_SCALE, radii, sizes, spacing } from '@/constants/theme';
import type { ResponseChoice } from '@/models/alarm';

const TIMED_CHOICES = ['5', '10', '15'] as const;
const COMPACT_WINDOW_HEIGHT = 720;

interface ResponsePadProps {
  selectedChoice: ResponseChoice | null;
  onChoose(choice: ResponseChoice): void;
}

export function ResponsePad({ selectedChoice, onChoose }: ResponsePadProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;

  const getButtonProps = (choice: ResponseChoice, style: StyleProp<ViewStyle>) => ({
    label: t(`alarm.choice.${choice}`),
    'aria-selected': choice === selectedChoice,
    onPress: () => onChoose(choice),
    style: [styles.button, style, choice === selectedChoice && styles.selected],
  });

  return (
    <Stack gap="sm">
      <Stack direction="row" gap="sm" align="stretch">
        {TIMED_CHOICES.map((choice) => (
          <Touchable
            key={choice}
            {...getButtonProps(choice, [styles.timed, !isCompact && styles.tall])}
          >
            <AppText variant="title" color="onFill">{`≤${choice}`}</AppText>
            <AppText variant="label" color="onFill" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
              {t('alarm.minuteUnit')}
            </AppText>
          </Touchable>
        ))}
      </Stack>
      <Stack direction="row" gap="sm" align="stretch">
        <Touchable {...getButtonProps('later', styles.later)}>
          <AppText
            variant="rowTitle"
            weight="bold"
            align="center"
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          >
            {t('alarm.choice.later')}
          </AppText>
        </Touchable>
        <Touchable {...getButtonProps('no', styles.notComing)}>
          <AppText
            variant="rowTitle"
            weight="bold"
            align="center"
            color="danger"
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          >
            {t('alarm.choice.no')}
          </AppText>
        </Touchable>
      </Stack>
    </Stack>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    flex: 1,
    minHeight: sizes.largeTouchTarget + spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.chip,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  timed: { minHeight: 88, backgroundColor: colors.go },
  tall: { minHeight: 128 },
  later: { backgroundColor: colors.divider },
  notComing: { borderColor: colors.danger },
  selected: { borderWidth: 4, borderColor: colors.text },
}));
