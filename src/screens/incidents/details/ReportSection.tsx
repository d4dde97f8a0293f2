import { faFilePdf } from '@fortawesome/free-solid-svg-icons/faFilePdf';
import { faHashtag } from '@fortawesome/free-solid-svg-icons/faHashtag';
import { faTruck } from '@fortawesome/free-solid-svg-icons/faTruck';
import { useTranslation } from 'react-i18next';

import { PersonRow } from '@/components/PersonRow';
import { AppText, Button, Row, RowGroup, Section, Stack } from '@/components/ui';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useShareConfirmationForm } from '@/hooks/usePaperwork';
import type { ApiSchema } from '@/models/api';

export function ReportSection({ incident }: { incident: ApiSchema<'Incident'> }) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormat();
  const shareForm = useShareConfirmationForm(incident);
  const { report } = incident;
  if (!report) return null;

  function describeDuties(userId: string) {
    const duties = [
      userId === incident.commanderId && t('alarm.role.commander'),
      userId === incident.driverId && t('alarm.role.driver'),
    ];
    return duties.filter(Boolean).join(', ');
  }

  return (
    <Section title={t('incidents.report.title')}>
      {report.description ? <AppText selectable>{report.description}</AppText> : null}
      <AppText variant="meta" color="textSecondary">
        {formatDateTime(report.updatedAt)} · {report.authorName}
      </AppText>
      <Stack gap="lg">
        <RowGroup>
          <Row
            icon={faHashtag}
            title={t('incidents.report.controlRoomNumber')}
            value={report.controlRoomNumber || '—'}
          />
          {report.vehicles.map((vehicle) => (
            <Row key={vehicle.id} icon={faTruck} title={vehicle.name} value={vehicle.callsign} />
          ))}
        </RowGroup>
        {report.crew.length > 0 && (
          <RowGroup title={`${t('incidents.report.crew')} · ${report.crew.length}`}>
            {report.crew.map((person) => (
              <PersonRow key={person.id} person={person} subtitle={describeDuties(person.id)} />
            ))}
          </RowGroup>
        )}
        <Button
          variant="tonal"
          icon={faFilePdf}
          label={t('incidents.details.confirmationForm')}
          loading={shareForm.isPending}
          onPress={() => shareForm.mutate()}
        />
      </Stack>
    </Section>
  );
}
