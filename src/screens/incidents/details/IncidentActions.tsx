import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { useTranslation } from 'react-i18next';

import { DeleteButton } from '@/components/forms/DeleteButton';
import { IconButton } from '@/components/ui';
import { useDeleteManualTrip } from '@/hooks/useIncidents';
import type { ApiSchema } from '@/models/api';
import { useAppNavigation } from '@/navigation/types';

export function IncidentActions({ incident }: { incident: ApiSchema<'Incident'> }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const deleteTrip = useDeleteManualTrip(incident.id);

  return (
    <>
      <IconButton
        icon={faPen}
        label={t('incidents.report.edit')}
        onPress={() => navigation.navigate('Report', { alarmId: incident.id })}
      />
      {incident.report?.isManual && (
        <DeleteButton
          title={t('incidents.details.deleteTitle')}
          message={t('incidents.details.deleteMessage')}
          isPending={deleteTrip.isPending}
          onConfirm={() =>
            deleteTrip.mutate(undefined, { onSuccess: () => navigation.popTo('Incidents') })
          }
        />
      )}
    </>
  );
}
