import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Stack, AppText } from '@/components/ui';
import type { MarkerIconName } from '@/constants/markerIcons';
import { radii } from '@/constants/theme';
import type { Coordinates } from '@/models/geo';

import { AppMap, type AppMapHandle } from './AppMap';
import { MARKER_Z_INDEXES } from './markers';

const OVERVIEW_ZOOM = 14;
const POSITION_ZOOM = 17;
const DEFAULT_HEIGHT = 260;

interface PositionPickerProps {
  value: Coordinates | null;
  onChange: (position: Coordinates) => void;
  /** Where the map opens while `value` is null. */
  initialCenter: Coordinates;
  icon?: MarkerIconName;
  height?: number;
}

/** A tap places the pin. The map moves only to a value that came from elsewhere. */
export function PositionPicker(props: PositionPickerProps) {
  const { value, onChange, initialCenter, icon = 'incident', height = DEFAULT_HEIGHT } = props;
  const { t } = useTranslation();
  const mapRef = useRef<AppMapHandle>(null);
  const tappedPositionRef = useRef<Coordinates>(null);
  const [initialValue] = useState(value);
  const center = initialValue ?? initialCenter;
  const lat = value?.lat;
  const lng = value?.lng;

  useEffect(() => {
    if (lat === undefined || lng === undefined) return;
    const tappedPosition = tappedPositionRef.current;
    if (tappedPosition?.lat === lat && tappedPosition.lng === lng) return;
    mapRef.current?.moveTo({ lat, lng, zoom: POSITION_ZOOM });
  }, [lat, lng]);

  const pin = { id: 'pin', icon, label: t('map.picker.pin'), zIndex: MARKER_Z_INDEXES.destination };
  return (
    <Stack gap="xs">
      <AppMap
        ref={mapRef}
        label={t('map.picker.label')}
        target={{
          lat: center.lat,
          lng: center.lng,
          zoom: initialValue ? POSITION_ZOOM : OVERVIEW_ZOOM,
        }}
        markers={value ? [{ ...pin, lat: value.lat, lng: value.lng }] : []}
        onPress={(position) => {
          tappedPositionRef.current = position;
          onChange(position);
        }}
        style={[styles.map, { height }]}
      />
      <AppText variant="meta" color="textSecondary">
        {t(value ? 'map.picker.moveHint' : 'map.picker.placeHint')}
      </AppText>
    </Stack>
  );
}

const styles = StyleSheet.create({ map: { borderRadius: radii.card } });
