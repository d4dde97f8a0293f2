import { faArrowLeft } from '@fortawesome/free-solid-svg-icons/faArrowLeft';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_FIXED_FONT_SCALE, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface BackHeaderProps {
  title: string;
  actions?: ReactNode;
  /** Defaults to the navigator's `goBack`. */
  onBack?: () => void;
}

export function BackHeader({ title, actions, onBack }: BackHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.header}>
      <IconButton
        icon={faArrowLeft}
        color="text"
        label={t('ui.back')}
        onPress={onBack ?? (() => navigation.goBack())}
      />
      <AppText
        variant="rowTitle"
        role="heading"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingVertical: spacing.xs,
  },
  title: { flex: 1, paddingHorizontal: spacing.xs },
});
