const TILE_CACHE_BYTES = 128 * 1024 * 1024;
const MAX_ROUTE_METERS = 1_000_000;

/** A position farther than this from every road is outside the imported area. */
const MAX_SNAP_METERS = 3000;

const COSTING_LIMITS = {
  max_distance: MAX_ROUTE_METERS,
  max_locations: 3,
  max_matrix_distance: 0,
  max_matrix_location_pairs: 0,
};

/** Valhalla refuses to start without these settings of services that we never call. */
const UNUSED_SERVICE_LIMITS = {
  pedestrian: {
    ...COSTING_LIMITS,
    min_multimodal_walking_distance: 0,
    max_multimodal_walking_distance: 0,
  },
  isochrone: { ...COSTING_LIMITS, max_contours: 0, max_time_contour: 0, max_distance_contour: 0 },
  trace: {
    max_distance: 0,
    max_gps_accuracy: 0,
    max_search_radius: 0,
    max_shape: 0,
    max_alternates: 0,
    max_alternates_shape: 0,
  },
  skadi: { max_shape: 0, min_resample: 0 },
  max_alternates: 0,
  max_exclude_locations: 0,
  max_exclude_polygons_length: 0,
  max_timedep_distance: MAX_ROUTE_METERS,
};

const UNUSED_MAP_MATCHING = {
  mode: 'auto',
  customizable: [],
  default: { breakage_distance: 2000 },
  grid: { size: 500, cache_size: 1 },
};

/** The package's own `getConfig` needs Python. */
export function createValhallaConfig(graphDirectory: string) {
  return {
    logging: { type: '' },
    mjolnir: {
      tile_dir: graphDirectory,
      max_cache_size: TILE_CACHE_BYTES,
      use_lru_mem_cache: true,
      // Without this, a missing database of countries makes the graph assume left-hand traffic.
      data_processing: { use_admin_db: false },
    },
    loki: {
      actions: ['route'],
      use_connectivity: false,
      service_defaults: {
        radius: 0,
        minimum_reachability: 50,
        search_cutoff: MAX_SNAP_METERS,
        node_snap_tolerance: 5,
        street_side_tolerance: 5,
        street_side_max_distance: 1000,
        heading_tolerance: 60,
        mvt_min_zoom_road_class: [7, 7, 8, 11, 11, 12, 13, 14],
        mvt_cache_min_zoom: 11,
      },
    },
    thor: { source_to_target_algorithm: 'select_optimal' },
    meili: UNUSED_MAP_MATCHING,
    service_limits: {
      auto: COSTING_LIMITS,
      truck: COSTING_LIMITS,
      max_radius: MAX_SNAP_METERS,
      max_reachability: 100,
      ...UNUSED_SERVICE_LIMITS,
    },
  };
}
