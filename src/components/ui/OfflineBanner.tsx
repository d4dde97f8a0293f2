import { faPlugCircleXmark } from '@fortawesome/free-solid-svg-icons/faPlugCircleXmark';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, MAX_FIXED_FONT_SCALE, radii, spacing, useTheme } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { UpdateTime } from './UpdateTime';

/** Shows the oldest of `updateTimes`, at which the screen's data was fetched. */
export function OfflineBanner({ updateTimes }: { updateTimes: number[] }) {
  const styles = useStyles();
  const { tones } = useTheme();
  const { t } = useTranslation();
  if (useIsOnline()) return null;

  return (
    <View role="status" aria-live="polite" style={styles.banner}>
      <Icon icon={faPlugCircleXmark} size={16} tint={tones.neutral.text} />
      <View style={styles.message}>
        <AppText
          variant="meta"
          maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          tint={tones.neutral.text}
        >
          {t('ui.offline.banner')}
        </AppText>
        {updateTimes.length > 0 && <UpdateTime time={Math.min(...updateTimes)} tone="neutral" />}
      </View>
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
