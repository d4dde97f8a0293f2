import { useTranslation } from 'react-i18next';

import { QueryView, Screen, BackHeader } from '@/components/ui';
import { usePayRates } from '@/hooks/usePaperwork';

import { PayStatementForm } from './PayStatementForm';

export function PayStatementScreen() {
  const { t } = useTranslation();
  const query = usePayRates();
  const header = <BackHeader title={t('incidents.pay.title')} />;

  if (query.data) return <PayStatementForm rates={query.data} header={header} />;
  return (
    <Screen header={header}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
