import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormLoader } from '@/components/forms/FormLoader';
import { getStationIcon, PositionPicker } from '@/components/map';
import { FormField } from '@/components/ui';
import { useActiveMembership } from '@/hooks/useActiveMembership';
import { useBrigadeCard } from '@/hooks/useBrigadeCard';
import type { ApiSchema } from '@/models/api';
import { updateBrigade } from '@/services/brigadeDetailsService';

import { IntegerField } from '../form/IntegerField';
import { UnitFormScreen } from '../form/UnitFormScreen';

function StationForm({ brigade }: { brigade: ApiSchema<'BrigadeCard'> }) {
  const { t } = useTranslation();
  const position = { lat: brigade.lat, lng: brigade.lng };
  const form = useForm({
    defaultValues: { position, minimumCrewCount: String(brigade.minimumCrewCount) },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'position' });

  return (
    <UnitFormScreen
      title={t('unit.station.title')}
      form={form}
      save={(values) =>
        updateBrigade(brigade.id, { ...values, minimumCrewCount: Number(values.minimumCrewCount) })
      }
      errorFields={{ STATION_OUTSIDE_POLAND: 'position' }}
    >
      <FormField
        label={t('unit.station.map')}
        hint={t('unit.station.positionHint')}
        error={fieldState.error?.message}
      >
        <PositionPicker
          value={field.value}
          onChange={field.onChange}
          initialCenter={position}
          icon={getStationIcon(brigade)}
        />
      </FormField>
      <IntegerField
        control={form.control}
        name="minimumCrewCount"
        label={t('unit.station.minimumCrew')}
        hint={t('unit.station.minimumCrewHint')}
        min={2}
        max={12}
        required
      />
    </UnitFormScreen>
  );
}

export function StationFormScreen() {
  const { t } = useTranslation();
  const brigadeQuery = useBrigadeCard(useActiveMembership().brigadeId);

  return (
    <FormLoader title={t('unit.station.title')} query={brigadeQuery}>
      {(brigade) => <StationForm brigade={brigade} />}
    </FormLoader>
  );
}
