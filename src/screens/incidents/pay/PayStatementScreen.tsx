import { useTranslation } from 'react-i18next';

import { QueryView, Screen, StackHeader } from '@/components/ui';
import { usePayRates } from '@/hooks/usePaperwork';

import { PayStatementForm } from './PayStatementForm';

export function PayStatementScreen() {
  const { t } = useTranslation();
  const query = usePayRates();

  return (
    <Screen header={<StackHeader title={t('incidents.pay.title')} />}>
      <QueryView query={query}>{(rates) => <PayStatementForm rates={rates} />}</QueryView>
    </Screen>
  );
}
