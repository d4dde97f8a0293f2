import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AvatarEditor } from '@/components/AvatarEditor';
import { Stack, SubmitButton, TextField, useUnsavedChangesGuard } from '@/components/ui';
import { useUpdateProfile } from '@/hooks/useAccount';
import type { ApiSchema } from '@/models/api';

const MIN_NAME_LENGTH = 2;
const MAX_NAME_LENGTH = 60;

interface ProfileFormProps {
  me: ApiSchema<'Me'>;
  submitLabel: string;
  onSaved?: () => void;
}

export function ProfileForm({ me, submitLabel, onSaved }: ProfileFormProps) {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { displayName: me.displayName },
  });
  const displayName = useWatch({ control, name: 'displayName' });
  const profileUpdate = useUpdateProfile();
  const allowLeave = useUnsavedChangesGuard(formState.isDirty);

  const submit = handleSubmit((values) =>
    profileUpdate.mutate(values, {
      onSuccess: () => {
        allowLeave();
        onSaved?.();
      },
    }),
  );

  return (
    <>
      <AvatarEditor name={displayName} avatarUrl={me.avatarUrl} />
      <TextField
        control={control}
        name="displayName"
        label={t('auth.profile.name')}
        rules={{
          validate: (name) =>
            name.trim().length >= MIN_NAME_LENGTH || t('auth.profile.nameInvalid'),
        }}
        maxLength={MAX_NAME_LENGTH}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={() => void submit()}
      />
      <Stack style={styles.submit}>
        <SubmitButton label={submitLabel} loading={profileUpdate.isPending} onPress={submit} />
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({ submit: { marginTop: 'auto' } });
