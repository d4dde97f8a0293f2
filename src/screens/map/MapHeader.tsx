import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/constants/theme';

import { LayerChips } from './layers/LayerChips';
import type { MapLayersState } from './layers/useMapLayers';
import { PANEL_WIDTH, useIsWideLayout } from './mapLayout';

const SEARCH_FIELD_BOTTOM = spacing.lg + sizes.control;
/** Centres the chips on the search field beside them. */
const WIDE_TOP = 12;

interface MapHeaderProps {
  layers: MapLayersState;
  isPanelOpen: boolean;
  children: ReactNode;
}

/** The layer chips and status lines: beside the search field where they fit, otherwise below it. */
export function MapHeader({ layers, isPanelOpen, children }: MapHeaderProps) {
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();

  return (
    <View style={[styles.header, isWide ? styles.wide : styles.narrow, { marginTop: insets.top }]}>
      {isWide && <View style={styles.searchFieldSpacer} />}
      <View style={[styles.controls, isWide && isPanelOpen && styles.besidePanel]}>
        <LayerChips layers={layers} />
        <View style={styles.status}>{children}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
  narrow: { top: SEARCH_FIELD_BOTTOM },
  wide: { top: WIDE_TOP, flexDirection: 'row', flexWrap: 'wrap' },
  searchFieldSpacer: {
    width: PANEL_WIDTH - spacing.lg,
    height: SEARCH_FIELD_BOTTOM - WIDE_TOP,
    pointerEvents: 'none',
  },
  controls: { maxWidth: '100%', pointerEvents: 'box-none' },
  besidePanel: { flex: 1 },
  status: { gap: spacing.sm, paddingHorizontal: spacing.lg, pointerEvents: 'box-none' },
});
