import { View } from 'react-native';

import { createStyles, DISABLED_OPACITY, radii, shadows, sizes, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconDefinition } from './Icon';
import { Touchable } from './Touchable';

interface ToggleChipProps {
  label: string;
  selected: boolean;
  onPress: () => void;
  icon?: IconDefinition;
  /** Adds the shadow of a control over a map. */
  floating?: boolean;
  role?: 'checkbox' | 'radio';
  disabled?: boolean;
}

export function ToggleChip({
  label,
  selected,
  onPress,
  icon,
  floating,
  role = 'checkbox',
  disabled,
}: ToggleChipProps) {
  const styles = useStyles();
  const color = selected ? 'onAccent' : 'text';

  return (
    <Touchable
      role={role}
      label={label}
      aria-checked={selected}
      disabled={disabled}
      onPress={() => void onPress()}
      style={[styles.target, disabled && styles.disabled]}
    >
      <View style={[styles.chip, floating && styles.floating, selected && styles.selected]}>
        {icon && <Icon icon={icon} color={color} size={15} />}
        <AppText variant="meta" weight="semibold" color={color} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    paddingVertical: spacing.xs,
    borderRadius: radii.sheet,
  },
  chip: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  floating: { backgroundColor: colors.glass, boxShadow: shadows.floating },
  selected: { backgroundColor: colors.accent },
  disabled: { opacity: DISABLED_OPACITY },
  label: { flexShrink: 1 },
}));
