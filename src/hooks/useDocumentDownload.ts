import { useMutation } from '@tanstack/react-query';

import { showToast } from '@/components/ui';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useLanguage } from '@/hooks/useLanguage';
import { getDocumentPath, type MemberKey, type Qualification } from '@/services/crewService';
import { useDeviceServices } from '@/services/device/DeviceServicesContext';

const FILE_EXTENSIONS = { 'application/pdf': 'pdf', 'image/jpeg': 'jpg' };

/** Downloads the document of `qualification` and passes it to the system's share sheet. */
export function useDocumentDownload(member: MemberKey, qualification: Qualification) {
  const { files } = useDeviceServices();
  const language = useLanguage();
  const getErrorMessage = useErrorMessage();

  return useMutation({
    networkMode: 'always',
    mutationFn: ({ mimeType }: NonNullable<Qualification['document']>) =>
      files.shareDownload({
        path: getDocumentPath(member, qualification.id),
        fileName: `${qualification.name[language]}.${FILE_EXTENSIONS[mimeType]}`,
        mimeType,
      }),
    onError: (error) => showToast({ message: getErrorMessage(error), tone: 'danger' }),
  });
}
