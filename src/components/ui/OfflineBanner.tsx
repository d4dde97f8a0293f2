import { faPlugCircleXmark } from '@fortawesome/free-solid-svg-icons/faPlugCircleXmark';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, MAX_FIXED_FONT_SCALE, radii, spacing, useTheme } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';

import { AppText } from './AppText';
import { Icon } from './Icon';

export function OfflineBanner({ message }: { message?: string }) {
  const styles = useStyles();
  const { tones } = useTheme();
  const { t } = useTranslation();
  if (useIsOnline()) return null;

  return (
    <View role="status" aria-live="polite" style={styles.banner}>
      <Icon icon={faPlugCircleXmark} size={16} tint={tones.neutral.text} />
      <AppText variant="meta" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE} tint={tones.neutral.text} style={styles.message}>
        {message ?? t('ui.offline.banner')}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ tones }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.page,
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.chip,
    backgroundColor: tones.neutral.background,
  },
  message: { flexShrink: 1 },
}));
