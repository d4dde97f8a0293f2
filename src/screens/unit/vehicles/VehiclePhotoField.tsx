import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useTranslation } from 'react-i18next';

import { Button, IconButton, Stack } from '@/components/ui';
import { UploadStatus } from '@/components/UploadStatus';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePhotoPicker } from '@/hooks/usePhotoPicker';
import type { Upload } from '@/hooks/useUpload';

import { MediaImage } from '../MediaImage';

interface VehiclePhotoFieldProps {
  photoUrl: string | null;
  upload: Upload;
  onRemove: () => void;
}

export function VehiclePhotoField({ photoUrl, upload, onRemove }: VehiclePhotoFieldProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const pickPhoto = usePhotoPicker(upload.upload);

  if (upload.isUnfinished) return <UploadStatus upload={upload} />;
  return (
    <Stack gap="sm">
      {photoUrl && <MediaImage url={photoUrl} label={t('unit.photos.editTitle')} />}
      <Stack direction="row" gap="sm">
        <Button
          fill
          variant="tonal"
          icon={faCamera}
          label={t(photoUrl ? 'unit.vehicles.changePhoto' : 'unit.upload.addPhoto')}
          disabled={!isOnline}
          onPress={pickPhoto}
        />
        {photoUrl && (
          <IconButton
            icon={faXmark}
            variant="filled"
            label={t('unit.vehicles.removePhoto')}
            onPress={onRemove}
          />
        )}
      </Stack>
    </Stack>
  );
}
