import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { faWarehouse } from '@fortawesome/free-solid-svg-icons/faWarehouse';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OwnMembershipRow } from '@/components/OwnMembershipRow';
import { EmptyState, QueryView, Row, RowGroup, SearchField } from '@/components/ui';
import { isSearchable, useSearch } from '@/hooks/useSearch';
import type { ApiSchema } from '@/models/api';
import { useAppNavigation } from '@/navigation/types';

const MAX_QUERY_LENGTH = 200;

export function BrigadeChooser({ memberships }: { memberships: ApiSchema<'OwnMembership'>[] }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const requests = memberships.filter(({ status }) => status !== 'active');
  const isSearching = isSearchable(text);

  return (
    <>
      <SearchField
        value={text}
        onChangeText={setText}
        placeholder={t('auth.join.search')}
        maxLength={MAX_QUERY_LENGTH}
      />
      {isSearching && <BrigadeResults text={text} />}
      {!isSearching && requests.length > 0 && (
        <RowGroup title={t('auth.join.ownRequests')}>
          {requests.map((membership) => (
            <OwnMembershipRow key={membership.id} membership={membership} />
          ))}
        </RowGroup>
      )}
      {!isSearching && (
        <EmptyState
          icon={faWarehouse}
          title={t('auth.join.chooseTitle')}
          message={t('auth.join.chooseMessage')}
        />
      )}
    </>
  );
}

function BrigadeResults({ text }: { text: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <QueryView
      query={useSearch({ text, kinds: ['brigade'] }).query}
      isEmpty={(results) => results.length === 0}
      empty={
        <EmptyState
          icon={faMagnifyingGlass}
          title={t('auth.join.noResultsTitle')}
          message={t('auth.join.noResultsMessage')}
        />
      }
    >
      {(results) => (
        <RowGroup variant="plain">
          {results.map(
            ({ brigadeId, label, detail }) =>
              brigadeId && (
                <Row
                  key={brigadeId}
                  icon={faWarehouse}
                  title={label}
                  subtitle={detail}
                  onPress={() => navigation.push('Join', { brigadeId })}
                />
              ),
          )}
        </RowGroup>
      )}
    </QueryView>
  );
}
