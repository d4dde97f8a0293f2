export { AddressSearch } from './AddressSearch';
export { AppMap, type AppMapHandle } from './AppMap';
export { MapBanner } from './MapBanner';
export { MarkerGraphic } from './MarkerGraphic';
export {
  createClusterAppearance,
  createInitialsAppearance,
  createKmPostAppearance,
  getFeatureAppearance,
  getFeatureName,
  getStationIcon,
  MARKER_Z_INDEXES,
} from './markers';
export { PositionPicker } from './PositionPicker';
export { SearchResultRow } from './SearchResultRow';
