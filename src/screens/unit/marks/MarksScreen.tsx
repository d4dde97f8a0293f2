import { useTranslation } from 'react-i18next';

import { BackHeader, QueryView, RowGroup, Screen } from '@/components/ui';
import { useActiveMembership } from '@/hooks/useActiveMembership';
import { useMarks } from '@/hooks/useMarks';
import { useIsDetailRoute } from '@/navigation/detailRoute';
import type { ScreenProps } from '@/navigation/types';

import { AddButton } from '../AddButton';
import { MarkRow } from './MarkRow';
import { NoMarksState } from './NoMarksState';
import { useRequirementsText } from './useRequirementsText';

export function MarksScreen({ navigation }: ScreenProps<'Marks'>) {
  const { t } = useTranslation();
  const isDetailRoute = useIsDetailRoute();
  const { brigadeId, isCommander } = useActiveMembership();
  const marksQuery = useMarks(brigadeId);
  const getRequirementsText = useRequirementsText();
  const openForm = (markId?: string) => navigation.navigate('MarkForm', { markId });

  return (
    <Screen
      header={
        <BackHeader
          title={t('unit.marks.title')}
          actions={<AddButton label={t('unit.marks.add')} onPress={() => openForm()} />}
        />
      }
      onRefresh={marksQuery.refetch}
    >
      <QueryView
        query={marksQuery}
        isEmpty={(marks) => marks.length === 0}
        empty={<NoMarksState />}
      >
        {(marks) => (
          <RowGroup footer={`${t('unit.marks.rule')} ${t('unit.marks.assignmentHint')}`}>
            {marks.map((mark) => (
              <MarkRow
                key={mark.id}
                mark={mark}
                subtitle={getRequirementsText(mark)}
                selected={isDetailRoute('MarkForm', { markId: mark.id })}
                onPress={isCommander ? () => openForm(mark.id) : undefined}
              />
            ))}
          </RowGroup>
        )}
      </QueryView>
    </Screen>
  );
}
