import { Children, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

interface TileGridProps {
  minTileWidth: number;
  children: ReactNode;
}

const GAP = spacing.md;

/** Lays the children out in as many equal columns as fit. */
export function TileGrid({ minTileWidth, children }: TileGridProps) {
  const [gridWidth, setGridWidth] = useState(0);
  const columnCount = Math.max(1, Math.floor(gridWidth / (minTileWidth + GAP)));
  const tileStyle = [styles.tile, { width: `${100 / columnCount}%` as const }];

  return (
    <View style={styles.grid} onLayout={(event) => setGridWidth(event.nativeEvent.layout.width)}>
      {Children.map(children, (child) => child && <View style={tileStyle}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -GAP / 2 },
  tile: { padding: GAP / 2 },
});
