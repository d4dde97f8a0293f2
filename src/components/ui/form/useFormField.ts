import {
  useController,
  type Control,
  type FieldError,
  type FieldPath,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

export interface FieldProps<Values extends FieldValues, Name extends FieldPath<Values>> {
  control: Control<Values>;
  name: Name;
  label: string;
  rules?: UseControllerProps<Values, Name>['rules'];
  hint?: string;
}

/** Binds a field and supplies a translated message for a rule that declares none. */
export function useFormField<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  rules,
}: Pick<FieldProps<Values, Name>, 'control' | 'name' | 'rules'>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name, rules });

  function getMessage(error: FieldError): string {
    if (error.message) return error.message;
    if (error.type === 'required') return t('ui.form.required');
    if (error.type !== 'maxLength') return t('ui.form.invalid');
    return t('ui.form.tooLong', { limit: rules?.maxLength, length: String(field.value).length });
  }

  return { ...field, error: fieldState.error && getMessage(fieldState.error) };
}
