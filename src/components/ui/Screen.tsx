import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useReducer, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, sizes, spacing } from '@/constants/theme';

import { DataUpdateTimesContext } from './dataUpdateTimes';
import { KeyboardAwareScrollView } from './KeyboardAwareScrollView';
import { OfflineBanner } from './OfflineBanner';
import { OfflineMessageContext } from './offlineMessages';
import { ScreenFooter } from './ScreenFooter';
import { useRefreshControl } from './useRefreshControl';

interface ScreenProps {
  header?: ReactNode;
  /** Full-width content above the padded content, such as a map or photos. */
  banner?: ReactNode;
  /** Stays above the keyboard and the home indicator while the content scrolls. */
  footer?: ReactNode;
  /** Pass `false` when the content scrolls by itself, as a list does. */
  scroll?: boolean;
  /** Limits the content to the width of a short form on a large screen. */
  narrow?: boolean;
  offlineBanner?: boolean;
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

export function Screen({
  header,
  banner,
  footer,
  scroll = true,
  narrow,
  offlineBanner = true,
  onRefresh,
  children,
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const [offlineMessageCount, changeOfflineMessageCount] = useReducer(
    (count: number, difference: number) => count + difference,
    0,
  );
  const [updateTimes, setUpdateTimes] = useState<number[]>([]);
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
  };
  const contentStyle = [styles.column, styles.content, narrow && styles.narrow];
  const bannerView = banner ? <View style={[styles.column, styles.banner]}>{banner}</View> : null;

  return (
    <View style={[styles.screen, safeArea]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.column}>
          {header}
          {offlineBanner && offlineMessageCount === 0 && (
            <OfflineBanner updateTimes={updateTimes} />
          )}
        </View>
        <OfflineMessageContext value={changeOfflineMessageCount}>
          <DataUpdateTimesContext value={setUpdateTimes}>
            {scroll ? (
              <KeyboardAwareScrollView
                refreshControl={refreshControl}
                contentContainerStyle={styles.grow}
              >
                {bannerView}
                <View style={[contentStyle, styles.grow, styles.scrollEnd]}>{children}</View>
              </KeyboardAwareScrollView>
            ) : (
              <>
                {bannerView}
                <View style={[contentStyle, styles.fill]}>{children}</View>
              </>
            )}
          </DataUpdateTimesContext>
          {footer ? <ScreenFooter hasTabBar={hasTabBar}>{footer}</ScreenFooter> : null}
        </OfflineMessageContext>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  column: { width: '100%', maxWidth: sizes.contentMaxWidth, alignSelf: 'center' },
  narrow: { maxWidth: sizes.sheetMaxWidth },
  banner: { marginBottom: spacing.md },
  content: { gap: spacing.lg, paddingHorizontal: spacing.page, paddingTop: spacing.sm },
  scrollEnd: { paddingBottom: spacing.page },
}));
