import { useTranslation } from 'react-i18next';

import { FormLoader } from '@/components/forms/FormLoader';
import { useActiveMembership } from '@/hooks/useActiveMembership';
import { useQualificationTypes } from '@/hooks/useCrew';
import { useMarks } from '@/hooks/useMarks';
import type { ScreenProps } from '@/navigation/types';

import { MarkForm } from './MarkForm';

export function MarkFormScreen({ route }: ScreenProps<'MarkForm'>) {
  const { t } = useTranslation();
  const { brigadeId } = useActiveMembership();
  const markId = route.params?.markId;
  const marksQuery = useMarks(brigadeId);
  const typesQuery = useQualificationTypes(brigadeId);
  const title = t(markId ? 'unit.marks.editTitle' : 'unit.marks.newTitle');

  return (
    <FormLoader title={title} query={marksQuery}>
      {(marks) => {
        const mark = marks.find(({ id }) => id === markId);
        if (markId && !mark) return null;
        return (
          <FormLoader title={title} query={typesQuery}>
            {(types) => <MarkForm title={title} types={types} mark={mark} />}
          </FormLoader>
        );
      }}
    </FormLoader>
  );
}
