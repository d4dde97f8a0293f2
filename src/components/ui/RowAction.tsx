import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

/** Aligns an icon button at a row's end with the chevrons of other rows, without growing the row. */
export function RowAction({ children }: { children: ReactNode }) {
  return <View style={styles.action}>{children}</View>;
}

const styles = StyleSheet.create({
  action: { marginRight: -spacing.lg, marginVertical: -spacing.sm },
});
