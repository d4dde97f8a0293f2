import { StyleSheet, View } from 'react-native';

import { radii, spacing, useTheme, type Tone } from '@/constants/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconDefinition } from './Icon';
import type { LabeledAction } from './Notice';

interface EmptyStateProps {
  icon: IconDefinition;
  title: string;
  message?: string;
  action?: LabeledAction;
  tone?: Tone;
}

export function EmptyState({ icon, title, message, action, tone = 'accent' }: EmptyStateProps) {
  const { text, background } = useTheme().tones[tone];

  return (
    <View style={styles.container}>
      <View style={[styles.iconCircle, { backgroundColor: background }]}>
        <Icon icon={icon} size={36} tint={text} />
      </View>
      <AppText variant="section" align="center" role="heading" aria-level={2} style={styles.text}>
        {title}
      </AppText>
      {message ? (
        <AppText color="textSecondary" align="center" style={styles.text}>
          {message}
        </AppText>
      ) : null}
      {action && (
        <View style={styles.action}>
          <Button label={action.label} onPress={action.onPress} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xxl,
  },
  iconCircle: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.full,
  },
  text: { maxWidth: 360, width: '100%' },
  action: { minWidth: 200, maxWidth: '100%', marginTop: spacing.md },
});
