import { View } from 'react-native';

import { createStyles, DISABLED_OPACITY, radii, spacing } from '@/constants/theme';

import { Row, type RowProps } from './Row';
import { Touchable } from './Touchable';

interface SwitchRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'icon' | 'disabled'> {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

/** The whole row is the switch, because the platform's own control is under 48 points high. */
export function SwitchRow({ value, onValueChange, disabled, ...rowProps }: SwitchRowProps) {
  const styles = useStyles();

  return (
    <Touchable
      role="switch"
      label={rowProps.title}
      accessibilityHint={rowProps.subtitle ?? undefined}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
      style={disabled && styles.disabled}
    >
      <Row
        {...rowProps}
        trailing={
          <View style={[styles.track, value && styles.trackOn]}>
            <View style={[styles.thumb, value && styles.thumbOn]} />
          </View>
        }
      />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    width: 48,
    padding: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 20, height: 20, borderRadius: radii.full, backgroundColor: colors.onFill },
  thumbOn: { backgroundColor: colors.onAccent },
  disabled: { opacity: DISABLED_OPACITY },
}));
