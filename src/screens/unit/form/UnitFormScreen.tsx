import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen, type FormScreenProps } from '@/components/forms/FormScreen';
import { useSaveMutation } from '@/hooks/useSaveMutation';

import { useUnitQueryKeys } from './useUnitQueryKeys';

interface UnitFormScreenProps<Values extends FieldValues> extends Omit<
  FormScreenProps<Values>,
  'saveMutation' | 'deletion'
> {
  save: (values: Values) => Promise<unknown>;
  deletion?: { title: string; message: string; request: () => Promise<unknown> };
}

/** A `FormScreen` whose save and deletion show a toast and invalidate the Unit tab's queries. */
export function UnitFormScreen<Values extends FieldValues>({
  save,
  deletion,
  ...screenProps
}: UnitFormScreenProps<Values>) {
  const { t } = useTranslation();
  const invalidates = useUnitQueryKeys();
  const saveMutation = useSaveMutation({
    mutationFn: save,
    invalidates,
    successMessage: t('ui.saved'),
  });
  const deleteMutation = useSaveMutation({
    mutationFn: async () => deletion?.request(),
    invalidates,
    successMessage: t('unit.form.deleted'),
  });

  return (
    <FormScreen
      {...screenProps}
      saveMutation={saveMutation}
      deletion={deletion && { ...deletion, mutation: deleteMutation }}
    />
  );
}
