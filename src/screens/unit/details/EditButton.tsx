import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';

import { IconButton } from '@/components/ui';
import { useActiveMembership } from '@/hooks/useActiveMembership';

/** Renders only for admins, who edit the brigade's details. */
export function EditButton({ label, onPress }: { label: string; onPress: () => void }) {
  const { isAdmin } = useActiveMembership();
  return isAdmin ? <IconButton icon={faPen} label={label} onPress={onPress} /> : null;
}
