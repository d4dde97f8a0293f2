import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, radii, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Divider } from './Divider';
import { Stack } from './Stack';

interface RowGroupProps {
  title?: string;
  footer?: string;
  variant?: 'filled' | 'plain';
  children: ReactNode;
}

export function RowGroup({ title, footer, variant = 'filled', children }: RowGroupProps) {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <Stack gap="sm">
      {title ? (
        <AppText
          variant="meta"
          weight="semibold"
          color="textSecondary"
          role="heading"
          aria-level={2}
        >
          {title}
        </AppText>
      ) : null}
      <View style={variant === 'filled' && styles.filled}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </View>
      {footer ? (
        <AppText variant="meta" color="textSecondary">
          {footer}
        </AppText>
      ) : null}
    </Stack>
  );
}

const useStyles = createStyles(({ colors }) => ({
  filled: {
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
}));
