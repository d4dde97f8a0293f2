import { faLayerGroup } from '@fortawesome/free-solid-svg-icons/faLayerGroup';
import { faListUl } from '@fortawesome/free-solid-svg-icons/faListUl';
import { faLocationCrosshairs } from '@fortawesome/free-solid-svg-icons/faLocationCrosshairs';
import { faMinus } from '@fortawesome/free-solid-svg-icons/faMinus';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FloatingButton, GlassSurface, IconButton } from '@/components/ui';
import { radii, spacing } from '@/constants/theme';

import { PANEL_WIDTH, useIsWideLayout } from './mapLayout';

interface MapFooterProps {
  onZoomBy: (zoomDelta: number) => void;
  onListPress: () => void;
  onLayersPress: () => void;
  onLocatePress: () => void;
  /** A card: below the buttons, or beside them on a wide window. */
  card: ReactNode;
}

export function MapFooter({
  onZoomBy,
  onListPress,
  onLayersPress,
  onLocatePress,
  card,
}: MapFooterProps) {
  const { t } = useTranslation();
  const isWide = useIsWideLayout();

  return (
    <View style={[styles.footer, isWide && styles.wideFooter]}>
      <View style={styles.buttons}>
        {isWide && (
          <GlassSurface style={styles.zoom}>
            <IconButton
              icon={faPlus}
              color="text"
              label={t('map.zoomIn')}
              onPress={() => onZoomBy(1)}
            />
            <IconButton
              icon={faMinus}
              color="text"
              label={t('map.zoomOut')}
              onPress={() => onZoomBy(-1)}
            />
          </GlassSurface>
        )}
        {(isWide || !card) && (
          <>
            <FloatingButton icon={faListUl} label={t('map.list.open')} onPress={onListPress} />
            <FloatingButton
              icon={faLayerGroup}
              label={t('map.layers.title')}
              onPress={onLayersPress}
            />
          </>
        )}
        <FloatingButton
          icon={faLocationCrosshairs}
          color="accent"
          label={t('map.location.locate')}
          onPress={onLocatePress}
        />
      </View>
      {card ? <View style={isWide && styles.wideCard}>{card}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  // The bottom edge leaves the attribution visible.
  footer: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: 28,
    gap: spacing.md,
    pointerEvents: 'box-none',
  },
  wideFooter: { flexDirection: 'row-reverse', alignItems: 'flex-end' },
  buttons: { alignSelf: 'flex-end', gap: spacing.md, pointerEvents: 'box-none' },
  zoom: { padding: spacing.xxs, borderRadius: radii.full },
  wideCard: { width: PANEL_WIDTH - 2 * spacing.lg },
});
