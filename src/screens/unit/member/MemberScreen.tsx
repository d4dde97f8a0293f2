import { useTranslation } from 'react-i18next';

import { EngagementCard } from '@/components/EngagementCard';
import { MembershipActions } from '@/components/MembershipActions';
import { BackHeader, QueryView, Screen } from '@/components/ui';
import { useActiveMembership } from '@/hooks/useActiveMembership';
import { useMember } from '@/hooks/useCrew';
import type { ScreenProps } from '@/navigation/types';

import { MedicalChecksSection } from './MedicalChecksSection';
import { MemberHeader } from './MemberHeader';
import { MemberMarksSection } from './MemberMarksSection';
import { QualificationsSection } from './QualificationsSection';

export function MemberScreen({ route }: ScreenProps<'Member'>) {
  const { t } = useTranslation();
  const { brigadeId } = useActiveMembership();
  const { membershipId } = route.params;
  const memberQuery = useMember({ brigadeId, membershipId });

  return (
    <Screen header={<BackHeader title={t('unit.member.title')} />} onRefresh={memberQuery.refetch}>
      <QueryView query={memberQuery}>
        {(member) => (
          <>
            <MemberHeader member={member} />
            <MemberMarksSection member={member} />
            {member.medicalChecks && (
              <MedicalChecksSection membershipId={membershipId} checks={member.medicalChecks} />
            )}
            <QualificationsSection member={member} />
            <EngagementCard membershipId={membershipId} />
            <MembershipActions member={member} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
