import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import {
  useFormState,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BackHeader, Screen, SubmitButton, useUnsavedChangesGuard } from '@/components/ui';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useAppNavigation } from '@/navigation/types';
import { toApiError } from '@/services/apiError';

import { DeleteButton } from './DeleteButton';

export interface FormScreenProps<Values extends FieldValues> {
  title: string;
  form: UseFormReturn<Values>;
  saveMutation: UseMutationResult<unknown, Error, Values>;
  /** Defaults to "Save". */
  submitLabel?: string;
  /** Adds a delete button, which first asks for confirmation with `title` and `message`. */
  deletion?: { title: string; message: string; mutation: UseMutationResult<unknown, Error, void> };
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
  saveMutation,
  submitLabel,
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

  function leaveScreen() {
    allowLeave();
    navigation.goBack();
  }

  function showFieldError(error: Error) {
    const fieldName = errorFields[toApiError(error).code];
    if (fieldName) form.setError(fieldName, { message: getErrorMessage(error) });
  }

  // A callback passed to `mutate` does not run if the user has already left the screen.
  const submitForm = form.handleSubmit((values) =>
    saveMutation.mutate(values, { onSuccess: leaveScreen, onError: showFieldError }),
  );
  const deleteButton = deletion && (
    <DeleteButton
      title={deletion.title}
      message={deletion.message}
      isPending={deletion.mutation.isPending}
      onConfirm={() => deletion.mutation.mutate(undefined, { onSuccess: leaveScreen })}
    />
  );

  return (
    <Screen
      header={<BackHeader title={title} actions={deleteButton} />}
      footer={
        <SubmitButton
          label={submitLabel ?? t('ui.save')}
          loading={saveMutation.isPending}
          disabled={hasUnfinishedUpload}
          onPress={submitForm}
        />
      }
    >
      {children}
    </Screen>
  );
}
