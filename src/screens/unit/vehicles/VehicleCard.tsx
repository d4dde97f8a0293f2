import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faTruck } from '@fortawesome/free-solid-svg-icons/faTruck';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Card, Icon, Stack } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { Vehicle } from '@/services/vehicleService';

import { MediaImage } from '../MediaImage';

interface VehicleCardProps {
  vehicle: Vehicle;
  selected?: boolean;
  onPress?: () => void;
}

export function VehicleCard({ vehicle, selected, onPress }: VehicleCardProps) {
  const { t } = useTranslation();
  const facts = [
    vehicle.callsign,
    t('unit.vehicles.seatCount', { count: vehicle.seats }),
    t('unit.vehicles.licenceCategory', { category: vehicle.licenceCategory }),
  ].filter(Boolean);

  return (
    <Card
      label={[vehicle.name, ...facts].join(', ')}
      selected={selected}
      onPress={onPress}
      style={styles.card}
    >
      {vehicle.photoUrl && <MediaImage url={vehicle.photoUrl} />}
      <Stack direction="row" style={styles.caption}>
        {!vehicle.photoUrl && <Icon icon={faTruck} size={24} color="accent" />}
        <Stack fill gap="xxs">
          <AppText variant="rowTitle">{vehicle.name}</AppText>
          <AppText variant="meta" color="textSecondary">
            {facts.join(' · ')}
          </AppText>
        </Stack>
        {onPress && <Icon icon={faPen} size={16} color="accent" />}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: spacing.xs },
  caption: { padding: spacing.md },
});
