import type { ReactElement, Ref } from 'react';

export interface PagerHandle {
  showPage(index: number): void;
}

/** Pages side by side, which the user swipes through. Each page fills the pager. */
export interface PagerProps {
  ref: Ref<PagerHandle>;
  pages: ReactElement[];
  height: number;
  onIndexChange: (index: number) => void;
}
