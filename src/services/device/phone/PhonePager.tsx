import { useImperativeHandle, useRef } from 'react';
import { Carousel, type CarouselRef } from 'react-native-reanimated-carousel';

import type { PagerProps } from '../pager';

/** A drag must be this horizontal before it belongs to the pager and not to the page around it. */
const PAN_ACTIVATION_OFFSET = 10;

export function PhonePager({ ref, pages, height, onIndexChange }: PagerProps) {
  const carouselRef = useRef<CarouselRef>(null);
  const hasSeveralPages = pages.length > 1;

  useImperativeHandle(ref, () => ({
    showPage: (index) => carouselRef.current?.scrollTo({ index, animated: true }),
  }));

  return (
    <Carousel
      ref={carouselRef}
      data={pages}
      renderItem={({ item }) => item}
      loop={hasSeveralPages}
      scrollEnabled={hasSeveralPages}
      renderWindowSize={3}
      style={{ width: '100%', height }}
      onSnapToItem={onIndexChange}
      onConfigurePanGesture={(gesture) =>
        gesture.activeOffsetX([-PAN_ACTIVATION_OFFSET, PAN_ACTIVATION_OFFSET])
      }
    />
  );
}
