import { useTranslation } from 'react-i18next';

import { MapBanner } from '@/components/map';
import type { ApiSchema } from '@/models/api';

const HEIGHT = 150;
const ZOOM = 16;

export function IncidentMap({ incident: { lat, lng } }: { incident: ApiSchema<'Incident'> }) {
  const { t } = useTranslation();
  if (lat === null || lng === null) return null;

  const label = t('alarm.map.incident');
  return (
    <MapBanner
      label={label}
      height={HEIGHT}
      isRounded
      target={{ lat, lng, zoom: ZOOM }}
      markers={[{ id: 'incident', icon: 'incident', lat, lng, label }]}
    />
  );
}
