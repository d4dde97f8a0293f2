import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import ActionSheet, { ScrollView, type ActionSheetRef } from 'react-native-actions-sheet';

import { createStyles, radii, sizes, spacing, useTheme } from '@/constants/theme';

import { AppText } from '../AppText';
import { subscribeToDismissal } from './overlayStore';
import type { SheetFrameProps } from './sheetProps';

/** Leaves a strip of the backdrop above a long sheet, so that a tap can always close it. */
const MAX_HEIGHT_RATIO = 0.85;

export function BottomSheet({ visible, onClose, title, children, overlay }: SheetFrameProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation();
  const { height: windowHeight } = useWindowDimensions();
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
      <ScrollView
        style={{ maxHeight: windowHeight * MAX_HEIGHT_RATIO }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {title ? (
          <AppText variant="section" role="heading" aria-level={2}>
            {title}
          </AppText>
        ) : null}
        {children}
      </ScrollView>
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
