import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { MarkBadge } from '@/components/MarkBadge';
import { Row } from '@/components/ui';

interface MarkRowProps extends Omit<ComponentProps<typeof Row>, 'title' | 'leading'> {
  mark: { label: string; name: string; color: string; applies?: boolean };
}

export function MarkRow({ mark, ...rowProps }: MarkRowProps) {
  return (
    <Row
      title={mark.name || mark.label}
      leading={
        <View style={styles.badge}>
          <MarkBadge label={mark.label} color={mark.color} applies={mark.applies} />
        </View>
      }
      {...rowProps}
    />
  );
}

// Aligns the titles of marks whose labels differ in length.
const styles = StyleSheet.create({ badge: { minWidth: 44, alignItems: 'center' } });
