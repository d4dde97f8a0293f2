import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CopyableValue } from '@/components/CopyableValue';
import { Button, Notice, Sheet, SubmitButton, TextField } from '@/components/ui';
import { useActiveMembership } from '@/hooks/useActiveMembership';
import { useCreateIntakeKey } from '@/hooks/useIntakeKeys';

const MAX_NAME_LENGTH = 60;

export function NewIntakeKeySheet({ visible, onClose }: { visible: boolean; onClose(): void }) {
  const { t } = useTranslation();
  const createKey = useCreateIntakeKey(useActiveMembership().brigadeId);
  const { control, handleSubmit, reset } = useForm({ defaultValues: { name: '' } });
  const createdKey = createKey.data;

  function handleClose() {
    if (createdKey) reset();
    createKey.reset();
    onClose();
  }

  return (
    <Sheet
      visible={visible}
      title={createdKey?.name ?? t('alarm.intake.create')}
      onClose={handleClose}
    >
      {createdKey ? (
        <>
          <Notice tone="warning" message={t('alarm.intake.shownOnce')} />
          <CopyableValue label={t('alarm.intake.key')} value={createdKey.key} />
          <CopyableValue
            label={t('alarm.intake.url')}
            value={createdKey.url}
            hint={t('alarm.intake.usage')}
          />
          <Button label={t('alarm.intake.done')} onPress={onClose} />
        </>
      ) : (
        <>
          <TextField
            control={control}
            name="name"
            label={t('alarm.intake.name')}
            placeholder={t('alarm.intake.namePlaceholder')}
            maxLength={MAX_NAME_LENGTH}
            rules={{ required: true }}
          />
          <SubmitButton
            label={t('alarm.intake.generate')}
            loading={createKey.isPending}
            onPress={handleSubmit((values) => createKey.mutate(values))}
          />
        </>
      )}
    </Sheet>
  );
}
