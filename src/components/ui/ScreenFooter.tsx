import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { createStyles, sizes, spacing } from '@/constants/theme';

import { setToastClearance } from './overlay/overlayStore';

/** Keeps toasts above itself, because an error toast would cover the button that retries. */
export function ScreenFooter({ hasTabBar, children }: PropsWithChildren<{ hasTabBar: boolean }>) {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (!isFocused) return;
    setToastClearance(height + (hasTabBar ? sizes.tabBar : 0));
    return () => setToastClearance(0);
  }, [isFocused, height, hasTabBar]);

  return (
    <View style={styles.bar} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.divider },
  content: {
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    alignSelf: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.md,
  },
}));
