import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import {
  Divider,
  EmptyState,
  SearchField,
  Stack,
  ToggleChip,
  useRefreshControl,
} from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { CrewMember } from '@/services/crewService';

import { CREW_FILTERS, filterCrew, type CrewFilter } from './crewFilters';
import { CrewRow } from './CrewRow';

interface CrewListProps {
  crew: CrewMember[];
  onRefresh: () => Promise<unknown>;
}

export function CrewList({ crew, onRefresh }: CrewListProps) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [selectedFilter, setSelectedFilter] = useState<CrewFilter>('all');
  const refreshControl = useRefreshControl(onRefresh);

  return (
    <Stack fill gap="xs">
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t('unit.crew.search')}
      />
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={t('unit.crew.filterLabel')}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.filterBar}
        contentContainerStyle={styles.filters}
      >
        {CREW_FILTERS.map((filter) => (
          <ToggleChip
            key={filter}
            role="radio"
            label={t(`unit.crew.filters.${filter}`)}
            selected={filter === selectedFilter}
            onPress={() => setSelectedFilter(filter)}
          />
        ))}
      </ScrollView>
      <FlashList
        data={filterCrew(crew, selectedFilter, searchText)}
        keyExtractor={(member) => member.membershipId}
        renderItem={({ item }) => <CrewRow member={item} />}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState
            icon={faMagnifyingGlass}
            title={t('unit.crew.noMatchTitle')}
            message={t('unit.crew.noMatchMessage')}
          />
        }
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  filterBar: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.page },
  filters: { gap: spacing.sm, paddingHorizontal: spacing.page, paddingTop: spacing.xs },
});
