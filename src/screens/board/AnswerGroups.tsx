import { useTranslation } from 'react-i18next';

import { PersonRow } from '@/components/PersonRow';
import { Chip, RowGroup } from '@/components/ui';
import type { ApiSchema } from '@/models/api';

import { ANSWERS } from './boardAnswers';

interface AnswerGroupsProps {
  members: ApiSchema<'BoardMember'>[];
  isEvent: boolean;
  listsUnanswered: boolean;
}

export function AnswerGroups({ members, isEvent, listsUnanswered }: AnswerGroupsProps) {
  const { t } = useTranslation();
  const labelKey = isEvent ? 'board.answerGroups' : 'board.pollAnswers';

  return (listsUnanswered ? [null, ...ANSWERS] : ANSWERS).map((answer) => {
    const groupMembers = members.filter((member) => member.answer === answer);
    if (groupMembers.length === 0) return null;
    const label = answer ? t(`${labelKey}.${answer}`) : t('board.answerGroups.none');
    return (
      <RowGroup key={answer ?? 'none'} title={`${label} · ${groupMembers.length}`}>
        {groupMembers.map((member) => (
          <PersonRow
            key={member.userId}
            person={member}
            trailing={member.isLate && <Chip size="small" tone="warning" label={t('board.late')} />}
          />
        ))}
      </RowGroup>
    );
  });
}
