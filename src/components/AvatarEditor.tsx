import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { useTranslation } from 'react-i18next';

import { Avatar, Button, confirmAction, IconButton, Stack } from '@/components/ui';
import { UploadStatus } from '@/components/UploadStatus';
import { resolveApiUrl } from '@/constants/config';
import { useUpdateProfile } from '@/hooks/useAccount';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePhotoPicker } from '@/hooks/usePhotoPicker';
import { useUpload } from '@/hooks/useUpload';

/** Saves the photo as soon as it is picked, independently of the form around it. */
export function AvatarEditor({ name, avatarUrl }: { name: string; avatarUrl: string | null }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const profileUpdate = useUpdateProfile();
  const upload = useUpload('photo', ({ id }) => profileUpdate.mutateAsync({ avatarMediaId: id }));
  const pickPhoto = usePhotoPicker(upload.upload);
  const isDisabled = !isOnline || upload.status === 'pending';

  async function confirmRemoval() {
    const isConfirmed = await confirmAction({
      title: t('auth.profile.removePhotoTitle'),
      confirmLabel: t('ui.delete'),
      destructive: true,
    });
    if (isConfirmed) profileUpdate.mutate({ avatarMediaId: null });
  }

  return (
    <Stack>
      <Stack align="center">
        <Avatar name={name} imageUrl={avatarUrl && resolveApiUrl(avatarUrl)} size={104} />
        <Stack direction="row" gap="xs" justify="center" wrap>
          <Button
            variant="tonal"
            icon={faCamera}
            label={t(avatarUrl ? 'auth.profile.changePhoto' : 'auth.profile.addPhoto')}
            disabled={isDisabled}
            onPress={pickPhoto}
          />
          {avatarUrl && (
            <IconButton
              icon={faTrash}
              color="danger"
              label={t('auth.profile.removePhoto')}
              disabled={isDisabled}
              onPress={confirmRemoval}
            />
          )}
        </Stack>
      </Stack>
      <UploadStatus upload={upload} />
    </Stack>
  );
}
