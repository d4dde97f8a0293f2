import { View } from 'react-native';

import { createStyles, radii, useTheme, type Tone } from '@/constants/theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  value: number;
  label: string;
  tone?: Tone;
}

export function ProgressBar({ value, label, tone = 'accent' }: ProgressBarProps) {
  const styles = useStyles();
  const { tones } = useTheme();
  const percent = Math.round(Math.min(Math.max(value, 0), 1) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: tones[tone].text }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { height: 8, borderRadius: radii.full, backgroundColor: colors.divider },
  fill: { height: '100%', borderRadius: radii.full },
}));
