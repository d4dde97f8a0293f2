import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui';
import { BoardCalendar } from '@/screens/board/BoardCalendar';

import { OverviewHeading } from './OverviewHeading';

export function BoardOverview() {
  const { t } = useTranslation();
  return (
    <Screen narrow scroll={false} offlineBanner={false}>
      <OverviewHeading title={t('board.views.calendar')} />
      <BoardCalendar />
    </Screen>
  );
}
