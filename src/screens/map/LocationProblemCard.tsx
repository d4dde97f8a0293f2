import { useTranslation } from 'react-i18next';

import { AppText, Button } from '@/components/ui';
import { useDeviceServices } from '@/services/device/DeviceServicesContext';

import { MapCard } from './MapCard';
import type { LocationProblem } from './useOwnPosition';

interface LocationProblemCardProps {
  problem: LocationProblem;
  onClose: () => void;
}

export function LocationProblemCard({ problem, onClose }: LocationProblemCardProps) {
  const { t } = useTranslation();
  const { location } = useDeviceServices();

  function openSettings() {
    onClose();
    void location.openSettings?.();
  }

  return (
    <MapCard title={t(`map.location.${problem}.title`)} onClose={onClose}>
      <AppText variant="meta" color="textSecondary">
        {t(`map.location.${problem}.message`)}
      </AppText>
      {problem === 'denied' && location.openSettings && (
        <Button variant="tonal" label={t('map.location.openSettings')} onPress={openSettings} />
      )}
    </MapCard>
  );
}
