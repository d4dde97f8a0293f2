import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { AppText, RowGroup, SearchField, Stack } from '@/components/ui';
import { isSearchable, useSearch } from '@/hooks/useSearch';
import type { Coordinates } from '@/models/geo';
import { MAX_SEARCH_TEXT_LENGTH, type SearchResult } from '@/services/searchService';

import { SearchResultRow } from './SearchResultRow';

const MAX_RESULT_COUNT = 5;

interface AddressSearchProps {
  /** The accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onSelect: (result: SearchResult) => void;
  /** The brigade's station. */
  near?: Coordinates;
}

/** A free-text field that suggests places while the user types. */
export function AddressSearch({ label, value, onChangeText, onSelect, near }: AddressSearchProps) {
  const { t } = useTranslation();
  const [typedText, setTypedText] = useState<string | null>(null);
  // A value that the form set, for example from a pin, is not searched for.
  const isSuggesting = value === typedText && isSearchable(value);
  const { query, isCurrent } = useSearch({ text: isSuggesting ? value : '', near });
  const isUnavailable = query.isError || query.isPaused;
  const results = isSuggesting && !isUnavailable ? (query.data ?? []) : [];
  const hasNoResults = isCurrent && query.data?.length === 0;

  function selectResult(result: SearchResult) {
    setTypedText(null);
    Keyboard.dismiss();
    onSelect(result);
  }

  return (
    <Stack gap="xs">
      <SearchField
        aria-label={label}
        placeholder={t('map.search.addressPlaceholder')}
        maxLength={MAX_SEARCH_TEXT_LENGTH}
        value={value}
        loading={query.isFetching}
        onChangeText={(text) => {
          setTypedText(text);
          onChangeText(text);
        }}
      />
      {results.length > 0 && (
        <RowGroup variant="plain">
          {results.slice(0, MAX_RESULT_COUNT).map((result, index) => (
            <SearchResultRow key={index} result={result} onPress={() => selectResult(result)} />
          ))}
        </RowGroup>
      )}
      {isSuggesting && (isUnavailable || hasNoResults) && (
        <AppText variant="meta" color="textSecondary" aria-live="polite">
          {t(isUnavailable ? 'map.search.suggestionsUnavailable' : 'map.search.noSuggestions')}
        </AppText>
      )}
    </Stack>
  );
}
