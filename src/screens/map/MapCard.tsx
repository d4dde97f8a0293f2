import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { Children, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { AppText, IconButton } from '@/components/ui';
import { createStyles, MAX_FIXED_FONT_SCALE, radii, shadows, spacing } from '@/constants/theme';

import { useAndroidBack } from './useAndroidBack';

/** Longer content scrolls, so that the close button stays below the search field. */
const MAX_HEIGHT_RATIO = 0.55;

interface MapCardProps {
  title: string;
  subtitle?: string | null;
  leading?: ReactNode;
  onClose: () => void;
  children?: ReactNode;
}

/** A sheet that is not modal, so that the map stays usable around what it describes. */
export function MapCard({ title, subtitle, leading, onClose, children }: MapCardProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;
  useAndroidBack(true, onClose);

  return (
    <View role="dialog" aria-label={title} aria-live="polite" style={[styles.card, { maxHeight }]}>
      <View style={styles.header}>
        {leading}
        <View style={styles.text}>
          <AppText
            variant="rowTitle"
            role="heading"
            aria-level={2}
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          >
            {title}
          </AppText>
          {subtitle ? (
            <AppText
              variant="meta"
              color="textSecondary"
              maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
            >
              {subtitle}
            </AppText>
          ) : null}
        </View>
        <View style={styles.close}>
          <IconButton
            icon={faXmark}
            color="textSecondary"
            label={t('ui.close')}
            onPress={onClose}
          />
        </View>
      </View>
      {Children.toArray(children).length > 0 && (
        <ScrollView bounces={false} contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
    boxShadow: shadows.floating,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  content: { gap: spacing.md },
  text: { flex: 1 },
  close: { alignSelf: 'flex-start', margin: -spacing.sm },
}));
