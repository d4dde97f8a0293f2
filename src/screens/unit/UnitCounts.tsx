import { useTranslation } from 'react-i18next';

import { SummaryStrip } from '@/components/ui';
import type { UnitSummary } from '@/services/crewService';

export function UnitCounts({ summary }: { summary: UnitSummary }) {
  const { t } = useTranslation();
  const counts = [
    { key: 'available', count: summary.availableCount },
    { key: 'drivers', count: summary.availableDriverCount },
    { key: 'commanders', count: summary.availableCommanderCount },
  ] as const;

  return (
    <SummaryStrip
      items={counts.map(({ key, count }) => ({
        value: count,
        label: t(`unit.summary.${key}`, { count }),
      }))}
    />
  );
}
