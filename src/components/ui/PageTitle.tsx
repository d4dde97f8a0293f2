import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants/theme';
import { useIsStackedLayout } from '@/hooks/useIsStackedLayout';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** Longer titles use the section size, so that a brigade's full name fits on three lines. */
const MAX_LARGE_TITLE_LENGTH = 22;

interface PageTitleProps {
  title: string;
  actions?: ReactNode;
  /** Makes the title a drop-down button. */
  onPress?: () => void;
  /** The accessible name of that button. */
  pressLabel?: string;
}

export function PageTitle({ title, actions, onPress, pressLabel = title }: PageTitleProps) {
  const isStacked = useIsStackedLayout();
  const heading = (
    <AppText
      variant={isStacked || title.length > MAX_LARGE_TITLE_LENGTH ? 'section' : 'title'}
      role="heading"
      numberOfLines={3}
      style={styles.text}
    >
      {title}
    </AppText>
  );

  return (
    <View style={styles.header}>
      {onPress ? (
        <Touchable label={pressLabel} onPress={() => void onPress()} style={styles.title}>
          {heading}
          <Icon icon={faChevronDown} color="accent" />
        </Touchable>
      ) : (
        <View style={styles.title}>{heading}</View>
      )}
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.page,
    paddingRight: spacing.sm,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  title: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingRight: spacing.md,
  },
  text: { flexShrink: 1 },
});
