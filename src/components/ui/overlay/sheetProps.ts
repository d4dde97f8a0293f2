import type { ReactNode } from 'react';

export interface SheetProps {
  visible: boolean;
  /** Called after the closing animation, whoever started it. */
  onClose: () => void;
  title?: string;
  children: ReactNode;
}

export interface SheetFrameProps extends SheetProps {
  /** Drawn above the sheet, across the whole window. */
  overlay?: ReactNode;
}
