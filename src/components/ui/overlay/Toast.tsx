import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, KeyboardAvoidingView, StyleSheet } from 'react-native';
import Animated, { FadeInDown, FadeOut, ReduceMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, shadows, sizes, spacing, useTheme } from '@/constants/theme';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { NOTICE_APPEARANCES } from '../Notice';
import { hideToast, useOverlayStore, type ToastOptions } from './overlayStore';

const DURATION_MS = 3500;
const ERROR_DURATION_MS = 7000;
const MIN_CLEARANCE = sizes.tabBar + spacing.sm;
const ENTERING_ANIMATION = FadeInDown.duration(200).reduceMotion(ReduceMotion.System);
const EXITING_ANIMATION = FadeOut.duration(150).reduceMotion(ReduceMotion.System);

/** Mounted before any toast: `KeyboardAvoidingView` ignores a keyboard that is already open. */
export function ToastLayer({ toast }: { toast: ToastOptions | null }) {
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.layer}>
      {toast && <Toast toast={toast} />}
    </KeyboardAvoidingView>
  );
}

function Toast({ toast }: { toast: ToastOptions }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const clearance = useOverlayStore(({ toastClearance }) =>
    Math.max(toastClearance, MIN_CLEARANCE),
  );
  const appearance = NOTICE_APPEARANCES[toast.tone ?? 'info'];
  const { text, background } = useTheme().tones[appearance.tone];

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, toast.tone === 'danger' ? ERROR_DURATION_MS : DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <Animated.View
      role="alert"
      entering={ENTERING_ANIMATION}
      exiting={EXITING_ANIMATION}
      style={[
        styles.toast,
        {
          marginBottom: insets.bottom + clearance + spacing.sm,
          borderColor: text,
          backgroundColor: background,
        },
      ]}
    >
      <Icon icon={appearance.icon} size={20} tint={text} />
      <AppText variant="meta" style={styles.message}>
        {toast.message}
      </AppText>
      <IconButton icon={faXmark} label={t('ui.dismiss')} color="text" onPress={hideToast} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: sizes.sheetMaxWidth,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    borderWidth: 1,
    borderRadius: radii.card,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, paddingLeft: spacing.md, paddingVertical: spacing.md },
});
