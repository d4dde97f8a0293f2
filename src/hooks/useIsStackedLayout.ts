import { useWindowDimensions } from 'react-native';

/** The window's width divided by the font scale: 320 points from 140%, 390 points from 170%. */
const MIN_INLINE_WIDTH = 230;

/** Whether a text needs the whole line, because a long word would break beside an icon or a chip. */
export function useIsStackedLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_INLINE_WIDTH;
}
