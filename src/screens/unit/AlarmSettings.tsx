import { faTowerBroadcast } from '@fortawesome/free-solid-svg-icons/faTowerBroadcast';
import { faTv } from '@fortawesome/free-solid-svg-icons/faTv';
import { useTranslation } from 'react-i18next';

import { Row, RowGroup } from '@/components/ui';
import { useActiveMembership } from '@/hooks/useActiveMembership';
import { useAppNavigation } from '@/navigation/types';
import { AvailabilityRow } from '@/screens/alarm/AvailabilityRow';

export function AlarmSettings() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isCommander } = useActiveMembership();

  return (
    <RowGroup>
      <AvailabilityRow />
      {isCommander && (
        <Row
          icon={faTowerBroadcast}
          title={t('alarm.intake.title')}
          onPress={() => navigation.navigate('IntakeKeys')}
        />
      )}
      {isCommander && (
        <Row
          icon={faTv}
          title={t('portal.displayLinks.title')}
          onPress={() => navigation.navigate('DisplayLinks')}
        />
      )}
    </RowGroup>
  );
}
