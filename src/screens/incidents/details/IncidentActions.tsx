import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { useTranslation } from 'react-i18next';

import { confirmAction, IconButton } from '@/components/ui';
import { useDeleteManualTrip } from '@/hooks/useIncidents';
import type { ApiSchema } from '@/models/api';
import { useAppNavigation } from '@/navigation/types';

export function IncidentActions({ incident }: { incident: ApiSchema<'Incident'> }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const deleteTrip = useDeleteManualTrip(incident.id);

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: t('incidents.details.deleteTitle'),
      message: t('incidents.details.deleteMessage'),
      confirmLabel: t('ui.delete'),
      destructive: true,
    });
    if (!isConfirmed) return;
    deleteTrip.mutate(undefined, { onSuccess: () => navigation.popTo('Incidents') });
  }

  return (
    <>
      <IconButton
        icon={faPen}
        label={t('incidents.report.edit')}
        onPress={() => navigation.navigate('Report', { alarmId: incident.id })}
      />
      {incident.report?.isManual && (
        <IconButton
          icon={faTrash}
          color="danger"
          label={t('ui.delete')}
          onPress={confirmDeletion}
        />
      )}
    </>
  );
}
