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

/** Lower case without diacritics, so that "lukasz" finds "Łukasz". */
function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ł/g, 'l');
}

function matchesWord(member: CrewMember, word: string): boolean {
  const texts = [member.displayName, ...member.marks.flatMap(({ label, name }) => [label, name])];
  return foldText(texts.join(' '))
    .split(/[\s-]+/)
    .some((candidate) => candidate.startsWith(word));
}

/** Every word of `searchText` must start a word of the member's name or of one of their marks. */
export function filterCrew(crew: CrewMember[], filter: CrewFilter, searchText: string) {
  const words = foldText(searchText).split(/[\s-]+/);
  return crew
    .filter(FILTER_PREDICATES[filter])
    .filter((member) => words.every((word) => matchesWord(member, word)));
}
