import { useTranslation } from 'react-i18next';

import { FormLoader } from '@/components/forms/FormLoader';
import { usePayRates } from '@/hooks/usePaperwork';

import { PayStatementForm } from './PayStatementForm';

export function PayStatementScreen() {
  const { t } = useTranslation();
  const query = usePayRates();
  const title = t('incidents.pay.title');

  return (
    <FormLoader title={title} query={query}>
      {(rates) => <PayStatementForm title={title} rates={rates} />}
    </FormLoader>
  );
}
