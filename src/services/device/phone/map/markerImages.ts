import type { ImageRequireSource } from 'react-native';

import type { MarkerIconName } from '@/constants/markerIcons';

export const MARKER_IMAGES: Record<MarkerIconName, ImageRequireSource> = {
  station: require('../../../../../assets/markers/station.png'),
  rescueSystemStation: require('../../../../../assets/markers/rescueSystemStation.png'),
  stateStation: require('../../../../../assets/markers/stateStation.png'),
  hydrant: require('../../../../../assets/markers/hydrant.png'),
  suctionPoint: require('../../../../../assets/markers/suctionPoint.png'),
  incident: require('../../../../../assets/markers/incident.png'),
  place: require('../../../../../assets/markers/place.png'),
  ownPosition: require('../../../../../assets/markers/ownPosition.png'),
  selection: require('../../../../../assets/markers/selection.png'),
  vehicle: require('../../../../../assets/markers/vehicle.png'),
};
