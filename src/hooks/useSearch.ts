import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { searchPlaces, type SearchRequest } from '@/services/searchService';

const DEBOUNCE_DELAY_MS = 150;
const MIN_TEXT_LENGTH = 2;
const GC_TIME_MS = 60_000;

export function isSearchable(text: string): boolean {
  return text.trim().length >= MIN_TEXT_LENGTH;
}

function useDebouncedText(text: string): string {
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return debouncedText;
}

/** Searches as the user types, and keeps the previous results until the next ones arrive. */
export function useSearch({ text, near, kinds }: SearchRequest) {
  const request = {
    text: useDebouncedText(text.trim()),
    near: near && { lat: near.lat, lng: near.lng },
    kinds,
  };
  const isEnabled = isSearchable(request.text);
  const query = useQuery({
    queryKey: ['public', 'search', request],
    queryFn: ({ signal }) => searchPlaces(request, signal),
    enabled: isEnabled,
    placeholderData: isEnabled ? keepPreviousData : undefined,
    gcTime: GC_TIME_MS,
    meta: { persist: false },
  });
  /** Whether the results belong to `text` rather than to an earlier one. */
  const isCurrent = request.text === text.trim() && !query.isPlaceholderData;
  return { query, isCurrent };
}
