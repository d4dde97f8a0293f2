import { useQueries, type UseQueryResult } from '@tanstack/react-query';

import { LAYER_MIN_ZOOMS } from '@/constants/tileLayers';
import { findNearest, isInBoundingBox } from '@/models/geo';
import type { MapRegion } from '@/models/mapCamera';
import { getTilePath, listTiles } from '@/models/tileGrid';
import { useDeviceServices } from '@/services/device/DeviceServicesContext';
import {
  FEATURE_CELL_ZOOMS,
  fetchMapFeatures,
  type MapFeature,
  type MapFeatureKind,
} from '@/services/mapService';

import { createStoredQueryOptions } from './storedQueryOptions';

/** Kilometre posts are view markers, which cost a phone far more than the hydrants' images. */
const DISPLAY_LIMITS = {
  hydrant: { minZoom: LAYER_MIN_ZOOMS.hydrants, maxCount: 250 },
  kmPost: { minZoom: LAYER_MIN_ZOOMS.kmPosts, maxCount: 60 },
};

function combineCells(cells: UseQueryResult<MapFeature[]>[]) {
  const failedCells = cells.filter((cell) => cell.isLoadingError);
  return {
    cellFeatures: cells.flatMap((cell) => cell.data ?? []),
    isLoaded: cells.length > 0 && cells.every((cell) => cell.data !== undefined),
    isPaused: cells.some((cell) => cell.isPaused && cell.data === undefined),
    hasFailed: failedCells.length > 0,
    retry: () => failedCells.forEach((cell) => void cell.refetch()),
  };
}

/** The features inside `region`; none when it is undefined or zoomed out too far. */
export function useMapFeatures(kind: MapFeatureKind, region: MapRegion | undefined) {
  const { tileStore } = useDeviceServices();
  const { minZoom, maxCount } = DISPLAY_LIMITS[kind];
  const isVisible = region !== undefined && region.zoom >= minZoom;
  const cells = isVisible ? listTiles(region.bbox, FEATURE_CELL_ZOOMS[kind]) : [];

  const { cellFeatures, ...status } = useQueries({
    queries: cells.map((cell) =>
      createStoredQueryOptions(tileStore, getTilePath(kind, cell), () =>
        fetchMapFeatures(kind, cell),
      ),
    ),
    combine: combineCells,
  });

  if (!isVisible) return { ...status, features: [], isTruncated: false };
  const visibleFeatures = cellFeatures.filter((feature) => isInBoundingBox(feature, region.bbox));
  return {
    ...status,
    features: findNearest(visibleFeatures, region, maxCount),
    isTruncated: visibleFeatures.length > maxCount,
  };
}
