import { createContext, createElement, use, type ComponentType } from 'react';

import { BottomSheet } from './BottomSheet';
import type { SheetFrameProps } from './sheetProps';

/** How every sheet is presented. The portal provides a dialog. */
export const SheetFrameContext = createContext<ComponentType<SheetFrameProps>>(BottomSheet);

export function SheetFrame(props: SheetFrameProps) {
  return createElement(use(SheetFrameContext), props);
}
