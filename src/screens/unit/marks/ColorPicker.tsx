import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormField, Icon, Touchable } from '@/components/ui';
import { getReadableTextColor, MARK_COLORS, radii, sizes, spacing } from '@/constants/theme';

const COLOR_NAMES = {
  '#0068E0': 'blue',
  '#0F7F33': 'green',
  '#7A4B00': 'brown',
  '#D91A1A': 'red',
  '#6142B8': 'purple',
  '#086F91': 'teal',
  '#FC9E23': 'orange',
  '#4A5156': 'grey',
} as const satisfies Record<(typeof MARK_COLORS)[number], string>;

interface ColorPickerProps {
  value: string;
  onChange: (color: string) => void;
}

export function ColorPicker({ value, onChange }: ColorPickerProps) {
  const { t } = useTranslation();

  return (
    <FormField label={t('unit.marks.color')}>
      <View role="radiogroup" aria-label={t('unit.marks.color')} style={styles.swatches}>
        {MARK_COLORS.map((color) => (
          <View key={color} style={styles.cell}>
            <Touchable
              role="radio"
              label={t(`unit.marks.colors.${COLOR_NAMES[color]}`)}
              aria-checked={color === value}
              onPress={() => onChange(color)}
              style={[styles.swatch, { backgroundColor: color }]}
            >
              {color === value && <Icon icon={faCheck} tint={getReadableTextColor(color)} />}
            </Touchable>
          </View>
        ))}
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.xs },
  cell: { width: '25%', padding: spacing.xs },
  swatch: {
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
  },
});
