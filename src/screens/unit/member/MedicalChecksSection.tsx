import { useTranslation } from 'react-i18next';

import { EmptySection } from '@/components/EmptySection';
import { RowGroup, Section } from '@/components/ui';
import { useActiveMembership } from '@/hooks/useActiveMembership';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useIsDetailRoute } from '@/navigation/detailRoute';
import { useAppNavigation } from '@/navigation/types';
import type { MedicalCheck } from '@/services/crewService';

import { AddButton } from '../AddButton';
import { ExpiryRow } from './ExpiryRow';

interface MedicalChecksSectionProps {
  membershipId: string;
  checks: MedicalCheck[];
}

export function MedicalChecksSection({ membershipId, checks }: MedicalChecksSectionProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isDetailRoute = useIsDetailRoute();
  const { isCommander } = useActiveMembership();
  const { formatDate } = useDateFormat();

  const openForm = (checkId?: string) =>
    navigation.navigate('MedicalCheckForm', { membershipId, checkId });
  const getSubtitle = ({ isCurrent, date }: MedicalCheck) =>
    t(isCurrent ? 'unit.medical.examined' : 'unit.medical.earlier', { date: formatDate(date) });

  return (
    <Section
      title={t('unit.medical.title')}
      action={<AddButton label={t('unit.medical.add')} onPress={() => openForm()} />}
    >
      {checks.length === 0 ? (
        <EmptySection message={t('unit.medical.empty')} />
      ) : (
        <RowGroup footer={t('unit.medical.privacy')}>
          {checks.map((check) => (
            <ExpiryRow
              key={check.id}
              title={t(
                check.status === 'expired' ? 'unit.expiry.wasValidUntil' : 'unit.expiry.validUntil',
                { date: formatDate(check.validUntil) },
              )}
              subtitle={getSubtitle(check)}
              expiry={check.isCurrent ? check : undefined}
              selected={isDetailRoute('MedicalCheckForm', { checkId: check.id })}
              onPress={isCommander ? () => openForm(check.id) : undefined}
            />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}
