import { Picker } from '@react-native-picker/picker';
import type { FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createStyles, fontFamilies, radii, sizes, spacing, useTheme } from '@/constants/theme';

import type { Option } from '../SegmentedControl';
import { FormField } from './FormField';
import { InputFrame } from './InputFrame';
import { useFormField, type FieldProps } from './useFormField';

const NO_SELECTION = '';

export function SelectField<Values extends FieldValues, Name extends FieldPath<Values>>(
  props: FieldProps<Values, Name> & { options: readonly Option<string | number>[] },
) {
  const { label, hint, options } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation();
  const { value, onChange, error } = useFormField(props);
  const selectedOption = options.find((option) => option.value === value);

  // Picker reports strings in a browser, so the option's own value is looked up.
  const selectOption = (pickedValue: string) =>
    onChange(options.find((option) => String(option.value) === pickedValue)?.value ?? value);

  return (
    <FormField label={label} error={error} hint={hint}>
      <InputFrame hasError={Boolean(error)}>
        <Picker
          aria-label={label}
          prompt={label}
          selectedValue={String(selectedOption?.value ?? NO_SELECTION)}
          onValueChange={selectOption}
          dropdownIconColor={colors.textSecondary}
          style={styles.picker}
          itemStyle={styles.wheel}
        >
          {!selectedOption && <Picker.Item label={t('ui.form.choose')} value={NO_SELECTION} />}
          {options.map((option) => (
            <Picker.Item key={option.value} label={option.label} value={String(option.value)} />
          ))}
        </Picker>
      </InputFrame>
    </FormField>
  );
}

const useStyles = createStyles(({ colors }) => ({
  picker: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    marginRight: spacing.sm,
    paddingLeft: 10,
    borderWidth: 0,
    borderRadius: radii.card,
    fontFamily: fontFamilies.medium,
    fontSize: 16,
    color: colors.text,
    backgroundColor: colors.background,
  },
  wheel: { height: 132, fontFamily: fontFamilies.medium, fontSize: 16, color: colors.text },
}));
