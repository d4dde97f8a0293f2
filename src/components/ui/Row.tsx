import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, DISABLED_OPACITY, radii, sizes, spacing } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsStackedLayout } from '@/hooks/useIsStackedLayout';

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
  /** Highlights the row whose detail is shown beside the list. */
  selected?: boolean;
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
  selected,
  destructive,
  chevron = Boolean(onPress) && checked === undefined && !destructive,
  disabled,
  emphasized,
  label = [title, subtitle, value].filter(Boolean).join(', '),
  children,
}: RowProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const isStacked = useIsStackedLayout();
  const valueText = value ? (
    <AppText variant="meta" color="textSecondary" style={!isLargeText && styles.value}>
      {value}
    </AppText>
  ) : null;
  const content = (
    <>
      {!isStacked && leading}
      {icon && !isLargeText && (
        <Icon icon={icon} size={20} color={destructive ? 'danger' : 'accent'} />
      )}
      <View style={styles.text}>
        {isStacked && leading ? (
          <View style={styles.accessories}>
            {leading}
            {trailing}
          </View>
        ) : null}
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
        {isStacked && !leading && trailing ? (
          <View style={styles.accessories}>{trailing}</View>
        ) : null}
      </View>
      {!isLargeText && valueText}
      {!isStacked && trailing}
      {checked && <Icon icon={faCheck} color="accent" />}
      {chevron && !isStacked && <Icon icon={faChevronRight} size={14} color="textSecondary" />}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={checked === undefined ? 'button' : checkRole}
      aria-checked={checked}
      aria-current={selected}
      label={label}
      disabled={disabled}
      onPress={() => void onPress()}
      style={[styles.row, disabled && styles.disabled]}
    >
      {selected && <View style={styles.highlight} />}
      {content}
    </Touchable>
  );
}

const useStyles = createStyles(({ tones }) => ({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  text: { flex: 1 },
  accessories: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  value: { maxWidth: '50%', textAlign: 'right' },
  disabled: { opacity: DISABLED_OPACITY },
  highlight: {
    position: 'absolute',
    zIndex: -1,
    top: spacing.xs,
    bottom: spacing.xs,
    left: -spacing.md,
    right: -spacing.md,
    borderRadius: radii.tile,
    backgroundColor: tones.accent.background,
  },
}));
