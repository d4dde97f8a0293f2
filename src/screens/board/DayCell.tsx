import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Touchable } from '@/components/ui';
import { createStyles, radii, sizes, spacing } from '@/constants/theme';
import { useDateFormat } from '@/hooks/useDateFormat';

const DOT_SIZE = 5;

interface DayCellProps {
  day: string;
  isToday: boolean;
  isSelected: boolean;
  entryCount: number;
  onPress(): void;
}

export function DayCell({ day, isToday, isSelected, entryCount, onPress }: DayCellProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatPattern } = useDateFormat();
  const date = formatPattern(day, 'EEEE, d MMMM');
  const unselectedColor = isToday ? 'accent' : 'text';

  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      label={entryCount > 0 ? t('board.calendar.markedDay', { date, count: entryCount }) : date}
      onPress={onPress}
      style={[styles.cell, isToday && styles.today, isSelected && styles.selected]}
    >
      <AppText
        tabular
        weight={isToday || entryCount > 0 ? 'bold' : 'medium'}
        color={isSelected ? 'onAccent' : unselectedColor}
        maxFontSizeMultiplier={1.5}
      >
        {formatPattern(day, 'd')}
      </AppText>
      {entryCount > 0 && <View style={[styles.dot, isSelected && styles.selectedDot]} />}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  cell: {
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
  },
  today: { backgroundColor: colors.accentTint },
  selected: { backgroundColor: colors.accent },
  dot: {
    position: 'absolute',
    bottom: spacing.sm,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
  selectedDot: { backgroundColor: colors.onAccent },
}));
