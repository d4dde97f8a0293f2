import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormLoader } from '@/components/forms/FormLoader';
import { EMAIL_PATTERN, REQUIRED_TEXT } from '@/components/forms/rules';
import { ChoiceField, TextField } from '@/components/ui';
import { useActiveMembership } from '@/hooks/useActiveMembership';
import { useBrigadeCard } from '@/hooks/useBrigadeCard';
import type { ApiSchema } from '@/models/api';
import { updateBrigade } from '@/services/brigadeDetailsService';

import { IntegerField } from '../form/IntegerField';
import { UnitFormScreen } from '../form/UnitFormScreen';
import {
  normalizePhone,
  RESCUE_SYSTEM_CHOICES,
  toChanges,
  toFormValues,
  type DetailsValues,
} from './detailsValues';

const PHONE_PATTERN = /^\+?[\d ()-]{3,}$/;

const isValidPhone = (text: string) => PHONE_PATTERN.test(normalizePhone(text));
const isValidEmail = (text: string) => EMAIL_PATTERN.test(text);

function BrigadeDetailsForm({ brigade }: { brigade: ApiSchema<'BrigadeCard'> }) {
  const { t } = useTranslation();
  const [initialValues] = useState(() => toFormValues(brigade));
  const [currentYear] = useState(() => new Date().getFullYear());
  const form = useForm({ defaultValues: initialValues });

  const bindField = <Name extends keyof DetailsValues>(name: Name) => ({
    control: form.control,
    name,
    label: t(`unit.details.${name as keyof DetailsValues}`),
  });
  // A register's value may not match the pattern, and must not block edits of other fields.
  const createContactRules = (
    name: 'phone' | 'email',
    isValid: (text: string) => boolean,
    message: string,
  ) => ({
    validate: (text: string) =>
      text.trim() === '' || text === initialValues[name] || isValid(text) || message,
  });

  return (
    <UnitFormScreen
      title={t('unit.details.section')}
      form={form}
      save={(values) => updateBrigade(brigade.id, toChanges(values, initialValues))}
    >
      <TextField {...bindField('name')} rules={REQUIRED_TEXT} maxLength={80} />
      <TextField {...bindField('officialName')} maxLength={200} />
      {brigade.kind === 'OSP' && (
        <ChoiceField
          {...bindField('inRescueSystem')}
          options={RESCUE_SYSTEM_CHOICES.map((value) => ({
            value,
            label: t(`unit.details.${value}`),
          }))}
        />
      )}
      <IntegerField {...bindField('foundedYear')} min={1800} max={currentYear} />
      <IntegerField {...bindField('crewCount')} min={0} max={1000} />
      <TextField {...bindField('address')} maxLength={200} />
      <TextField {...bindField('gmina')} maxLength={80} />
      <TextField {...bindField('county')} maxLength={80} />
      <TextField
        {...bindField('phone')}
        hint={t('unit.details.contactHint')}
        rules={createContactRules('phone', isValidPhone, t('unit.details.invalidPhone'))}
        inputMode="tel"
        maxLength={30}
      />
      <TextField
        {...bindField('email')}
        rules={createContactRules('email', isValidEmail, t('unit.details.invalidEmail'))}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={254}
      />
    </UnitFormScreen>
  );
}

export function BrigadeDetailsFormScreen() {
  const { t } = useTranslation();
  const brigadeQuery = useBrigadeCard(useActiveMembership().brigadeId);

  return (
    <FormLoader title={t('unit.details.section')} query={brigadeQuery}>
      {(brigade) => <BrigadeDetailsForm brigade={brigade} />}
    </FormLoader>
  );
}
