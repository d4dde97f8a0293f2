import { createContext, use } from 'react';

const LIST_WIDTH = 400;
const DETAIL_WIDTH = 560;
const MIN_DETAIL_WIDTH = 480;

/** The width from which a screen shows its table instead of its list. */
const TABLE_WIDTHS: Record<string, number> = { Crew: 880, Incidents: 700 };

/**
 * Returns the width of the pane beside the top one, or 0 when only the top one fits. A table
 * takes the width that its detail leaves, and keeps the whole width rather than become a list.
 */
export function getListWidth(totalWidth: number, listName: string, detailName = ''): number {
  if (totalWidth < LIST_WIDTH + (TABLE_WIDTHS[detailName] ?? MIN_DETAIL_WIDTH)) return 0;
  const fitsTable = totalWidth - DETAIL_WIDTH >= (TABLE_WIDTHS[listName] ?? Infinity);
  return fitsTable
    ? Math.min(totalWidth - DETAIL_WIDTH, Math.round(totalWidth * 0.64))
    : LIST_WIDTH;
}

export const PaneContext = createContext({ width: 0, isList: false });

/** Whether a detail or an overview is shown beside the calling screen. */
export function useIsListPane(): boolean {
  return use(PaneContext).isList;
}

export function useFitsTable(routeName: string): boolean {
  return use(PaneContext).width >= (TABLE_WIDTHS[routeName] ?? Infinity);
}
