import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { REQUIRED_TEXT } from '@/components/forms/rules';
import { Button, Notice, Sheet, SubmitButton, TextField } from '@/components/ui';
import { useCreateAccessKey } from '@/hooks/useAccessKeys';

import type { AccessKeyKind } from './accessKeyKind';

const MAX_NAME_LENGTH = 60;

interface NewAccessKeySheetProps {
  kind: AccessKeyKind;
  visible: boolean;
  onClose(): void;
}

export function NewAccessKeySheet({ kind, visible, onClose }: NewAccessKeySheetProps) {
  const { t } = useTranslation();
  const createKey = useCreateAccessKey(kind.resource);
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
      title={createdKey?.name ?? t(`${kind.textKey}.create`)}
      onClose={handleClose}
    >
      {createdKey ? (
        <>
          <Notice tone="warning" message={t(`${kind.textKey}.shownOnce`)} />
          <kind.Credentials createdKey={createdKey} />
          <Button label={t(`${kind.textKey}.done`)} onPress={onClose} />
        </>
      ) : (
        <>
          <TextField
            control={control}
            name="name"
            label={t(`${kind.textKey}.name`)}
            placeholder={t(`${kind.textKey}.namePlaceholder`)}
            maxLength={MAX_NAME_LENGTH}
            rules={REQUIRED_TEXT}
          />
          <SubmitButton
            label={t(`${kind.textKey}.generate`)}
            loading={createKey.isPending}
            onPress={handleSubmit((values) => createKey.mutate(values))}
          />
        </>
      )}
    </Sheet>
  );
}
