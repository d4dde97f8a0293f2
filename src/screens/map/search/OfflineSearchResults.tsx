import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, RowGroup } from '@/components/ui';
import { useBrigadePins } from '@/hooks/useBrigadePins';
import { filterPinsByName, type BrigadePin } from '@/models/brigadePins';

import { BrigadePinRow } from './BrigadePinRow';

const MAX_ROW_COUNT = 20;

interface OfflineSearchResultsProps {
  text: string;
  onPinPress: (pin: BrigadePin) => void;
}

export function OfflineSearchResults({ text, onPinPress }: OfflineSearchResultsProps) {
  const { t } = useTranslation();
  const { data: pins } = useBrigadePins();
  const deferredText = useDeferredValue(text);
  const matches = useMemo(() => filterPinsByName(pins ?? [], deferredText), [pins, deferredText]);

  return (
    <>
      <Notice tone="warning" message={t('map.search.offline')} />
      <RowGroup variant="plain">
        {matches.slice(0, MAX_ROW_COUNT).map((pin) => (
          <BrigadePinRow key={pin.id} pin={pin} onPress={onPinPress} />
        ))}
      </RowGroup>
    </>
  );
}
