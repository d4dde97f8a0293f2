import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  DateTimeField,
  Screen,
  BackHeader,
  SubmitButton,
  SwitchField,
  TextField,
  useUnsavedChangesGuard,
} from '@/components/ui';
import { useSaveBoardItem } from '@/hooks/useBoard';
import type { ApiSchema } from '@/models/api';
import { useAppNavigation } from '@/navigation/types';
import { ApiError } from '@/services/apiError';

type FormValues = Required<ApiSchema<'BoardItemFieldsInput'>>;

const EMPTY_VALUES = { title: '', body: '', eventAt: null, mandatory: false, deadline: null };

export function BoardItemForm({ item }: { item?: ApiSchema<'BoardItem'> }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { title, body, eventAt, mandatory, deadline } = item ?? EMPTY_VALUES;
  const { control, handleSubmit, formState, setError } = useForm<FormValues>({
    defaultValues: { title, body, eventAt, mandatory, deadline },
  });
  const allowLeave = useUnsavedChangesGuard(formState.isDirty);
  const saveItem = useSaveBoardItem(item?.id);

  const submitForm = handleSubmit((values) =>
    saveItem.mutate(values, {
      onSuccess: () => {
        allowLeave();
        navigation.goBack();
      },
      onError: (error) => {
        if (error instanceof ApiError && error.code === 'DEADLINE_IN_PAST') {
          setError('deadline', { message: t('board.errors.DEADLINE_IN_PAST') });
        }
      },
    }),
  );

  return (
    <Screen
      header={<BackHeader title={t(item ? 'board.form.editTitle' : 'board.form.newTitle')} />}
      footer={
        <SubmitButton
          label={t(item ? 'ui.save' : 'board.form.post')}
          loading={saveItem.isPending}
          onPress={submitForm}
        />
      }
    >
      <TextField
        control={control}
        name="title"
        label={t('board.form.title')}
        rules={{ required: true, maxLength: 120 }}
      />
      <TextField
        control={control}
        name="body"
        label={t('board.form.body')}
        rules={{ maxLength: 4000 }}
        multiline
      />
      <DateTimeField
        control={control}
        name="eventAt"
        label={t('board.eventAt')}
        hint={t('board.form.eventAtHint')}
        clearable
      />
      <SwitchField
        control={control}
        name="mandatory"
        label={t('board.mandatory')}
        hint={t('board.form.mandatoryHint')}
      />
      <DateTimeField
        control={control}
        name="deadline"
        label={t('board.deadline')}
        hint={t('board.form.deadlineHint')}
        rules={{
          validate: (value, values) =>
            Boolean(value) || !values.mandatory || t('board.form.deadlineRequired'),
        }}
        clearable
      />
    </Screen>
  );
}
