import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { useTranslation } from 'react-i18next';

import { EmptySection } from '@/components/EmptySection';
import { IconButton, RowGroup, Section } from '@/components/ui';
import { useActiveMembership } from '@/hooks/useActiveMembership';
import { useAppNavigation } from '@/navigation/types';
import type { MemberDetails } from '@/services/crewService';

import { MarkRow } from '../marks/MarkRow';
import { useUnmetRequirementsText } from '../marks/useUnmetRequirementsText';

export function MemberMarksSection({ member }: { member: MemberDetails }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isCommander } = useActiveMembership();
  const getUnmetRequirementsText = useUnmetRequirementsText();
  const { membershipId, marks } = member;

  return (
    <Section
      title={t('unit.member.marks')}
      action={
        isCommander && (
          <IconButton
            icon={faPen}
            label={t('unit.member.editMarks')}
            onPress={() => navigation.navigate('MemberMarks', { membershipId })}
          />
        )
      }
    >
      {marks.length === 0 ? (
        <EmptySection message={t('unit.member.noMarks')} />
      ) : (
        <RowGroup>
          {marks.map((mark) => (
            <MarkRow key={mark.id} mark={mark} subtitle={getUnmetRequirementsText(mark)} />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}
