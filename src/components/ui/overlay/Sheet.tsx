import { OverlayHost } from './OverlayHost';
import { SheetFrame } from './SheetFrame';
import type { SheetProps } from './sheetProps';

/**
 * A sheet is a native modal: it covers the app's own `OverlayHost`, and iOS presents a second
 * modal only from inside the first. It therefore carries a host for toasts and confirmations.
 */
export function Sheet(props: SheetProps) {
  return <SheetFrame {...props} overlay={<OverlayHost />} />;
}
