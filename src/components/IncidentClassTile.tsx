import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui';
import { incidentClassColors, radii } from '@/constants/theme';

interface IncidentClassTileProps {
  incidentClass: keyof typeof incidentClassColors;
  size?: number;
}

export function IncidentClassTile({ incidentClass, size = 48 }: IncidentClassTileProps) {
  const { t } = useTranslation();
  const { background, text } = incidentClassColors[incidentClass];
  const code = incidentClass === 'C' ? 'Ć' : incidentClass;
  const fontSize = Math.round(size * (code.length > 2 ? 0.31 : 0.38));

  return (
    <View
      accessible
      role="img"
      aria-label={t(`ui.incidentClass.${incidentClass}`)}
      style={[styles.tile, { width: size, height: size, backgroundColor: background }]}
    >
      <AppText
        weight="bold"
        tint={text}
        allowFontScaling={false}
        style={{ fontSize, lineHeight: size }}
      >
        {code}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.tile },
});
