import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getStationIcon, MarkerGraphic } from '@/components/map';
import { Row } from '@/components/ui';
import { getKindLabelKey } from '@/models/brigadeKind';
import type { BrigadePin } from '@/models/brigadePins';

interface BrigadePinRowProps {
  pin: BrigadePin;
  distance?: string;
  onPress: (pin: BrigadePin) => void;
}

export function BrigadePinRow({ pin, distance, onPress }: BrigadePinRowProps) {
  const { t } = useTranslation();
  const kind = t(getKindLabelKey(pin));

  return (
    <Row
      title={pin.name}
      subtitle={pin.inRescueSystem ? `${kind} · KSRG` : kind}
      value={distance}
      onPress={() => onPress(pin)}
      leading={
        <View style={styles.icon}>
          <MarkerGraphic appearance={{ icon: getStationIcon(pin) }} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ icon: { width: 40, alignItems: 'center' } });
