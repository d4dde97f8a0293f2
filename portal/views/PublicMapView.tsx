import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { MapRegion } from '@/models/mapCamera';
import type { ScreenProps } from '@/navigation/types';
import { MapScreen } from '@/screens/map/MapScreen';

import { formatMapFragment, parseMapFragment } from './mapFragment';

/** Lets the navigator write the path first, and stays under Safari's rate limit on `replaceState`. */
const URL_UPDATE_DELAY_MS = 300;

/** The route's params or the URL's fragment, whichever changed last. */
function useLinkedParams({ params: routeParams }: ScreenProps<'Map'>['route']) {
  const [params, setParams] = useState(() => parseMapFragment(location.hash) ?? routeParams);
  const [appliedRouteParams, setAppliedRouteParams] = useState(routeParams);
  if (routeParams !== appliedRouteParams) {
    setAppliedRouteParams(routeParams);
    setParams(routeParams);
  }

  useEffect(() => {
    function applyFragment({ oldURL }: HashChangeEvent) {
      // Back from another path must not undo the moves that were made beside a brigade's panel.
      if (new URL(oldURL).pathname !== location.pathname) return;
      const fragmentParams = parseMapFragment(location.hash);
      if (fragmentParams) setParams(fragmentParams);
    }
    addEventListener('hashchange', applyFragment);
    return () => removeEventListener('hashchange', applyFragment);
  }, []);

  return params;
}

/**
 * Keeps the camera in the URL's fragment. The camera may be centred on the device's position, and
 * a browser sends the query to the server but never the fragment.
 */
export function PublicMapView({ route, navigation }: ScreenProps<'Map'>) {
  const isFocused = useIsFocused();
  const params = useLinkedParams(route);
  const [region, setRegion] = useState<MapRegion>();

  useEffect(() => {
    if (!isFocused || !region) return;
    const writeFragment = () => history.replaceState(history.state, '', formatMapFragment(region));
    const timer = setTimeout(writeFragment, URL_UPDATE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isFocused, region]);

  return (
    <MapScreen route={{ ...route, params }} navigation={navigation} onRegionChange={setRegion} />
  );
}
