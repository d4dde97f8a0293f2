import { faFileLines } from '@fortawesome/free-solid-svg-icons/faFileLines';
import { faPaperclip } from '@fortawesome/free-solid-svg-icons/faPaperclip';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useTranslation } from 'react-i18next';

import {
  Button,
  FormField,
  IconButton,
  Row,
  RowAction,
  RowGroup,
  showToast,
} from '@/components/ui';
import { UploadStatus } from '@/components/UploadStatus';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Upload } from '@/hooks/useUpload';
import { useDeviceServices } from '@/services/device/DeviceServicesContext';

interface DocumentFieldProps {
  upload: Upload;
  isAttached: boolean;
  onRemove: () => void;
}

export function DocumentField({ upload, isAttached, onRemove }: DocumentFieldProps) {
  const { t } = useTranslation();
  const { files } = useDeviceServices();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();

  const pickDocument = async () => {
    try {
      const file = await files.pickDocument();
      if (file) upload.upload(file);
    } catch (error) {
      showToast({ message: getErrorMessage(error), tone: 'danger' });
    }
  };

  return (
    <FormField
      label={t('unit.qualifications.document')}
      hint={t('unit.qualifications.documentHint')}
    >
      <UploadStatus upload={upload} />
      {isAttached && (
        <RowGroup>
          <Row
            icon={faFileLines}
            title={upload.file?.name ?? t('unit.qualifications.attachedDocument')}
            trailing={
              <RowAction>
                <IconButton
                  icon={faXmark}
                  color="textSecondary"
                  label={t('unit.qualifications.removeDocument')}
                  onPress={onRemove}
                />
              </RowAction>
            }
          />
        </RowGroup>
      )}
      {!isAttached && !upload.isUnfinished && (
        <Button
          variant="tonal"
          icon={faPaperclip}
          label={t('unit.qualifications.attachDocument')}
          disabled={!isOnline}
          onPress={pickDocument}
        />
      )}
    </FormField>
  );
}
