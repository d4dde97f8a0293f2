import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { AppText } from './AppText';
import { Icon, type IconDefinition } from './Icon';
import { Touchable } from './Touchable';

export interface RowProps {
  title: string;
  subtitle?: string | null;
  icon?: IconDefinition;
  /** Replaces the icon, for example with an `Avatar`. */
  leading?: ReactNode;
  value?: string | null;
  trailing?: ReactNode;
  onPress?: () => void;
  /** Makes the row an option with this state. */
  checked?: boolean;
  /** The role of an option row. */
  checkRole?: 'radio' | 'checkbox';
  chevron?: boolean;
  destructive?: boolean;
  disabled?: boolean;
  /** The larger title of a list row. */
  emphasized?: boolean;
  /** The accessible name; defaults to the title, subtitle and value. */
  label?: string;
  /** Shown under the subtitle. */
  children?: ReactNode;
}

export function Row({
  title,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  onPress,
  checked,
  checkRole = 'radio',
  destructive,
  chevron = Boolean(onPress) && checked === undefined && !destructive,
  disabled,
  emphasized,
  label = [title, subtitle, value].filter(Boolean).join(', '),
  children,
}: RowProps) {
  const isLargeText = useIsLargeText();
  const valueText = value ? (
    <AppText variant="meta" color="textSecondary" style={!isLargeText && styles.value}>
      {value}
    </AppText>
  ) : null;
  const content = (
    <>
      {leading}
      {icon && !isLargeText && <Icon icon={icon} size={20} color={destructive ? 'danger' : 'accent'} />}
      <View style={styles.text}>
        <AppText
          variant={emphasized ? 'rowTitle' : 'body'}
          weight={emphasized ? 'semibold' : 'medium'}
          color={destructive ? 'danger' : 'text'}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="meta" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
        {isLargeText && valueText}
        {children}
      </View>
      {!isLargeText && valueText}
      {trailing}
      {checked && <Icon icon={faCheck} color="accent" />}
      {chevron && <Icon icon={faChevronRight} size={14} color="textSecondary" />}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={checked === undefined ? 'button' : checkRole}
      aria-checked={checked}
      label={label}
      disabled={disabled}
      onPress={() => void onPress()}
      style={[styles.row, disabled && styles.disabled]}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  text: { flex: 1 },
  value: { maxWidth: '50%', textAlign: 'right' },
  disabled: { opacity: 0.45 },
});
