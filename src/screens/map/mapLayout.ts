import { useWindowDimensions } from 'react-native';

export const PANEL_WIDTH = 420;
export const STATION_ZOOM = 15;
export const DETAIL_ZOOM = 17;
const MIN_REGULAR_WIDTH = 360;
const MIN_WIDE_WIDTH = 768;

/** On a wide window the panel floats beside the map instead of covering it. */
export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= MIN_WIDE_WIDTH;
}

/** A small phone, or large text. */
export function useIsCompactLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
