import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Stack, SubmitButton, TextField, useUnsavedChangesGuard } from '@/components/ui';
import { useSubmitJoinRequest } from '@/hooks/useJoinStatus';

const MAX_NOTE_LENGTH = 500;

export function JoinForm({ brigadeId, hasAdmin }: { brigadeId: string; hasAdmin: boolean }) {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm({ defaultValues: { note: '' } });
  const submission = useSubmitJoinRequest(brigadeId);
  useUnsavedChangesGuard(formState.isDirty);

  return (
    <>
      <TextField
        control={control}
        name="note"
        label={t(hasAdmin ? 'auth.join.note' : 'auth.join.operatorNote')}
        placeholder={t(
          hasAdmin ? 'auth.join.notePlaceholder' : 'auth.join.operatorNotePlaceholder',
        )}
        hint={t('auth.join.noteHint')}
        maxLength={MAX_NOTE_LENGTH}
        multiline
      />
      <Stack style={styles.submit}>
        <SubmitButton
          label={t('auth.join.submit')}
          loading={submission.isPending}
          onPress={handleSubmit(({ note }) => submission.mutate(note))}
        />
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({ submit: { marginTop: 'auto' } });
