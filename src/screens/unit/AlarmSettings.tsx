import { faTowerBroadcast } from '@fortawesome/free-solid-svg-icons/faTowerBroadcast';
import { faTv } from '@fortawesome/free-solid-svg-icons/faTv';
import { useTranslation } from 'react-i18next';

import { Row, RowGroup } from '@/components/ui';
import { useActiveMembership } from '@/hooks/useActiveMembership';
import { useIsDetailRoute } from '@/navigation/detailRoute';
import { useAppNavigation } from '@/navigation/types';
import { AvailabilityRow } from '@/screens/alarm/AvailabilityRow';

export function AlarmSettings() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isDetailRoute = useIsDetailRoute();
  const { isCommander } = useActiveMembership();

  return (
    <RowGroup>
      <AvailabilityRow />
      {isCommander && (
        <Row
          icon={faTowerBroadcast}
          title={t('alarm.intake.title')}
          selected={isDetailRoute('IntakeKeys')}
          onPress={() => navigation.navigate('IntakeKeys')}
        />
      )}
      {isCommander && (
        <Row
          icon={faTv}
          title={t('portal.displayLinks.title')}
          selected={isDetailRoute('DisplayLinks')}
          onPress={() => navigation.navigate('DisplayLinks')}
        />
      )}
    </RowGroup>
  );
}
