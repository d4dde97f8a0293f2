import { useTranslation } from 'react-i18next';

import { EmptySection } from '@/components/EmptySection';
import { PersonRow } from '@/components/PersonRow';
import { Chip, RowGroup, Section } from '@/components/ui';
import { useDateFormat } from '@/hooks/useDateFormat';
import type { ApiSchema } from '@/models/api';

const CHOICE_TONES = {
  5: 'success',
  10: 'success',
  15: 'success',
  later: 'neutral',
  no: 'danger',
} as const;

export function IncidentResponses({ responses }: Pick<ApiSchema<'Incident'>, 'responses'>) {
  const { t } = useTranslation();
  const { formatTime } = useDateFormat();

  return (
    <Section title={t('incidents.details.responses')}>
      {responses.length === 0 ? (
        <EmptySection message={t('incidents.details.noResponses')} />
      ) : (
        <RowGroup variant="plain">
          {responses.map(({ id, choice, respondedAt, ...person }) => (
            <PersonRow
              key={id}
              person={person}
              subtitle={formatTime(respondedAt)}
              trailing={
                <Chip
                  size="small"
                  tone={CHOICE_TONES[choice]}
                  label={t(`alarm.choice.${choice}`)}
                />
              }
            />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}
