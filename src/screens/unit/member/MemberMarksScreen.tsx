import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormLoader } from '@/components/forms/FormLoader';
import { AppText, Icon, RowGroup } from '@/components/ui';
import { useActiveMembership } from '@/hooks/useActiveMembership';
import { useMember } from '@/hooks/useCrew';
import { useMarks } from '@/hooks/useMarks';
import type { ScreenProps } from '@/navigation/types';
import type { MemberDetails } from '@/services/crewService';
import { assignMarks, type FunctionMark } from '@/services/markService';

import { UnitFormScreen } from '../form/UnitFormScreen';
import { MarkRow } from '../marks/MarkRow';
import { NoMarksState } from '../marks/NoMarksState';
import { useRequirementsText } from '../marks/useRequirementsText';
import { useUnmetRequirementsText } from '../marks/useUnmetRequirementsText';

function MemberMarksForm({ member, marks }: { member: MemberDetails; marks: FunctionMark[] }) {
  const { t } = useTranslation();
  const { brigadeId } = useActiveMembership();
  const getRequirementsText = useRequirementsText();
  const getUnmetRequirementsText = useUnmetRequirementsText();
  const form = useForm({ defaultValues: { markIds: member.marks.map(({ id }) => id) } });
  const { field } = useController({ control: form.control, name: 'markIds' });
  const inactiveMarks = [...member.marks, ...member.unassignedMarks].filter(
    ({ applies }) => !applies,
  );

  const toggleMark = (markId: string) =>
    field.onChange(
      field.value.includes(markId)
        ? field.value.filter((id) => id !== markId)
        : [...field.value, markId],
    );

  return (
    <UnitFormScreen
      title={t('unit.member.editMarks')}
      form={form}
      save={({ markIds }) => assignMarks({ brigadeId, membershipId: member.membershipId }, markIds)}
    >
      <AppText variant="section">{member.displayName}</AppText>
      {marks.length === 0 ? (
        <NoMarksState />
      ) : (
        <RowGroup footer={t('unit.marks.rule')}>
          {marks.map((mark) => {
            const inactiveMark = inactiveMarks.find(({ id }) => id === mark.id);
            const isChecked = field.value.includes(mark.id);
            return (
              <MarkRow
                key={mark.id}
                mark={inactiveMark ?? mark}
                subtitle={
                  inactiveMark ? getUnmetRequirementsText(inactiveMark) : getRequirementsText(mark)
                }
                checkRole="checkbox"
                checked={isChecked}
                trailing={!isChecked && <Icon icon={faPlus} color="textSecondary" />}
                onPress={() => toggleMark(mark.id)}
              />
            );
          })}
        </RowGroup>
      )}
    </UnitFormScreen>
  );
}

export function MemberMarksScreen({ route }: ScreenProps<'MemberMarks'>) {
  const { t } = useTranslation();
  const { brigadeId } = useActiveMembership();
  const memberQuery = useMember({ brigadeId, membershipId: route.params.membershipId });
  const marksQuery = useMarks(brigadeId);
  const title = t('unit.member.editMarks');

  return (
    <FormLoader title={title} query={memberQuery}>
      {(member) => (
        <FormLoader title={title} query={marksQuery}>
          {(marks) => <MemberMarksForm member={member} marks={marks} />}
        </FormLoader>
      )}
    </FormLoader>
  );
}
