import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { REQUIRED_TEXT } from '@/components/forms/rules';
import { ChoiceField, TextField } from '@/components/ui';
import { useActiveMembership } from '@/hooks/useActiveMembership';
import { useUpload } from '@/hooks/useUpload';
import { deleteVehicle, saveVehicle, type Vehicle } from '@/services/vehicleService';

import { IntegerField } from '../form/IntegerField';
import { UnitFormScreen } from '../form/UnitFormScreen';
import { VehiclePhotoField } from './VehiclePhotoField';

const LICENCE_CATEGORIES: Vehicle['licenceCategory'][] = ['B', 'C'];
const USUAL_SEAT_COUNT = 6;

export function VehicleForm({ title, vehicle }: { title: string; vehicle?: Vehicle }) {
  const { t } = useTranslation();
  const { brigadeId } = useActiveMembership();
  const form = useForm({
    defaultValues: {
      name: vehicle?.name ?? '',
      callsign: vehicle?.callsign ?? '',
      seats: String(vehicle?.seats ?? USUAL_SEAT_COUNT),
      licenceCategory: vehicle?.licenceCategory ?? 'C',
      photo: { id: vehicle?.photoId ?? null, url: vehicle?.photoUrl ?? null },
    },
  });
  const { control } = form;
  const { field: photoField } = useController({ control, name: 'photo' });
  const upload = useUpload('photo', ({ id, url }) => photoField.onChange({ id, url }));

  return (
    <UnitFormScreen
      title={title}
      form={form}
      save={({ seats, photo, ...fields }) =>
        saveVehicle(brigadeId, vehicle?.id, { ...fields, seats: Number(seats), photoId: photo.id })
      }
      hasUnfinishedUpload={upload.isUnfinished}
      deletion={
        vehicle && {
          title: t('unit.vehicles.deleteTitle', { name: vehicle.name }),
          message: t('unit.vehicles.deleteMessage'),
          request: () => deleteVehicle(brigadeId, vehicle.id),
        }
      }
    >
      <VehiclePhotoField
        photoUrl={photoField.value.url}
        upload={upload}
        onRemove={() => photoField.onChange({ id: null, url: null })}
      />
      <TextField
        control={control}
        name="name"
        label={t('unit.vehicles.name')}
        placeholder={t('unit.vehicles.namePlaceholder')}
        rules={REQUIRED_TEXT}
        maxLength={60}
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="callsign"
        label={t('unit.vehicles.callsign')}
        placeholder={t('unit.vehicles.callsignPlaceholder')}
        maxLength={20}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <IntegerField
        control={control}
        name="seats"
        label={t('unit.vehicles.seats')}
        min={1}
        max={60}
        required
      />
      <ChoiceField
        control={control}
        name="licenceCategory"
        label={t('unit.vehicles.licence')}
        hint={t('unit.vehicles.licenceHint')}
        options={LICENCE_CATEGORIES.map((category) => ({
          value: category,
          label: t('unit.vehicles.licenceCategory', { category }),
        }))}
      />
    </UnitFormScreen>
  );
}
