import { faStar as faStarOutline } from '@fortawesome/free-regular-svg-icons/faStar';
import { faStar } from '@fortawesome/free-solid-svg-icons/faStar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getStationIcon, MapBanner } from '@/components/map';
import { FloatingButton } from '@/components/ui';
import { radii, spacing } from '@/constants/theme';
import type { BrigadeCard } from '@/services/brigadeCardService';
import { useDeviceServices } from '@/services/device/DeviceServicesContext';
import { toggleFavorite, useFavoritesStore } from '@/services/local/favoritesStore';

import { useIsWideLayout } from '../mapLayout';
import { PhotoCarousel } from './PhotoCarousel';

const MIN_HEIGHT = 220;
const MAX_HEIGHT = 340;
const ASPECT_RATIO = 16 / 9;

function FavoriteButton({ brigade }: { brigade: BrigadeCard }) {
  const { t } = useTranslation();
  const { haptics } = useDeviceServices();
  const isFavorite = useFavoritesStore(({ favorites }) =>
    favorites.some(({ id }) => id === brigade.id),
  );

  return (
    <FloatingButton
      icon={isFavorite ? faStar : faStarOutline}
      color={isFavorite ? 'favorite' : 'text'}
      label={t('brigade.favorite')}
      selected={isFavorite}
      onPress={() => {
        haptics.playSelection();
        toggleFavorite(brigade);
      }}
    />
  );
}

/** The brigade's photos or, without any, a map of its station. */
export function BrigadeBanner({ brigade }: { brigade: BrigadeCard }) {
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  const [width, setWidth] = useState(0);
  const height = Math.min(Math.max(Math.round(width / ASPECT_RATIO), MIN_HEIGHT), MAX_HEIGHT);
  const { id, name, lat, lng, photos } = brigade;

  return (
    <View
      style={isWide && styles.inset}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {photos.length > 0 ? (
        <PhotoCarousel photos={photos} height={height} />
      ) : (
        <MapBanner
          label={t('brigade.stationMap')}
          height={height}
          markers={[{ id, lat, lng, label: name, icon: getStationIcon(brigade) }]}
        />
      )}
      <View style={styles.favorite}>
        <FavoriteButton brigade={brigade} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  inset: { marginHorizontal: spacing.page, borderRadius: radii.card, overflow: 'hidden' },
  favorite: { position: 'absolute', top: spacing.md, right: spacing.md },
});
