import { useTranslation } from 'react-i18next';

import { PersonRow } from '@/components/PersonRow';
import { Chip, RowGroup } from '@/components/ui';
import type { ApiSchema } from '@/models/api';

import { ANSWERS } from './AnswerButtons';

export function AnswerGroups({ members }: { members: ApiSchema<'BoardMember'>[] }) {
  const { t } = useTranslation();

  return [null, ...ANSWERS].map((answer) => {
    const groupMembers = members.filter((member) => member.answer === answer);
    if (groupMembers.length === 0) return null;
    return (
      <RowGroup
        key={answer ?? 'none'}
        title={`${t(`board.answerGroups.${answer ?? 'none'}`)} · ${groupMembers.length}`}
      >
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
