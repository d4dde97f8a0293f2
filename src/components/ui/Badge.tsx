import { View } from 'react-native';

import { createStyles, radii } from '@/constants/theme';

import { AppText } from './AppText';

const MAX_SHOWN_COUNT = 99;

export function Badge({ count }: { count: number }) {
  const styles = useStyles();
  if (count === 0) return null;

  return (
    <View style={styles.badge}>
      <AppText variant="caption" weight="bold" color="onAccent">
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  badge: {
    minWidth: 24,
    minHeight: 24,
    paddingHorizontal: 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
}));
