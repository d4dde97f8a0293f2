import { faPlugCircleXmark } from '@fortawesome/free-solid-svg-icons/faPlugCircleXmark';
import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Notice } from '@/components/ui';
import { useBrigadePins } from '@/hooks/useBrigadePins';
import { filterPinsByName, type BrigadePin } from '@/models/brigadePins';
import type { Coordinates } from '@/models/geo';

import { NearestPinList } from './NearestPinList';

interface OfflineSearchResultsProps {
  text: string;
  center: Coordinates;
  onPinPress: (pin: BrigadePin) => void;
}

/** Many brigades share a name, so the matches are ordered and labelled by distance. */
export function OfflineSearchResults({ text, center, onPinPress }: OfflineSearchResultsProps) {
  const { t } = useTranslation();
  const { data: pins } = useBrigadePins();
  const deferredText = useDeferredValue(text);
  const matches = useMemo(() => filterPinsByName(pins ?? [], deferredText), [pins, deferredText]);

  if (matches.length === 0) {
    return (
      <EmptyState
        icon={faPlugCircleXmark}
        tone="neutral"
        title={t('ui.offline.title')}
        message={t('map.search.offlineEmptyMessage')}
      />
    );
  }
  return (
    <>
      <Notice tone="warning" icon={faPlugCircleXmark} message={t('map.search.offline')} />
      <NearestPinList pins={matches} center={center} onPinPress={onPinPress} />
    </>
  );
}
