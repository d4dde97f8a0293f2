import { StyleSheet, View } from 'react-native';

import { Notice, Touchable } from '@/components/ui';
import { radii, shadows, spacing } from '@/constants/theme';
import type { Guidance } from '@/hooks/guidance/useGuidance';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { MAX_FONT_SCALE } from './guidanceTheme';
import { useGuidanceNotices } from './useGuidanceNotices';

export function GuidanceNotices({ guidance }: { guidance: Guidance }) {
  // More would cover the road ahead.
  const maxCount = useIsLargeText() ? 1 : 2;
  const notices = useGuidanceNotices(guidance).slice(0, maxCount);
  if (notices.length === 0) return null;

  return (
    <View style={styles.list}>
      {notices.map(({ onPress, ...props }) => {
        const label = [props.title, props.message].filter(Boolean).join('. ');
        const notice = <Notice {...props} maxFontScale={MAX_FONT_SCALE} />;
        // The whole notice is the touch target, so that it can be pressed with a glove.
        return onPress ? (
          <Touchable key={label} label={label} onPress={onPress} style={styles.frame}>
            {notice}
          </Touchable>
        ) : (
          <View key={label} style={styles.frame}>
            {notice}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  frame: { borderRadius: radii.card, boxShadow: shadows.floating },
});
