import { useWindowDimensions } from 'react-native';

/** shell.module.css has the same breakpoint. */
const MIN_SIDEBAR_WINDOW_WIDTH = 768;

export function useHasSidebar(): boolean {
  return useWindowDimensions().width >= MIN_SIDEBAR_WINDOW_WIDTH;
}
