import type { ReactNode } from 'react';
import {
  useFormState,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Screen, BackHeader, SubmitButton, useUnsavedChangesGuard } from '@/components/ui';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useSaveMutation } from '@/hooks/useSaveMutation';
import { useAppNavigation } from '@/navigation/types';
import { toApiError } from '@/services/apiError';

import { useUnitQueryKeys } from '../useUnitQueryKeys';
import { DeleteButton, type Deletion } from './DeleteButton';

interface FormScreenProps<Values extends FieldValues> {
  title: string;
  form: UseFormReturn<Values>;
  save: (values: Values) => Promise<unknown>;
  deletion?: Deletion;
  /** Maps an API error code to the field that shows its message. */
  errorFields?: Record<string, FieldPath<Values>>;
  /** Saving waits until a picked file is uploaded or discarded. */
  hasUnfinishedUpload?: boolean;
  children: ReactNode;
}

/** Goes back after a save or a deletion. A failed save leaves the form as it was. */
export function FormScreen<Values extends FieldValues>({
  title,
  form,
  save,
  deletion,
  errorFields = {},
  hasUnfinishedUpload = false,
  children,
}: FormScreenProps<Values>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const getErrorMessage = useErrorMessage();
  const { isDirty } = useFormState({ control: form.control });
  const allowLeave = useUnsavedChangesGuard(isDirty || hasUnfinishedUpload);
  const mutation = useSaveMutation({
    mutationFn: save,
    invalidates: useUnitQueryKeys(),
    successMessage: t('ui.saved'),
    onError: (error) => {
      const fieldName = errorFields[toApiError(error).code];
      if (fieldName) form.setError(fieldName, { message: getErrorMessage(error) });
    },
  });

  const leaveScreen = () => {
    allowLeave();
    navigation.goBack();
  };
  // A callback passed to `mutate` does not run if the user has already left the screen.
  const submit = form.handleSubmit((values) => mutation.mutate(values, { onSuccess: leaveScreen }));

  return (
    <Screen
      header={
        <BackHeader
          title={title}
          actions={deletion && <DeleteButton {...deletion} onDeleted={leaveScreen} />}
        />
      }
      footer={
        <SubmitButton
          label={t('ui.save')}
          loading={mutation.isPending}
          disabled={hasUnfinishedUpload}
          onPress={submit}
        />
      }
    >
      {children}
    </Screen>
  );
}
