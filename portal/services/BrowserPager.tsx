import { useImperativeHandle, useRef, type CSSProperties, type UIEvent } from 'react';

import type { PagerProps } from '@/services/device/pager';

const TRACK_STYLE: CSSProperties = {
  display: 'flex',
  overflowX: 'auto',
  scrollSnapType: 'x mandatory',
  scrollbarWidth: 'none',
};
const PAGE_STYLE: CSSProperties = {
  position: 'relative',
  flex: '0 0 100%',
  scrollSnapAlign: 'start',
};

/**
 * The browser build of react-native-reanimated-carousel 5.2 is compiled for an older Reanimated
 * and stacks every page at one position, so a browser uses scroll snapping.
 */
export function BrowserPager({ ref, pages, height, onIndexChange }: PagerProps) {
  const trackRef = useRef<HTMLDivElement>(null);

  useImperativeHandle(ref, () => ({
    showPage(index) {
      const track = trackRef.current;
      track?.scrollTo({ left: index * track.clientWidth, behavior: 'smooth' });
    },
  }));

  function handleScroll({ currentTarget: { scrollLeft, clientWidth } }: UIEvent) {
    if (clientWidth > 0) onIndexChange(Math.round(scrollLeft / clientWidth));
  }

  return (
    <div ref={trackRef} tabIndex={0} style={{ ...TRACK_STYLE, height }} onScroll={handleScroll}>
      {pages.map((page) => (
        <div key={page.key} style={PAGE_STYLE}>
          {page}
        </div>
      ))}
    </div>
  );
}
