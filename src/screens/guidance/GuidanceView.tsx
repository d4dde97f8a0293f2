import { faLocationCrosshairs } from '@fortawesome/free-solid-svg-icons/faLocationCrosshairs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { FloatingButton } from '@/components/ui';
import { createStyles, radii, shadows, spacing } from '@/constants/theme';
import type { Guidance } from '@/hooks/guidance/useGuidance';

import { ArrivalPanel } from './ArrivalPanel';
import { DrivingBar } from './DrivingBar';
import { GuidanceBanner } from './GuidanceBanner';
import { GuidanceMap } from './GuidanceMap';
import { GuidanceNotices } from './GuidanceNotices';
import { OverviewPanel } from './OverviewPanel';

const SIDE_COLUMN_WIDTH = 330;
const ATTRIBUTION_HEIGHT = 16;

function GuidancePanel({ guidance, onStart }: { guidance: Guidance; onStart: () => void }) {
  const { alarm, activeRoute, progress } = guidance;
  if (!activeRoute) return <OverviewPanel guidance={guidance} onStart={onStart} />;
  if (progress.status === 'arrived') return <ArrivalPanel alarm={alarm} />;
  return <DrivingBar guidance={guidance} route={activeRoute} />;
}

/** The banner and the panel span the width in portrait, and form a left column in landscape. */
export function GuidanceView({ guidance }: { guidance: Guidance }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const [headerHeight, setHeaderHeight] = useState(0);
  const [panelHeight, setPanelHeight] = useState(0);
  const [isFollowing, setIsFollowing] = useState(true);

  const isLandscape = width > height;
  const columnWidth = isLandscape ? insets.left + SIDE_COLUMN_WIDTH + 2 * spacing.md : width;
  const mapPadding = isLandscape
    ? { top: insets.top, right: insets.right, bottom: insets.bottom, left: columnWidth }
    : { top: headerHeight, right: 0, bottom: panelHeight, left: 0 };
  const headerInsets = { paddingTop: insets.top + spacing.md, marginLeft: insets.left };
  const panelInsets = isLandscape
    ? { marginLeft: insets.left + spacing.md, marginBottom: Math.max(insets.bottom, spacing.md) }
    : { paddingBottom: insets.bottom };
  const notices = <GuidanceNotices guidance={guidance} />;

  function handleStart() {
    setIsFollowing(true);
    guidance.start();
  }

  return (
    <View style={styles.screen}>
      <ErrorBoundary fallback={null}>
        {/* The key makes the map measure itself again, which it otherwise does only once. */}
        <GuidanceMap
          key={String(isLandscape)}
          guidance={guidance}
          padding={mapPadding}
          isFollowing={isFollowing}
          onUserGesture={() => setIsFollowing(false)}
        />
      </ErrorBoundary>
      <View style={[styles.mapArea, mapPadding]}>
        <View style={styles.passThrough}>{isLandscape && notices}</View>
        {!isFollowing && (
          <View style={styles.recenter}>
            <FloatingButton
              icon={faLocationCrosshairs}
              label={t('guidance.recenter')}
              size="large"
              onPress={() => setIsFollowing(true)}
            />
          </View>
        )}
      </View>
      <View style={[styles.column, { width: columnWidth }]}>
        <View
          style={[styles.header, headerInsets]}
          onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
        >
          <GuidanceBanner guidance={guidance} />
          {!isLandscape && notices}
        </View>
        <ScrollView
          bounces={false}
          style={[styles.panel, isLandscape && styles.floatingPanel, panelInsets]}
          contentContainerStyle={styles.panelContent}
          onLayout={({ nativeEvent }) => setPanelHeight(nativeEvent.layout.height)}
        >
          <GuidancePanel guidance={guidance} onStart={handleStart} />
        </ScrollView>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  passThrough: { pointerEvents: 'box-none' },
  mapArea: {
    position: 'absolute',
    justifyContent: 'space-between',
    padding: spacing.md,
    pointerEvents: 'box-none',
  },
  recenter: { alignSelf: 'flex-end', marginBottom: ATTRIBUTION_HEIGHT },
  column: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    justifyContent: 'space-between',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  header: { gap: spacing.sm, paddingHorizontal: spacing.md, pointerEvents: 'box-none' },
  panel: {
    flexGrow: 0,
    borderTopWidth: 1,
    borderColor: colors.divider,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
    boxShadow: shadows.floating,
  },
  floatingPanel: { marginRight: spacing.md, borderWidth: 1, borderRadius: radii.sheet },
  panelContent: { gap: spacing.md, padding: spacing.md },
}));
