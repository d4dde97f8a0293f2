import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Stack } from '@/components/ui';
import { sizes } from '@/constants/theme';

export function OverviewHeading({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <Stack direction="row" justify="space-between" style={styles.heading}>
      <AppText variant="section" role="heading" aria-level={2}>
        {title}
      </AppText>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({ heading: { minHeight: sizes.touchTarget } });
