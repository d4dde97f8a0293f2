import { useCallback, useEffect, useRef, type ComponentRef, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, type ScrollView } from 'react-native';
import ActionSheet, { useScrollHandlers, type ActionSheetRef } from 'react-native-actions-sheet';
import { LegacyScrollView } from 'react-native-gesture-handler';

import { createStyles, radii, sizes, spacing, useTheme } from '@/constants/theme';

import { AppText } from '../AppText';
import { subscribeToDismissal } from './overlayStore';
import type { SheetFrameProps } from './sheetProps';

/** Leaves a strip of the backdrop above a long sheet, so that a tap can always close it. */
const MAX_HEIGHT_RATIO = 0.85;

/**
 * The sheet library's own `ScrollView` passes `simultaneousHandlers`, which Gesture Handler 3 reads
 * only on its legacy components. Without it the sheet's drag gesture cancels every scroll.
 */
function SheetScrollView({ children }: PropsWithChildren) {
  const styles = useStyles();
  const { height: windowHeight } = useWindowDimensions();
  const scrollHandlers = useScrollHandlers<ComponentRef<typeof ScrollView>>();
  return (
    <LegacyScrollView
      {...scrollHandlers}
      bounces={false}
      keyboardShouldPersistTaps="handled"
      style={{ maxHeight: windowHeight * MAX_HEIGHT_RATIO }}
      contentContainerStyle={styles.content}
    >
      {children}
    </LegacyScrollView>
  );
}

export function BottomSheet({ visible, onClose, title, children, overlay }: SheetFrameProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation();
  const sheetRef = useRef<ActionSheetRef>(null);

  const hideSheet = useCallback(() => {
    if (sheetRef.current?.isOpen()) sheetRef.current.hide();
  }, []);

  useEffect(() => {
    if (visible) sheetRef.current?.show();
    else hideSheet();
  }, [visible, hideSheet]);
  useEffect(() => subscribeToDismissal(hideSheet), [hideSheet]);

  return (
    <ActionSheet
      ref={sheetRef}
      gestureEnabled
      overdrawEnabled={false}
      drawUnderStatusBar={false}
      onClose={onClose}
      overlayColor={colors.scrim}
      defaultOverlayOpacity={0.5}
      backdropProps={{ role: 'button', 'aria-label': t('ui.close') }}
      containerStyle={styles.sheet}
      indicatorStyle={styles.indicator}
      ExtraOverlayComponent={overlay}
    >
      <SheetScrollView>
        {title ? (
          <AppText variant="section" role="heading" aria-level={2}>
            {title}
          </AppText>
        ) : null}
        {children}
      </SheetScrollView>
    </ActionSheet>
  );
}

const useStyles = createStyles(({ colors }) => ({
  sheet: {
    maxWidth: sizes.sheetMaxWidth,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
  indicator: { width: 40, height: 4, marginTop: spacing.sm, backgroundColor: colors.border },
  content: { gap: spacing.lg, padding: spacing.page, paddingTop: spacing.md },
}));
