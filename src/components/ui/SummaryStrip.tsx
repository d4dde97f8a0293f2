import { useWindowDimensions, View } from 'react-native';

import { createStyles, radii, spacing } from '@/constants/theme';

import { AppText } from './AppText';

/** The width that a one-word label needs at the default text size. */
const MIN_ITEM_WIDTH = 80;
const REGULAR_ITEM_WIDTH = 110;

interface SummaryStripProps {
  items: { value: string | number | null; label: string }[];
  /** Shown, dimmed, in place of a null value. */
  unknownLabel?: string;
}

export function SummaryStrip({ items, unknownLabel = '—' }: SummaryStripProps) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const itemWidth = (width - 2 * spacing.page) / items.length / fontScale;
  const isStacked = fontScale > 1 && itemWidth < MIN_ITEM_WIDTH;

  return (
    <View style={[styles.strip, isStacked ? styles.column : styles.row]}>
      {items.map(({ value, label }, index) => (
        <View
          key={label}
          accessible
          style={[
            styles.item,
            isStacked ? styles.stackedItem : styles.rowItem,
            !isStacked && index > 0 && styles.separated,
          ]}
        >
          {value === null ? (
            <AppText
              variant="meta"
              weight="semibold"
              color="textSecondary"
              align="center"
              style={styles.unknown}
            >
              {unknownLabel}
            </AppText>
          ) : (
            <AppText variant="section" align="center">
              {value}
            </AppText>
          )}
          <AppText
            variant={itemWidth < REGULAR_ITEM_WIDTH ? 'caption' : 'meta'}
            color="textSecondary"
            align="center"
          >
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  strip: {
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.card,
  },
  row: { flexDirection: 'row' },
  column: { gap: spacing.xs },
  item: { paddingHorizontal: spacing.xs },
  unknown: { paddingVertical: 3.5 },
  stackedItem: {
    flexDirection: 'row-reverse',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
  },
  rowItem: { flex: 1 },
  separated: { borderLeftWidth: 1, borderLeftColor: colors.divider },
}));
