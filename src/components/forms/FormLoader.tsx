import { faFileCircleQuestion } from '@fortawesome/free-solid-svg-icons/faFileCircleQuestion';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BackHeader, EmptyState, QueryView, Screen } from '@/components/ui';

interface FormLoaderProps<Data> {
  title: string;
  query: UseQueryResult<Data>;
  /** Returns the form's screen, or a falsy value if the record to edit is not in `data`. */
  children: (data: Data) => ReactNode;
}

/** Mounts a form only when its default values are known, and shows the query's state until then. */
export function FormLoader<Data>({ title, query, children }: FormLoaderProps<Data>) {
  const { t } = useTranslation();
  const form = query.data !== undefined && children(query.data);
  if (form) return form;

  return (
    <Screen header={<BackHeader title={title} />}>
      <QueryView query={query}>
        {() => (
          <EmptyState
            icon={faFileCircleQuestion}
            title={t('unit.form.missingTitle')}
            message={t('unit.form.missingMessage')}
          />
        )}
      </QueryView>
    </Screen>
  );
}
