import { useState } from 'react';
import { View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { AppText } from '@/components/ui';
import { createStyles, spacing } from '@/constants/theme';
import { sumCounts } from '@/models/incidents';

const BAR_WIDTH_RATIO = 0.66;
const BAR_RADIUS = 3;
/** Keeps a single incident from filling the plot. */
const MIN_AXIS_MAXIMUM = 3;
/** Room above the tallest column for its total. */
const TOTAL_LABEL_HEIGHT = 18;

export interface Column {
  label: string;
  showsTotal?: boolean;
  segments: { value: number; color: string }[];
}

interface ColumnChartProps {
  columns: Column[];
  height: number;
  /** Replaces the picture for screen readers. */
  description: string;
}

const getTotal = (column: Column) => sumCounts(column.segments.map(({ value }) => value));

/** An empty segment disables the library's rounded corners, but a column needs one segment. */
function listDrawnSegments({ segments }: Column) {
  const filledSegments = segments.filter(({ value }) => value > 0);
  return filledSegments.length > 0 ? filledSegments : segments.slice(0, 1);
}

export function ColumnChart({ columns, height, description }: ColumnChartProps) {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const columnWidth = width / columns.length;
  const gap = columnWidth * (1 - BAR_WIDTH_RATIO);
  const maxTotal = Math.max(MIN_AXIS_MAXIMUM, ...columns.map(getTotal));
  const totalsHeight = columns.some(({ showsTotal }) => showsTotal) ? TOTAL_LABEL_HEIGHT : 0;
  const stackData = columns.map((column) => ({
    stacks: listDrawnSegments(column),
    topLabelContainerStyle: styles.total,
    topLabelComponent: () =>
      column.showsTotal && getTotal(column) > 0 ? (
        <AppText
          variant="caption"
          tabular
          allowFontScaling={false}
          align="center"
          style={styles.label}
        >
          {getTotal(column)}
        </AppText>
      ) : null,
  }));

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={styles.chart}
    >
      <View style={[styles.plot, { height, paddingLeft: gap / 2 }]}>
        {width > 0 && (
          <BarChart
            stackData={stackData}
            width={width}
            height={height - totalsHeight}
            yAxisExtraHeight={totalsHeight}
            maxValue={maxTotal}
            barWidth={columnWidth - gap}
            spacing={gap}
            // The library applies this twice, which would shift the bars off their labels.
            initialSpacing={0}
            endSpacing={0}
            stackBorderTopLeftRadius={BAR_RADIUS}
            stackBorderTopRightRadius={BAR_RADIUS}
            yAxisLabelWidth={0}
            yAxisThickness={0}
            hideAxesAndRules
            hideYAxisText
            disableScroll
            disablePress
          />
        )}
      </View>
      <View style={styles.labels}>
        {columns.map((column, index) => (
          <View key={index} style={styles.labelCell}>
            <AppText
              variant="caption"
              color="textSecondary"
              align="center"
              allowFontScaling={false}
              style={styles.label}
            >
              {column.label}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chart: { gap: spacing.xs, pointerEvents: 'none' },
  plot: { overflow: 'hidden', borderBottomWidth: 1, borderColor: colors.divider },
  // The default box is as tall as the bar is wide, so a wide bar's total would leave the plot.
  total: { top: -TOTAL_LABEL_HEIGHT, height: TOTAL_LABEL_HEIGHT },
  labels: { flexDirection: 'row' },
  labelCell: { flex: 1, minWidth: 0, alignItems: 'center' },
  label: { width: spacing.xxl },
}));
