import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { Image } from 'expo-image';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, GlassSurface, IconButton } from '@/components/ui';
import { resolveApiUrl } from '@/constants/config';
import { createStyles, radii, spacing } from '@/constants/theme';
import type { BrigadeCard } from '@/services/brigadeCardService';
import { useDeviceServices } from '@/services/device/DeviceServicesContext';
import type { PagerHandle } from '@/services/device/pager';

interface PhotoCarouselProps {
  photos: BrigadeCard['photos'];
  height: number;
}

export function PhotoCarousel({ photos, height }: PhotoCarouselProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { Pager } = useDeviceServices();
  const pagerRef = useRef<PagerHandle>(null);
  const [currentIndex, setCurrentIndex] = useState(0);
  const hasSeveral = photos.length > 1;
  const caption = photos[currentIndex]?.caption;

  function stepBy(step: number) {
    pagerRef.current?.showPage((currentIndex + step + photos.length) % photos.length);
  }

  return (
    <View style={[styles.frame, { height }]}>
      <Pager
        ref={pagerRef}
        height={height}
        onIndexChange={setCurrentIndex}
        pages={photos.map((photo, index) => (
          <Image
            key={photo.id}
            source={resolveApiUrl(photo.url)}
            accessible
            accessibilityLabel={photo.caption ?? t('brigade.photo', { number: index + 1 })}
            transition={150}
            style={StyleSheet.absoluteFill}
          />
        ))}
      />
      <View style={styles.controls}>
        {caption ? (
          <GlassSurface style={styles.caption}>
            <AppText variant="caption" numberOfLines={2}>
              {caption}
            </AppText>
          </GlassSurface>
        ) : null}
        {hasSeveral && (
          <GlassSurface style={styles.pager}>
            <IconButton
              icon={faChevronLeft}
              color="text"
              label={t('brigade.previousPhoto')}
              onPress={() => stepBy(-1)}
            />
            <AppText variant="meta" weight="semibold" tabular aria-live="polite">
              {`${currentIndex + 1}/${photos.length}`}
            </AppText>
            <IconButton
              icon={faChevronRight}
              color="text"
              label={t('brigade.nextPhoto')}
              onPress={() => stepBy(1)}
            />
          </GlassSurface>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { backgroundColor: colors.surface },
  controls: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    bottom: spacing.md,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.md,
    pointerEvents: 'box-none',
  },
  caption: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.tile,
  },
  pager: {
    marginLeft: 'auto',
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.full,
  },
}));
