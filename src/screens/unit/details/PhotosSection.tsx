import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faStar } from '@fortawesome/free-solid-svg-icons/faStar';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptySection } from '@/components/EmptySection';
import {
  Chip,
  IconButton,
  OfflineEditNotice,
  Section,
  Touchable,
  useUnsavedChangesGuard,
} from '@/components/ui';
import { UploadStatus } from '@/components/UploadStatus';
import { spacing } from '@/constants/theme';
import { useActiveMembership } from '@/hooks/useActiveMembership';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePhotoPicker } from '@/hooks/usePhotoPicker';
import { useSaveMutation } from '@/hooks/useSaveMutation';
import { useUpload } from '@/hooks/useUpload';
import type { ApiSchema } from '@/models/api';
import { useAppNavigation } from '@/navigation/types';
import { addPhoto } from '@/services/brigadeDetailsService';

import { useUnitQueryKeys } from '../form/useUnitQueryKeys';
import { MediaImage } from '../MediaImage';
import { TileGrid } from '../TileGrid';

type Photo = ApiSchema<'Photo'>;

const TILE_ASPECT_RATIO = 4 / 3;

function PhotoTile({ photo, index }: { photo: Photo; index: number }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isAdmin } = useActiveMembership();
  const label = photo.caption ?? t('unit.photos.label', { number: index + 1 });
  const imageProps = { url: photo.thumbnailUrl, aspectRatio: TILE_ASPECT_RATIO };

  if (!isAdmin) return <MediaImage {...imageProps} label={label} />;
  return (
    <Touchable
      label={label}
      onPress={() => navigation.navigate('PhotoForm', { photoId: photo.id })}
    >
      <MediaImage {...imageProps} />
      {index === 0 && (
        <View style={styles.coverChip}>
          <Chip size="small" tone="accent" icon={faStar} label={t('unit.photos.cover')} />
        </View>
      )}
    </Touchable>
  );
}

export function PhotosSection({ photos }: { photos: Photo[] }) {
  const { t } = useTranslation();
  const { brigadeId, isAdmin } = useActiveMembership();
  const isOnline = useIsOnline();
  const addMutation = useSaveMutation({
    mutationFn: (mediaId: string) => addPhoto(brigadeId, mediaId),
    invalidates: useUnitQueryKeys(),
    successMessage: t('unit.photos.added'),
    showsErrorToast: false,
  });
  const upload = useUpload('photo', (media) => addMutation.mutateAsync(media.id));
  const pickPhoto = usePhotoPicker(upload.upload);
  useUnsavedChangesGuard(upload.isUnfinished);

  return (
    <Section
      title={t('unit.photos.title')}
      action={
        isAdmin && (
          <IconButton
            icon={faPlus}
            label={t('unit.upload.addPhoto')}
            disabled={!isOnline || upload.isUnfinished}
            onPress={pickPhoto}
          />
        )
      }
    >
      {isAdmin && <OfflineEditNotice />}
      <UploadStatus upload={upload} />
      {photos.length === 0 ? (
        <EmptySection message={t('unit.photos.empty')} />
      ) : (
        <TileGrid minTileWidth={130}>
          {photos.map((photo, index) => (
            <PhotoTile key={photo.id} photo={photo} index={index} />
          ))}
        </TileGrid>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  coverChip: { position: 'absolute', top: spacing.sm, left: spacing.sm },
});
