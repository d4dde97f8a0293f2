import type { TFunction } from 'i18next';

import { MARKER_COLORS, type MarkerIconName } from '@/constants/markerIcons';
import type { ApiSchema } from '@/models/api';
import type { MarkerAppearance, MarkerBadge } from '@/services/device/mapView';
import type { MapFeature } from '@/services/mapService';

export const MARKER_Z_INDEXES = {
  selection: 0,
  hydrant: 1,
  kmPost: 2,
  station: 3,
  responder: 4,
  destination: 5,
  ownPosition: 6,
};

export function getStationIcon({
  kind,
  inRescueSystem,
}: Pick<ApiSchema<'BrigadeSummary'>, 'kind' | 'inRescueSystem'>): MarkerIconName {
  if (kind === 'PSP') return 'stateStation';
  return inRescueSystem ? 'rescueSystemStation' : 'station';
}

export function createInitialsAppearance(text: string): { badge: MarkerBadge } {
  return { badge: { text, color: MARKER_COLORS.accent, shape: 'circle', size: 34 } };
}

export function createClusterAppearance(brigadeCount: number): MarkerAppearance {
  const text = String(brigadeCount);
  const size = 26 + 5 * text.length;
  return { badge: { text, color: MARKER_COLORS.fire, shape: 'circle', size } };
}

export function createKmPostAppearance(text: string): MarkerAppearance {
  return { badge: { text, color: MARKER_COLORS.kmPost, shape: 'tag', size: 24 } };
}

export function getFeatureAppearance(feature: MapFeature): MarkerAppearance {
  if (feature.kind === 'kmPost') return createKmPostAppearance(feature.label ?? 'km');
  return { icon: feature.hydrantType === 'suctionPoint' ? 'suctionPoint' : 'hydrant' };
}

export function getFeatureName(feature: MapFeature, t: TFunction): string {
  if (feature.kind === 'kmPost') {
    return t('map.feature.kmPost', { kilometre: feature.label ?? '' }).trim();
  }
  return t(
    feature.hydrantType === 'suctionPoint' ? 'map.feature.suctionPoint' : 'map.feature.hydrant',
  );
}
