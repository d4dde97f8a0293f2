import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { useTranslation } from 'react-i18next';

import { EmptySection } from '@/components/EmptySection';
import { IconButton, RowGroup, Section } from '@/components/ui';
import { useActiveMembership } from '@/hooks/useActiveMembership';
import { useLanguage } from '@/hooks/useLanguage';
import { useAppNavigation } from '@/navigation/types';
import type { MemberDetails } from '@/services/crewService';
import type { AssignedMark } from '@/services/markService';

import { MarkRow } from '../marks/MarkRow';

function AssignedMarkRow({ mark }: { mark: AssignedMark }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const reasonTexts = (['missing', 'expired'] as const).flatMap((reason) => {
    const names = mark.unmetRequirements
      .filter((requirement) => requirement.reason === reason)
      .map(({ name }) => name[language])
      .join(', ');
    return names ? t(`unit.member.markReasons.${reason}`, { names }) : [];
  });

  return <MarkRow mark={mark} subtitle={reasonTexts.join('\n')} />;
}

export function MemberMarksSection({ member }: { member: MemberDetails }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isCommander } = useActiveMembership();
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
            <AssignedMarkRow key={mark.id} mark={mark} />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}
