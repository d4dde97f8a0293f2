import { createStyles, DISABLED_OPACITY, radii, sizes, type ColorName } from '@/constants/theme';

import { Icon, type IconDefinition } from './Icon';
import { Touchable } from './Touchable';

export interface IconButtonProps {
  icon: IconDefinition;
  label: string;
  onPress: () => void;
  color?: ColorName;
  variant?: 'plain' | 'filled';
  size?: 'regular' | 'large';
  disabled?: boolean;
  /** Makes the button a toggle with this state. */
  selected?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'accent',
  variant = 'plain',
  size = 'regular',
  disabled,
  selected,
}: IconButtonProps) {
  const styles = useStyles();

  return (
    <Touchable
      role={selected === undefined ? 'button' : 'switch'}
      aria-checked={selected}
      label={label}
      onPress={() => void onPress()}
      disabled={disabled}
      style={[
        styles.button,
        styles[size],
        variant === 'filled' && styles.filled,
        disabled && styles.disabled,
      ]}
    >
      <Icon icon={icon} color={color} size={size === 'large' ? 28 : 22} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
  regular: { width: sizes.touchTarget, height: sizes.touchTarget },
  large: { width: sizes.largeTouchTarget, height: sizes.largeTouchTarget },
  filled: { backgroundColor: colors.surface },
  disabled: { opacity: DISABLED_OPACITY },
}));
