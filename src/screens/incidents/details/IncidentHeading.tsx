import { useTranslation } from 'react-i18next';

import { IncidentClassTile } from '@/components/IncidentClassTile';
import { AppText, Stack } from '@/components/ui';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useIsStackedLayout } from '@/hooks/useIsStackedLayout';
import type { ApiSchema } from '@/models/api';

import { IncidentFlags } from '../IncidentFlags';

const TILE_SIZE = 56;

export function IncidentHeading({ incident }: { incident: ApiSchema<'Incident'> }) {
  const { t } = useTranslation();
  const { formatPattern } = useDateFormat();
  const isStacked = useIsStackedLayout();
  const { type, incidentClass, address, dispatchedType, dispatchedClass } = incident;
  const isReclassified = dispatchedType !== type || dispatchedClass !== incidentClass;
  const isAddressApproximate = incident.isApproximate && !incident.report;
  const notes = [
    isAddressApproximate && t('incidents.details.approximate'),
    isReclassified &&
      t('incidents.details.dispatchedAs', {
        type: dispatchedType,
        incidentClass: t(`ui.incidentClass.${dispatchedClass}`),
      }),
    incident.report?.isManual && t('incidents.details.manual'),
    incident.dispatchedDescription,
  ].filter(Boolean);

  return (
    <Stack gap="sm">
      <Stack direction={isStacked ? 'column' : 'row'}>
        <IncidentClassTile incidentClass={incidentClass} size={TILE_SIZE} />
        <Stack gap="xxs" fill={!isStacked}>
          <AppText variant="section" role="heading">
            {type}
          </AppText>
          {address ? <AppText selectable>{address}</AppText> : null}
          <AppText variant="meta" color="textSecondary">
            {formatPattern(incident.createdAt, 'EEE, d MMM yyyy, HH:mm')}
          </AppText>
        </Stack>
      </Stack>
      <IncidentFlags incident={incident} />
      {notes.length > 0 && (
        <AppText variant="meta" color="textSecondary">
          {notes.join('\n')}
        </AppText>
      )}
    </Stack>
  );
}
