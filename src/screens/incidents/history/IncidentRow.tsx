import { useTranslation } from 'react-i18next';

import { IncidentClassTile } from '@/components/IncidentClassTile';
import { Row } from '@/components/ui';
import { useDateFormat } from '@/hooks/useDateFormat';
import type { ApiSchema } from '@/models/api';
import { useIsDetailRoute } from '@/navigation/detailRoute';
import { useAppNavigation } from '@/navigation/types';

import { IncidentFlags, listIncidentFlags } from '../IncidentFlags';

export function getIncidentRouteName({ status }: ApiSchema<'IncidentSummary'>) {
  return status === 'active' ? 'LiveAlarm' : 'Incident';
}

export function IncidentRow({ incident }: { incident: ApiSchema<'IncidentSummary'> }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isDetailRoute = useIsDetailRoute();
  const { formatPattern } = useDateFormat();
  const time = formatPattern(incident.createdAt, 'd MMM, HH:mm');
  const subtitle = [time, incident.address].filter(Boolean).join(' · ');
  const flagLabels = listIncidentFlags(incident).map((flag) => t(`incidents.${flag}`));

  return (
    <Row
      emphasized
      chevron={false}
      title={incident.type}
      subtitle={subtitle}
      label={[incident.type, subtitle, ...flagLabels].join(', ')}
      trailing={<IncidentClassTile incidentClass={incident.incidentClass} />}
      selected={isDetailRoute('Incident', { alarmId: incident.id })}
      onPress={() => navigation.navigate(getIncidentRouteName(incident), { alarmId: incident.id })}
    >
      <IncidentFlags incident={incident} />
    </Row>
  );
}
