import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { useTranslation } from 'react-i18next';

import { SearchResultRow } from '@/components/map';
import { EmptyState, QueryView, RowGroup } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';
import { isSearchable, type useSearch } from '@/hooks/useSearch';
import type { BrigadePin } from '@/models/brigadePins';
import type { Coordinates } from '@/models/geo';
import type { SearchResult } from '@/services/searchService';

import { OfflineSearchResults } from './OfflineSearchResults';
import { SearchSuggestions } from './SearchSuggestions';

interface SearchResultsProps {
  text: string;
  mapCenter: Coordinates;
  query: ReturnType<typeof useSearch>['query'];
  onResultPress: (result: SearchResult) => void;
  onPinPress: (pin: BrigadePin) => void;
}

export function SearchResults({
  text,
  mapCenter,
  query,
  onResultPress,
  onPinPress,
}: SearchResultsProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (!isSearchable(text)) return <SearchSuggestions onPinPress={onPinPress} />;
  if (!isOnline)
    return <OfflineSearchResults text={text} center={mapCenter} onPinPress={onPinPress} />;
  return (
    <QueryView
      query={query}
      isEmpty={(results) => results.length === 0}
      empty={
        <EmptyState
          icon={faMagnifyingGlass}
          title={t('map.search.emptyTitle')}
          message={t('map.search.emptyMessage')}
        />
      }
    >
      {(results) => (
        <RowGroup variant="plain">
          {results.map((result, index) => (
            <SearchResultRow key={index} result={result} onPress={() => onResultPress(result)} />
          ))}
        </RowGroup>
      )}
    </QueryView>
  );
}
