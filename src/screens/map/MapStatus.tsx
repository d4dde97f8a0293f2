import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { faMagnifyingGlassPlus } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlassPlus';
import { faPlugCircleXmark } from '@fortawesome/free-solid-svg-icons/faPlugCircleXmark';
import { faRotateRight } from '@fortawesome/free-solid-svg-icons/faRotateRight';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { useTranslation } from 'react-i18next';

import { LAYER_MIN_ZOOMS } from '@/constants/tileLayers';
import { useBrigadePins } from '@/hooks/useBrigadePins';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useMapFeatures } from '@/hooks/useMapFeatures';
import type { MapRegion } from '@/models/mapCamera';
import type { MapFeatureKind } from '@/services/mapService';

import type { MapLayersState } from './layers/useMapLayers';
import { StatusPill } from './StatusPill';

interface MapStatusProps {
  layers: MapLayersState;
  region: MapRegion;
  onZoomTo: (zoom: number) => void;
}

function PinsStatus() {
  const { t } = useTranslation();
  const { isLoading, isLoadingError, refetch } = useBrigadePins();

  if (isLoading) return <StatusPill message={t('map.status.pinsLoading')} />;
  if (!isLoadingError) return null;
  return (
    <StatusPill
      icon={faRotateRight}
      color="danger"
      message={t('map.status.pinsFailed')}
      onPress={refetch}
    />
  );
}

/** An empty map must not read as "there is no hydrant" when the data is missing or incomplete. */
function FeatureStatus({ kind, region }: { kind: MapFeatureKind; region: MapRegion }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { features, isLoaded, isPaused, hasFailed, isTruncated, retry } = useMapFeatures(
    kind,
    region,
  );

  if (!isOnline && (isPaused || hasFailed)) {
    return (
      <StatusPill
        icon={faTriangleExclamation}
        color="warning"
        message={t(`map.status.${kind}.notSaved`)}
      />
    );
  }
  if (hasFailed) {
    return (
      <StatusPill
        icon={faRotateRight}
        color="danger"
        message={t(`map.status.${kind}.failed`)}
        onPress={retry}
      />
    );
  }
  if (isTruncated)
    return <StatusPill icon={faMagnifyingGlassPlus} message={t(`map.status.${kind}.truncated`)} />;
  if (!isLoaded || features.length > 0) return null;
  return <StatusPill icon={faCircleInfo} message={t(`map.status.${kind}.none`)} />;
}

export function MapStatus({ layers, region, onZoomTo }: MapStatusProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { enabled, hintedLayer } = layers;

  return (
    <>
      {isOnline ? (
        <PinsStatus />
      ) : (
        <StatusPill icon={faPlugCircleXmark} message={t('map.status.offline')} />
      )}
      {isOnline && layers.hasOrthophotoOutage && (
        <StatusPill
          icon={faTriangleExclamation}
          color="warning"
          message={t('map.status.orthophotoOutage')}
        />
      )}
      {enabled.hydrants && <FeatureStatus kind="hydrant" region={region} />}
      {enabled.kmPosts && <FeatureStatus kind="kmPost" region={region} />}
      {hintedLayer && (
        <StatusPill
          icon={faMagnifyingGlassPlus}
          color="accent"
          message={t(`map.layers.${hintedLayer}.zoomHint`)}
          onPress={() => onZoomTo(Math.ceil(LAYER_MIN_ZOOMS[hintedLayer]))}
        />
      )}
    </>
  );
}
