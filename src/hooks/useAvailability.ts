import { useQueryClient } from '@tanstack/react-query';

import { brigadeKeys } from '@/hooks/brigadeKeys';
import { useActiveMembership } from '@/hooks/useActiveMembership';
import { meKeys } from '@/hooks/useMe';
import { useNow } from '@/hooks/useNow';
import { useSaveMutation } from '@/hooks/useSaveMutation';
import { updateAvailability } from '@/services/alarmService';

/** The user's availability in the selected brigade. `unavailableUntil` is null once it passes. */
export function useAvailability() {
  const queryClient = useQueryClient();
  const { brigadeId, membership } = useActiveMembership();
  const now = useNow(30_000);
  const mutation = useSaveMutation({
    mutationFn: (until: string | null) => updateAvailability(brigadeId, until),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: meKeys.all }),
    invalidates: [brigadeKeys.detail(brigadeId)],
  });
  const storedUntil = membership.unavailableUntil;
  const unavailableUntil = storedUntil && Date.parse(storedUntil) > now ? storedUntil : null;
  return { unavailableUntil, mutation };
}
