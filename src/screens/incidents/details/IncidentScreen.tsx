import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { useTranslation } from 'react-i18next';

import { BackHeader, Button, QueryView, Screen } from '@/components/ui';
import { useActiveMembership } from '@/hooks/useActiveMembership';
import { useIncident } from '@/hooks/useIncidents';
import type { ScreenProps } from '@/navigation/types';

import { IncidentActions } from './IncidentActions';
import { IncidentHeading } from './IncidentHeading';
import { IncidentMap } from './IncidentMap';
import { IncidentResponses } from './IncidentResponses';
import { IncidentTimeline } from './IncidentTimeline';
import { ReportSection } from './ReportSection';
import { TripSummary } from './TripSummary';

export function IncidentScreen({ route, navigation }: ScreenProps<'Incident'>) {
  const { t } = useTranslation();
  const { isCommander } = useActiveMembership();
  const { alarmId } = route.params;
  const query = useIncident(alarmId);
  const actions = isCommander && query.data?.report && <IncidentActions incident={query.data} />;
  const canWriteReport = isCommander && query.data?.report === null && !query.data.isTest;
  const footer = canWriteReport && (
    <Button
      icon={faPen}
      label={t('incidents.report.write')}
      onPress={() => navigation.navigate('Report', { alarmId })}
    />
  );

  return (
    <Screen
      header={<BackHeader title={t('incidents.details.title')} actions={actions} />}
      footer={footer}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {(incident) => (
          <>
            <IncidentHeading incident={incident} />
            <IncidentMap incident={incident} />
            <TripSummary incident={incident} />
            <ReportSection incident={incident} />
            <IncidentTimeline incident={incident} />
            {!incident.report?.isManual && <IncidentResponses responses={incident.responses} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
