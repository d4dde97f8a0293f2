import { CommonActions } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useBrigadeCard } from '@/hooks/useBrigadeCard';
import type { ScreenProps } from '@/navigation/types';
import { BrigadeCardScreen } from '@/screens/map/brigade/BrigadeCardScreen';

export function BrigadePanel({ route, navigation }: ScreenProps<'BrigadeCard'>) {
  const { brigadeId } = route.params;
  // Only a route that was opened from its URL has a path.
  const [linkedBrigadeId] = useState(route.path && brigadeId);
  const { data: brigade } = useBrigadeCard(brigadeId);
  const linkedBrigade = brigadeId === linkedBrigadeId ? brigade : undefined;
  const lat = linkedBrigade?.lat;
  const lng = linkedBrigade?.lng;

  // Moves the map beside the panel to the station of a share link.
  useEffect(() => {
    if (lat === undefined) return;
    const mapParams = { screen: 'Map', params: { lat: String(lat), lng: String(lng) } };
    navigation.dispatch(({ routes }) => ({
      ...CommonActions.setParams({ screen: 'MapTab', params: mapParams }),
      source: routes[0]?.key,
    }));
  }, [navigation, lat, lng]);

  return <BrigadeCardScreen key={brigadeId} route={route} navigation={navigation} />;
}
