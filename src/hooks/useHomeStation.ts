import { useFavoritesStore } from '@/services/local/favoritesStore';

import { useMembershipSelection } from './useActiveMembership';

/** The user's own station, else the first favourite. */
export function useHomeStation() {
  const { selectedMembership } = useMembershipSelection();
  const firstFavorite = useFavoritesStore(({ favorites }) => favorites[0]);
  return selectedMembership?.brigade ?? firstFavorite;
}
