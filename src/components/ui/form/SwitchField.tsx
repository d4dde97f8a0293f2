import type { FieldPath, FieldValues } from 'react-hook-form';

import { RowGroup } from '../RowGroup';
import { SwitchRow } from '../SwitchRow';
import { FormField } from './FormField';
import { useFormField, type FieldProps } from './useFormField';

export function SwitchField<Values extends FieldValues, Name extends FieldPath<Values>>(
  props: FieldProps<Values, Name> & { disabled?: boolean },
) {
  const { value, onChange, error } = useFormField(props);

  return (
    <FormField error={error}>
      <RowGroup>
        <SwitchRow
          title={props.label}
          subtitle={props.hint}
          disabled={props.disabled}
          value={Boolean(value)}
          onValueChange={onChange}
        />
      </RowGroup>
    </FormField>
  );
}
