import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormLoader } from '@/components/forms/FormLoader';
import { SwitchField, TextField } from '@/components/ui';
import { useActiveMembership } from '@/hooks/useActiveMembership';
import { useBrigadeCard } from '@/hooks/useBrigadeCard';
import type { ApiSchema } from '@/models/api';
import type { ScreenProps } from '@/navigation/types';
import { deletePhoto, updatePhoto } from '@/services/brigadeDetailsService';

import { UnitFormScreen } from '../form/UnitFormScreen';
import { MediaImage } from '../MediaImage';

function PhotoForm({ photo, isCover }: { photo: ApiSchema<'Photo'>; isCover: boolean }) {
  const { t } = useTranslation();
  const { brigadeId } = useActiveMembership();
  const form = useForm({ defaultValues: { caption: photo.caption ?? '', isCover } });

  return (
    <UnitFormScreen
      title={t('unit.photos.editTitle')}
      form={form}
      save={(values) => updatePhoto(brigadeId, photo.id, values)}
      deletion={{
        title: t('unit.photos.deleteTitle'),
        message: t('unit.photos.deleteMessage'),
        request: () => deletePhoto(brigadeId, photo.id),
      }}
    >
      <MediaImage url={photo.url} aspectRatio={3 / 2} label={t('unit.photos.editTitle')} />
      <TextField
        control={form.control}
        name="caption"
        label={t('unit.photos.caption')}
        maxLength={120}
      />
      <SwitchField
        control={form.control}
        name="isCover"
        label={t('unit.photos.makeCover')}
        hint={t('unit.photos.makeCoverHint')}
        disabled={isCover}
      />
    </UnitFormScreen>
  );
}

export function PhotoFormScreen({ route }: ScreenProps<'PhotoForm'>) {
  const { t } = useTranslation();
  const brigadeQuery = useBrigadeCard(useActiveMembership().brigadeId);

  return (
    <FormLoader title={t('unit.photos.editTitle')} query={brigadeQuery}>
      {({ photos }) => {
        const photo = photos.find(({ id }) => id === route.params.photoId);
        return photo && <PhotoForm photo={photo} isCover={photo === photos[0]} />;
      }}
    </FormLoader>
  );
}
