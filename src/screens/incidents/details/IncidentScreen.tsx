import { useTranslation } from 'react-i18next';

import { QueryView, Screen, BackHeader } from '@/components/ui';
import { useActiveMembership } from '@/hooks/useActiveMembership';
import { useIncident } from '@/hooks/useIncidents';
import type { ScreenProps } from '@/navigation/types';

import { IncidentActions } from './IncidentActions';
import { IncidentHeading } from './IncidentHeading';
import { IncidentMap } from './IncidentMap';
import { IncidentResponses } from './IncidentResponses';
import { IncidentTimeline } from './IncidentTimeline';
import { ReportSection } from './ReportSection';

export function IncidentScreen({ route }: ScreenProps<'Incident'>) {
  const { t } = useTranslation();
  const { isCommander } = useActiveMembership();
  const query = useIncident(route.params.alarmId);
  const actions = isCommander && query.data?.report && <IncidentActions incident={query.data} />;

  return (
    <Screen
      header={<BackHeader title={t('incidents.details.title')} actions={actions} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {(incident) => (
          <>
            <IncidentHeading incident={incident} />
            <IncidentMap incident={incident} />
            <ReportSection incident={incident} />
            <IncidentTimeline incident={incident} />
            {!incident.report?.isManual && <IncidentResponses responses={incident.responses} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
