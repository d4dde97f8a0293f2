import { useTranslation } from 'react-i18next';

import { IncidentClassTile } from '@/components/IncidentClassTile';
import { AppText, Row, RowGroup } from '@/components/ui';
import type { ApiSchema } from '@/models/api';
import { INCIDENT_CLASSES, sumCounts } from '@/models/incidents';

const TILE_SIZE = 36;

/** Also the legend of the monthly chart. */
export function ClassTotals({ months }: { months: ApiSchema<'MonthlyIncidentCount'>[] }) {
  const { t } = useTranslation();
  const totals = INCIDENT_CLASSES.map((incidentClass) => ({
    incidentClass,
    count: sumCounts(months.map(({ counts }) => counts[incidentClass])),
  }));

  return (
    <RowGroup variant="plain">
      {totals
        .filter(({ count }) => count > 0)
        .map(({ incidentClass, count }) => (
          <Row
            key={incidentClass}
            leading={<IncidentClassTile incidentClass={incidentClass} size={TILE_SIZE} />}
            title={t(`ui.incidentClass.${incidentClass}`)}
            trailing={
              <AppText variant="label" tabular>
                {count}
              </AppText>
            }
          />
        ))}
    </RowGroup>
  );
}
