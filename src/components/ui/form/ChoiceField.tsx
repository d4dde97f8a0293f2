import type { FieldPath, FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import type { IconDefinition } from '../Icon';
import type { Option } from '../SegmentedControl';
import { ToggleChip } from '../ToggleChip';
import { FormField } from './FormField';
import { useFormField, type FieldProps } from './useFormField';

interface ChoiceProps {
  options: readonly (Option<string | number> & { icon?: IconDefinition })[];
  /** The field's value is then an array. */
  multiple?: boolean;
}

function toggleItem(items: unknown[], item: unknown): unknown[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

export function ChoiceField<Values extends FieldValues, Name extends FieldPath<Values>>(
  props: FieldProps<Values, Name> & ChoiceProps,
) {
  const { label, hint, options, multiple } = props;
  const { value, onChange, error } = useFormField(props);
  const selectedValues: unknown[] = [value ?? []].flat();

  return (
    <FormField label={label} error={error} hint={hint}>
      <View role={multiple ? 'group' : 'radiogroup'} aria-label={label} style={styles.chips}>
        {options.map((option) => (
          <ToggleChip
            key={option.value}
            role={multiple ? 'checkbox' : 'radio'}
            label={option.label}
            icon={option.icon}
            selected={selectedValues.includes(option.value)}
            onPress={() =>
              onChange(multiple ? toggleItem(selectedValues, option.value) : option.value)
            }
          />
        ))}
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
