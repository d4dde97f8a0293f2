import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { faImages } from '@fortawesome/free-solid-svg-icons/faImages';
import { useTranslation } from 'react-i18next';

import { showActionMenu, showToast } from '@/components/ui';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useHasPhoneFeatures } from '@/hooks/usePhoneFeatures';
import { useDeviceServices } from '@/services/device/DeviceServicesContext';
import type { PickedFile } from '@/services/device/files';

/** Returns a function that asks for the photo's source and opens that picker. */
export function usePhotoPicker(onPicked: (file: PickedFile) => void): () => void {
  const { t } = useTranslation();
  const { files } = useDeviceServices();
  const getErrorMessage = useErrorMessage();
  const hasCamera = useHasPhoneFeatures();

  const pickPhoto = async (source: 'camera' | 'library') => {
    try {
      const file = await files.pickImage(source);
      if (file) onPicked(file);
    } catch (error) {
      showToast({ message: getErrorMessage(error), tone: 'danger' });
    }
  };

  if (!hasCamera) return () => void pickPhoto('library');
  return () =>
    showActionMenu({
      title: t('unit.upload.addPhoto'),
      actions: [
        { label: t('unit.upload.camera'), icon: faCamera, onPress: () => pickPhoto('camera') },
        { label: t('unit.upload.library'), icon: faImages, onPress: () => pickPhoto('library') },
      ],
    });
}
