import { faFileLines } from '@fortawesome/free-solid-svg-icons/faFileLines';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Button, Card, Icon, ProgressBar, Stack } from '@/components/ui';
import { radii } from '@/constants/theme';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import type { Upload } from '@/hooks/useUpload';

/** Shows the progress of an upload, or its failure with a retry. Empty in any other state. */
export function UploadStatus({ upload }: { upload: Upload }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { file, error } = upload;
  if (!file || !upload.isUnfinished) return null;

  return (
    <Card>
      <Stack direction="row">
        {file.mimeType.startsWith('image/') ? (
          <Image source={file.uri} accessibilityLabel="" style={styles.preview} />
        ) : (
          <Icon icon={faFileLines} size={28} color="textSecondary" />
        )}
        <Stack fill gap="xs">
          <AppText variant="label" color={error ? 'danger' : 'text'} aria-live="polite">
            {t(error ? 'unit.upload.failed' : 'unit.upload.sending')}
          </AppText>
          {error ? (
            <AppText variant="meta" color="textSecondary" role="alert">
              {getErrorMessage(error)}
            </AppText>
          ) : (
            <ProgressBar value={upload.progress} label={file.name} />
          )}
        </Stack>
      </Stack>
      {error && (
        <Stack gap="xs">
          <Button variant="tonal" label={t('unit.upload.retry')} onPress={upload.retry} />
          <Button variant="plain" label={t('unit.upload.discard')} onPress={upload.discard} />
        </Stack>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  preview: { width: 56, height: 56, borderRadius: radii.tile },
});
