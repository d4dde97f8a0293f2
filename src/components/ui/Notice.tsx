import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, useTheme } from '@/constants/theme';
import { useIsStackedLayout } from '@/hooks/useIsStackedLayout';

import { AppText } from './AppText';
import { Icon, type IconDefinition } from './Icon';
import { Touchable } from './Touchable';

/** A message up to this length keeps its action beside it on a small phone. */
const MAX_SHORT_MESSAGE_LENGTH = 36;

export const NOTICE_APPEARANCES = {
  info: { tone: 'accent', icon: faCircleInfo },
  success: { tone: 'success', icon: faCircleCheck },
  warning: { tone: 'warning', icon: faTriangleExclamation },
  danger: { tone: 'danger', icon: faCircleExclamation },
} as const;

export type NoticeTone = keyof typeof NOTICE_APPEARANCES;

export interface LabeledAction {
  label: string;
  onPress: () => void;
}

interface NoticeProps {
  tone?: NoticeTone;
  title?: string;
  message?: string;
  icon?: IconDefinition;
  action?: LabeledAction;
  /** Limits the text size where the notice cannot scroll. */
  maxFontScale?: number;
  children?: ReactNode;
}

export function Notice({
  tone = 'info',
  title,
  message,
  icon,
  action,
  maxFontScale,
  children,
}: NoticeProps) {
  const appearance = NOTICE_APPEARANCES[tone];
  const { text, background } = useTheme().tones[appearance.tone];
  const isStacked = useIsStackedLayout();
  const isShort = !title && (message?.length ?? 0) <= MAX_SHORT_MESSAGE_LENGTH;
  const textProps = { tint: text, ...(maxFontScale && { maxFontSizeMultiplier: maxFontScale }) };

  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: background }]}
    >
      <View style={[styles.content, isShort && styles.shortContent]}>
        {!isStacked && <Icon icon={icon ?? appearance.icon} size={22} tint={text} />}
        <View style={styles.text}>
          {title ? (
            <AppText variant="label" {...textProps}>
              {title}
            </AppText>
          ) : null}
          {message ? (
            <AppText variant="meta" {...textProps}>
              {message}
            </AppText>
          ) : null}
          {children}
        </View>
      </View>
      {action && (
        <Touchable label={action.label} onPress={() => void action.onPress()} style={styles.action}>
          <AppText variant="meta" weight="bold" tint={text}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The action wraps below the text when both do not fit on one line.
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    paddingHorizontal: 14,
    borderRadius: radii.card,
  },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 200,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  shortContent: { flexBasis: 160 },
  text: { flex: 1 },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
