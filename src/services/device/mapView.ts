import type { MarkerIconName } from '@/constants/markerIcons';
import type { Coordinates } from '@/models/geo';
import type { MapCamera, MapSize } from '@/models/mapCamera';

export interface MapTileLayer {
  /** Also the first segment of its tiles' paths in the `TileStore`. */
  name: string;
  urlTemplate: string;
  /** The width of a tile image. Every tile covers 256 points of the screen. */
  tileSizePixels: number;
  /** False for an overlay of labels. */
  isOpaque: boolean;
  /** Whether its tiles are kept for offline use. */
  isStored: boolean;
}

export interface MarkerBadge {
  text: string;
  color: string;
  shape: 'circle' | 'tag';
  /** The height, in points. */
  size: number;
}

export type MarkerAppearance =
  | {
      icon: MarkerIconName;
      /** Clockwise from the top of the screen. */
      rotationDegrees?: number;
    }
  | { badge: MarkerBadge };

/** A phone draws a badge or a rotated icon as a view, and slows down near 100 of those. */
export type MapMarker = Coordinates &
  MarkerAppearance & {
    id: string;
    /** The accessible name. */
    label: string;
    zIndex?: number;
    onPress?: () => void;
  };

export interface MapPolyline {
  id: string;
  points: Coordinates[];
  color: string;
  width: number;
  isDashed?: boolean;
}

export interface CameraMove {
  camera: MapCamera;
  /** Zero moves at once. */
  durationMs: number;
}

/** A map that fills its parent. Screens use it through `AppMap`. */
export interface MapViewProps {
  label: string;
  size: MapSize;
  /** Applied once per object: between two moves, the user's gestures steer the camera. */
  move: CameraMove;
  /** From bottom to top; the first one is opaque. */
  tileLayers: MapTileLayer[];
  markers: MapMarker[];
  /** From bottom to top. */
  polylines: MapPolyline[];
  isInteractive: boolean;
  /** Called when the camera has come to rest. */
  onCameraChange: (camera: MapCamera) => void;
  /** Called at least once when the user pans or zooms. */
  onUserGesture?: () => void;
  onPress?: (coordinates: Coordinates) => void;
}
