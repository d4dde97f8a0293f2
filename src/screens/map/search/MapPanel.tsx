import { faArrowLeft } from '@fortawesome/free-solid-svg-icons/faArrowLeft';
import { useRef, useState, type ComponentRef } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View, type TextInput } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, SearchField } from '@/components/ui';
import { createStyles, radii, shadows, spacing } from '@/constants/theme';
import { useHomeStation } from '@/hooks/useHomeStation';
import { useSearch } from '@/hooks/useSearch';
import type { BrigadePin } from '@/models/brigadePins';
import type { Coordinates } from '@/models/geo';
import { MAX_SEARCH_TEXT_LENGTH, type SearchResult } from '@/services/searchService';

import { PANEL_WIDTH, useIsCompactLayout, useIsWideLayout } from '../mapLayout';
import { useAndroidBack } from '../useAndroidBack';
import { NearbyBrigades } from './NearbyBrigades';
import { SearchResults } from './SearchResults';

export type PanelMode = 'closed' | 'search' | 'list';

interface MapPanelProps {
  mode: PanelMode;
  onModeChange: (mode: PanelMode) => void;
  mapCenter: Coordinates;
  onResultPress: (result: SearchResult) => void;
  onPinPress: (pin: BrigadePin) => void;
}

/** The search field and, below it, the search results or the list of nearby brigades. */
export function MapPanel({ mode, onModeChange, mapCenter, ...handlers }: MapPanelProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const isCompact = useIsCompactLayout();
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const [text, setText] = useState('');
  const { query, isCurrent } = useSearch({ text, near: useHomeStation() });
  const isOpen = mode !== 'closed';

  function closePanel() {
    inputRef.current?.blur();
    setText('');
    onModeChange('closed');
  }
  useAndroidBack(isOpen, closePanel);

  function selectResult(result: SearchResult) {
    closePanel();
    handlers.onResultPress(result);
  }

  function selectPin(pin: BrigadePin) {
    closePanel();
    handlers.onPinPress(pin);
  }

  function selectFirstResult() {
    const firstResult = query.data?.[0];
    if (isCurrent && firstResult) selectResult(firstResult);
  }

  const backButton = (
    <IconButton icon={faArrowLeft} color="text" label={t('map.backToMap')} onPress={closePanel} />
  );
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.panel,
        isWide && styles.widePanel,
        isOpen && !isWide && styles.opaque,
        { paddingTop: insets.top },
      ]}
    >
      <View style={styles.field}>
        <SearchField
          ref={inputRef}
          floating
          aria-label={t('map.search.label')}
          placeholder={t(isCompact ? 'map.search.shortPlaceholder' : 'map.search.placeholder')}
          maxLength={MAX_SEARCH_TEXT_LENGTH}
          leading={isOpen ? backButton : undefined}
          value={text}
          onChangeText={setText}
          onFocus={() => onModeChange('search')}
          onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Escape' && closePanel()}
          onSubmitEditing={selectFirstResult}
        />
      </View>
      {isOpen && (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={isWide && styles.card}
          contentContainerStyle={styles.content}
        >
          {mode === 'list' ? (
            <NearbyBrigades center={mapCenter} onPinPress={selectPin} />
          ) : (
            <SearchResults
              text={text}
              mapCenter={mapCenter}
              query={query}
              onResultPress={selectResult}
              onPinPress={selectPin}
            />
          )}
        </ScrollView>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  widePanel: { width: PANEL_WIDTH },
  opaque: { backgroundColor: colors.background, pointerEvents: 'auto' },
  field: { marginHorizontal: spacing.lg, marginTop: spacing.lg, marginBottom: spacing.sm },
  card: {
    flexGrow: 0,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.lg,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
    boxShadow: shadows.floating,
  },
  content: { gap: spacing.lg, paddingHorizontal: spacing.page, paddingVertical: spacing.md },
}));
