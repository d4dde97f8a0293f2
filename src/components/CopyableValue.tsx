import { faCopy } from '@fortawesome/free-solid-svg-icons/faCopy';
import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, FormField, IconButton, showToast } from '@/components/ui';
import { createStyles, radii, spacing } from '@/constants/theme';

export function CopyableValue({
  label,
  value,
  hint,
}: {
  label: string;
  value: string;
  hint?: string;
}) {
  const { t } = useTranslation();
  const styles = useStyles();

  async function copyValue() {
    await setStringAsync(value);
    showToast({ message: t('common.copied'), tone: 'success' });
  }

  return (
    <FormField label={label} hint={hint}>
      <View style={styles.frame}>
        <AppText variant="meta" selectable style={styles.value}>
          {value}
        </AppText>
        <IconButton icon={faCopy} label={`${t('common.copy')}: ${label}`} onPress={copyValue} />
      </View>
    </FormField>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  value: { flex: 1, minWidth: 0, paddingVertical: spacing.md },
}));
