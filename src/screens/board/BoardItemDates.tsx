import { faCalendarDay } from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { useTranslation } from 'react-i18next';

import { Row, RowGroup } from '@/components/ui';
import { useDateFormat } from '@/hooks/useDateFormat';
import type { ApiSchema } from '@/models/api';

const DATE_PATTERN = 'EEEE, d MMMM yyyy, HH:mm';

export function BoardItemDates({ item: { eventAt, deadline } }: { item: ApiSchema<'BoardItem'> }) {
  const { t } = useTranslation();
  const { formatPattern } = useDateFormat();

  return (
    <RowGroup>
      {eventAt && (
        <Row
          icon={faCalendarDay}
          title={t('board.eventAt')}
          subtitle={formatPattern(eventAt, DATE_PATTERN)}
        />
      )}
      {deadline && (
        <Row
          icon={faClock}
          title={t('board.deadline')}
          subtitle={formatPattern(deadline, DATE_PATTERN)}
        />
      )}
    </RowGroup>
  );
}
