import { faTruck } from '@fortawesome/free-solid-svg-icons/faTruck';
import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, RowGroup, Sheet } from '@/components/ui';
import { resolveApiUrl } from '@/constants/config';
import { createStyles, radii } from '@/constants/theme';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import type { BrigadeCard } from '@/services/brigadeCardService';

type Vehicle = BrigadeCard['vehicles'][number];

export function BrigadeVehicles({ vehicles }: { vehicles: Vehicle[] }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const isNarrow = useIsNarrowWindow();
  const [openVehicle, setOpenVehicle] = useState<Vehicle | null>(null);
  if (vehicles.length === 0) return null;

  return (
    <>
      <RowGroup title={t('brigade.vehicles')}>
        {vehicles.map((vehicle) => (
          <Row
            key={vehicle.id}
            icon={isNarrow ? undefined : faTruck}
            title={vehicle.name}
            subtitle={[vehicle.callsign, t('brigade.seats', { count: vehicle.seats })]
              .filter(Boolean)
              .join(' · ')}
            trailing={
              vehicle.thumbnailUrl ? (
                <Image
                  source={resolveApiUrl(vehicle.thumbnailUrl)}
                  accessibilityLabel=""
                  style={styles.thumbnail}
                />
              ) : null
            }
            onPress={vehicle.photoUrl ? () => setOpenVehicle(vehicle) : undefined}
          />
        ))}
      </RowGroup>
      {openVehicle?.photoUrl && (
        <Sheet visible title={openVehicle.name} onClose={() => setOpenVehicle(null)}>
          <Image
            source={resolveApiUrl(openVehicle.photoUrl)}
            accessibilityLabel={openVehicle.name}
            contentFit="contain"
            style={styles.photo}
          />
        </Sheet>
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  thumbnail: { width: 56, height: 42, borderRadius: radii.tile, backgroundColor: colors.divider },
  photo: { aspectRatio: 16 / 10, borderRadius: radii.card, backgroundColor: colors.surface },
}));
