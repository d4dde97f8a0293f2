import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui';

interface IntegerFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
  min: number;
  max: number;
  required?: boolean;
}

/** The value is the typed text: digits within the range, or empty unless `required`. */
export function IntegerField<Values extends FieldValues>({
  min,
  max,
  required,
  ...fieldProps
}: IntegerFieldProps<Values>) {
  const { t } = useTranslation();
  const message = t('unit.form.integerRange', { min, max });

  return (
    <TextField
      {...fieldProps}
      inputMode="numeric"
      maxLength={String(max).length}
      rules={{
        required,
        pattern: { value: /^\s*\d+\s*$/, message },
        min: { value: min, message },
        max: { value: max, message },
      }}
    />
  );
}
