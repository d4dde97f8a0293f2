import { faStar } from '@fortawesome/free-regular-svg-icons/faStar';
import { useTranslation } from 'react-i18next';

import { SearchResultRow } from '@/components/map';
import { Notice, RowGroup } from '@/components/ui';
import type { BrigadePin } from '@/models/brigadePins';
import { useFavoritesStore } from '@/services/local/favoritesStore';

import { BrigadePinRow } from './BrigadePinRow';

const EXAMPLE_KINDS = ['address', 'brigade', 'roadPosition', 'coordinates'] as const;

/** What an empty search shows: the favourites, and the kinds of text that it understands. */
export function SearchSuggestions({ onPinPress }: { onPinPress: (pin: BrigadePin) => void }) {
  const { t } = useTranslation();
  const favorites = useFavoritesStore((state) => state.favorites);

  return (
    <>
      {favorites.length === 0 ? (
        <Notice icon={faStar} message={t('map.search.noFavorites')} />
      ) : (
        <RowGroup variant="plain" title={t('map.search.favorites')}>
          {favorites.map((pin) => (
            <BrigadePinRow key={pin.id} pin={pin} onPress={onPinPress} />
          ))}
        </RowGroup>
      )}
      <RowGroup variant="plain" title={t('map.search.examplesTitle')}>
        {EXAMPLE_KINDS.map((kind) => (
          <SearchResultRow
            key={kind}
            result={{
              kind,
              label: t(`map.search.examples.${kind}.name`),
              detail: t(`map.search.examples.${kind}.text`),
              approximate: false,
            }}
          />
        ))}
      </RowGroup>
    </>
  );
}
