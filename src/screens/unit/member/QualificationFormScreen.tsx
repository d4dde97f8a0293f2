import { useTranslation } from 'react-i18next';

import { FormLoader } from '@/components/forms/FormLoader';
import { useActiveMembership } from '@/hooks/useActiveMembership';
import { useMember, useQualificationTypes } from '@/hooks/useCrew';
import type { ScreenProps } from '@/navigation/types';

import { QualificationForm } from './QualificationForm';

export function QualificationFormScreen({ route }: ScreenProps<'QualificationForm'>) {
  const { t } = useTranslation();
  const { brigadeId } = useActiveMembership();
  const { membershipId, qualificationId } = route.params;
  const memberQuery = useMember({ brigadeId, membershipId });
  const typesQuery = useQualificationTypes(brigadeId);
  const title = t(`unit.qualifications.${qualificationId ? 'editTitle' : 'newTitle'}`);

  return (
    <FormLoader title={title} query={memberQuery}>
      {(member) => {
        const qualification = member.qualifications.find(({ id }) => id === qualificationId);
        if (qualificationId && !qualification) return null;
        return (
          <FormLoader title={title} query={typesQuery}>
            {(types) => (
              <QualificationForm
                title={title}
                member={member}
                types={types}
                qualification={qualification}
              />
            )}
          </FormLoader>
        );
      }}
    </FormLoader>
  );
}
