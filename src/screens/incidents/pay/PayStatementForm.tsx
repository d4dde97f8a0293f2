import { faFileExcel } from '@fortawesome/free-solid-svg-icons/faFileExcel';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BackHeader, DateField, Notice, Screen, SubmitButton, TextField } from '@/components/ui';
import { useLanguage } from '@/hooks/useLanguage';
import { useSharePayStatement } from '@/hooks/usePaperwork';
import type { ApiSchema } from '@/models/api';
import { getPreviousQuarter, type Period } from '@/models/incidents';
import { formatGrosze, parseGrosze } from '@/models/money';

const MAX_PERIOD_DAYS = 366;
const MAX_RATE_GROSZE = 100_000;

interface PayStatementFormProps {
  rates: ApiSchema<'PayRates'>;
  title: string;
}

export function PayStatementForm({ rates, title }: PayStatementFormProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const shareStatement = useSharePayStatement();
  const [defaultPeriod] = useState(() => getPreviousQuarter(Date.now()));
  const { control, handleSubmit } = useForm({
    values: {
      ...defaultPeriod,
      rate: formatGrosze(rates.hourlyRateGrosze, language),
      trainingRate: formatGrosze(rates.trainingHourlyRateGrosze, language),
    },
    resetOptions: { keepDirtyValues: true },
  });

  function validateRate(text: string) {
    const grosze = parseGrosze(text) ?? 0;
    return !text || (grosze > 0 && grosze <= MAX_RATE_GROSZE) || t('incidents.pay.invalidRate');
  }

  function validatePeriod({ from, to }: Period) {
    if (to < from) return t('incidents.period.reversed');
    return differenceInCalendarDays(to, from) < MAX_PERIOD_DAYS || t('incidents.pay.periodTooLong');
  }

  const submitForm = handleSubmit(({ from, to, rate, trainingRate }) =>
    shareStatement.mutate({
      period: { from, to },
      rates: {
        hourlyRateGrosze: parseGrosze(rate) ?? 0,
        trainingHourlyRateGrosze: parseGrosze(trainingRate),
      },
    }),
  );

  const footer = (
    <SubmitButton
      icon={faFileExcel}
      label={t('incidents.pay.download')}
      loading={shareStatement.isPending}
      onPress={submitForm}
    />
  );

  return (
    <Screen header={<BackHeader title={title} />} footer={footer}>
      <DateField
        control={control}
        name="from"
        label={t('incidents.period.from')}
        rules={{ required: true }}
      />
      <DateField
        control={control}
        name="to"
        label={t('incidents.period.to')}
        rules={{ required: true, validate: (_to, period) => validatePeriod(period) }}
      />
      <TextField
        control={control}
        name="rate"
        label={t('incidents.pay.rate')}
        hint={t('incidents.pay.rateHint')}
        inputMode="decimal"
        rules={{ required: true, validate: validateRate }}
      />
      <TextField
        control={control}
        name="trainingRate"
        label={t('incidents.pay.trainingRate')}
        hint={t('incidents.pay.trainingRateHint')}
        inputMode="decimal"
        rules={{ validate: validateRate }}
      />
      <Notice tone="info" message={t('incidents.pay.rule')} />
    </Screen>
  );
}
