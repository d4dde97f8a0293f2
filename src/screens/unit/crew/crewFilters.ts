import { filterByWordPrefixes } from '@/models/textSearch';
import type { CrewMember } from '@/services/crewService';

import { listMemberFlags } from './memberFlags';

export const CREW_FILTERS = ['all', 'needsAttention', 'available', 'drivers'] as const;
export type CrewFilter = (typeof CREW_FILTERS)[number];

const FILTER_PREDICATES: Record<CrewFilter, (member: CrewMember) => boolean> = {
  all: () => true,
  available: (member) => member.unavailableUntil === null,
  drivers: (member) => member.isQualifiedDriver,
  needsAttention: (member) => listMemberFlags(member).length > 0,
};

function getSearchableText({ displayName, marks }: CrewMember): string {
  return [displayName, ...marks.flatMap(({ label, name }) => [label, name])].join(' ');
}

/** Every word of `searchText` must start a word of the member's name or of one of their marks. */
export function filterCrew(crew: CrewMember[], filter: CrewFilter, searchText: string) {
  return filterByWordPrefixes(
    crew.filter(FILTER_PREDICATES[filter]),
    searchText,
    getSearchableText,
  );
}
