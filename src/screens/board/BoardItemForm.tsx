import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/forms/FormScreen';
import { DateTimeField, SwitchField, TextField } from '@/components/ui';
import { useSaveBoardItem } from '@/hooks/useBoard';
import type { ApiSchema } from '@/models/api';

type FormValues = ApiSchema<'BoardItemFieldsInput'>;

const EMPTY_VALUES = { title: '', body: '', eventAt: null, mandatory: false, deadline: null };

export function BoardItemForm({ item }: { item?: ApiSchema<'BoardItem'> }) {
  const { t } = useTranslation();
  const { title, body, eventAt, mandatory, deadline } = item ?? EMPTY_VALUES;
  const form = useForm<FormValues>({
    defaultValues: { title, body, eventAt, mandatory, deadline },
  });
  const { control } = form;
  const saveMutation = useSaveBoardItem(item?.id);

  function validateDeadline(values: FormValues) {
    if (!values.deadline) return !values.mandatory || t('board.form.deadlineRequired');
    // A stored item may have its deadline after its event, which must not block other edits.
    const areDatesUnchanged = values.deadline === deadline && values.eventAt === eventAt;
    if (!values.eventAt || areDatesUnchanged) return true;
    return (
      Date.parse(values.deadline) <= Date.parse(values.eventAt) ||
      t('board.form.deadlineAfterEvent')
    );
  }

  return (
    <FormScreen
      title={t(item ? 'board.form.editTitle' : 'board.form.newTitle')}
      form={form}
      saveMutation={saveMutation}
      submitLabel={item ? undefined : t('board.form.post')}
      errorFields={{ DEADLINE_IN_PAST: 'deadline' }}
    >
      <TextField
        control={control}
        name="title"
        label={t('board.form.title')}
        rules={{
          validate: (title) => title.trim() !== '' || t('board.form.titleRequired'),
          maxLength: 120,
        }}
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
        rules={{ deps: 'deadline' }}
        clearable
      />
      <SwitchField
        control={control}
        name="mandatory"
        label={t('board.mandatory')}
        hint={t('board.form.mandatoryHint')}
        rules={{ deps: 'deadline' }}
      />
      <DateTimeField
        control={control}
        name="deadline"
        label={t('board.deadline')}
        hint={t('board.form.deadlineHint')}
        rules={{ validate: (_deadline, values) => validateDeadline(values) }}
        clearable
      />
    </FormScreen>
  );
}
