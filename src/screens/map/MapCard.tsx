import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, IconButton } from '@/components/ui';
import { createStyles, radii, shadows, spacing } from '@/constants/theme';

import { useAndroidBack } from './useAndroidBack';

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
  useAndroidBack(true, onClose);

  return (
    <View role="dialog" aria-label={title} aria-live="polite" style={styles.card}>
      <View style={styles.header}>
        {leading}
        <View style={styles.text}>
          <AppText variant="rowTitle" role="heading" aria-level={2}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="meta" color="textSecondary">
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
      {children}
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
  text: { flex: 1 },
  close: { alignSelf: 'flex-start', margin: -spacing.sm },
}));
