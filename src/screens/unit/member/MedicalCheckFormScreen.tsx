import { addYears } from 'date-fns/addYears';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormLoader } from '@/components/forms/FormLoader';
import { AppText, DateField, Stack, ToggleChip } from '@/components/ui';
import { useActiveMembership } from '@/hooks/useActiveMembership';
import { useMember } from '@/hooks/useCrew';
import { toIsoDate, toWarsawDate } from '@/models/dates';
import type { ScreenProps } from '@/navigation/types';
import {
  deleteMedicalCheck,
  saveMedicalCheck,
  type MedicalCheck,
  type MemberDetails,
} from '@/services/crewService';

import { UnitFormScreen } from '../form/UnitFormScreen';

const USUAL_VALIDITY_YEARS = [1, 2, 3];

interface MedicalCheckFormProps {
  title: string;
  member: MemberDetails;
  check?: MedicalCheck;
}

function MedicalCheckForm({ title, member, check }: MedicalCheckFormProps) {
  const { t } = useTranslation();
  const { brigadeId } = useActiveMembership();
  const memberKey = { brigadeId, membershipId: member.membershipId };
  const [now] = useState(() => new Date());
  const form = useForm({
    defaultValues: { date: check?.date ?? toIsoDate(now), validUntil: check?.validUntil ?? '' },
  });
  const { control } = form;
  const [date, validUntil] = useWatch({ control, name: ['date', 'validUntil'] });

  const getDateAfter = (yearCount: number) => toIsoDate(addYears(toWarsawDate(date), yearCount));
  const selectValidity = (yearCount: number) =>
    form.setValue('validUntil', getDateAfter(yearCount), {
      shouldDirty: true,
      shouldValidate: true,
    });

  return (
    <UnitFormScreen
      title={title}
      form={form}
      save={(values) => saveMedicalCheck(memberKey, check?.id, values)}
      errorFields={{ MEDICAL_CHECK_IN_FUTURE: 'date' }}
      deletion={
        check && {
          title: t('unit.medical.deleteTitle'),
          message: t('unit.medical.deleteMessage'),
          request: () => deleteMedicalCheck(memberKey, check.id),
        }
      }
    >
      <AppText variant="section">{member.displayName}</AppText>
      <DateField control={control} name="date" label={t('unit.medical.date')} maximumDate={now} />
      <DateField
        control={control}
        name="validUntil"
        label={t('unit.expiry.label')}
        hint={t('unit.medical.validUntilHint')}
        rules={{
          required: true,
          validate: (value, values) => value >= values.date || t('unit.medical.endsBeforeStart'),
        }}
      />
      <Stack direction="row" gap="sm" wrap>
        {USUAL_VALIDITY_YEARS.map((count) => (
          <ToggleChip
            key={count}
            role="radio"
            label={t('unit.expiry.addYears', { count })}
            selected={validUntil === getDateAfter(count)}
            onPress={() => selectValidity(count)}
          />
        ))}
      </Stack>
    </UnitFormScreen>
  );
}

export function MedicalCheckFormScreen({ route }: ScreenProps<'MedicalCheckForm'>) {
  const { t } = useTranslation();
  const { membershipId, checkId } = route.params;
  const memberQuery = useMember({ brigadeId: useActiveMembership().brigadeId, membershipId });
  const title = t(checkId ? 'unit.medical.editTitle' : 'unit.medical.newTitle');

  return (
    <FormLoader title={title} query={memberQuery}>
      {(member) => {
        const check = member.medicalChecks?.find(({ id }) => id === checkId);
        if (checkId && !check) return null;
        return <MedicalCheckForm title={title} member={member} check={check} />;
      }}
    </FormLoader>
  );
}
