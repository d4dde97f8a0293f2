import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getStationIcon, PositionPicker } from '@/components/map';
import { FormField } from '@/components/ui';
import { useActiveMembership } from '@/hooks/useActiveMembership';
import { useBrigadeCard } from '@/hooks/useBrigadeCard';
import type { ApiSchema } from '@/models/api';
import { updateBrigade } from '@/services/brigadeDetailsService';

import { FormLoader } from '../form/FormLoader';
import { FormScreen } from '../form/FormScreen';
import { IntegerField } from '../form/IntegerField';

function StationForm({ brigade }: { brigade: ApiSchema<'BrigadeCard'> }) {
  const { t } = useTranslation();
  const position = { lat: brigade.lat, lng: brigade.lng };
  const form = useForm({
    defaultValues: { position, minimumCrewCount: String(brigade.minimumCrewCount) },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'position' });

  return (
    <FormScreen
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
    </FormScreen>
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
