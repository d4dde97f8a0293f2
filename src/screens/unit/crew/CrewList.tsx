import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { useRoute } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState, type ComponentType } from 'react';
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
import { useHasPhoneFeatures } from '@/hooks/usePhoneFeatures';
import { useAppNavigation, type ScreenProps } from '@/navigation/types';
import type { CrewMember } from '@/services/crewService';

import { CREW_FILTERS, filterCrew } from './crewFilters';
import { CrewRow } from './CrewRow';

export interface CrewListProps {
  crew: CrewMember[];
  onRefresh: () => Promise<unknown>;
  /** Draws the members that pass the search and the filter, in place of the rows. */
  Table?: ComponentType<{ members: CrewMember[] }>;
}

export function CrewList({ crew, onRefresh, Table }: CrewListProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { params } = useRoute<ScreenProps<'Crew'>['route']>();
  const [searchText, setSearchText] = useState('');
  const selectedFilter = CREW_FILTERS.find((filter) => filter === params?.filter) ?? 'all';
  // A mouse cannot swipe, so the portal wraps the filters.
  const scrollsFilters = useHasPhoneFeatures();
  const refreshControl = useRefreshControl(onRefresh);
  const members = filterCrew(crew, selectedFilter, searchText);

  return (
    <Stack fill gap="xs">
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t('unit.crew.search')}
      />
      <ScrollView
        horizontal={scrollsFilters}
        role="radiogroup"
        aria-label={t('unit.crew.filterLabel')}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.filterBar}
        contentContainerStyle={[styles.filters, !scrollsFilters && styles.wrapped]}
      >
        {CREW_FILTERS.map((filter) => (
          <ToggleChip
            key={filter}
            role="radio"
            label={t(`unit.crew.filters.${filter}`)}
            selected={filter === selectedFilter}
            onPress={() => navigation.setParams({ filter })}
          />
        ))}
      </ScrollView>
      {Table && members.length > 0 ? (
        <Table members={members} />
      ) : (
        <FlashList
          data={members}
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
          style={styles.list}
          contentContainerStyle={styles.rows}
          refreshControl={refreshControl}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          maintainVisibleContentPosition={{ disabled: true }}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  // The highlight of a selected row extends into the page's padding.
  list: { marginHorizontal: -spacing.page },
  rows: { paddingHorizontal: spacing.page },
  filterBar: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.page },
  filters: { columnGap: spacing.sm, paddingHorizontal: spacing.page, paddingTop: spacing.xs },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap' },
});
