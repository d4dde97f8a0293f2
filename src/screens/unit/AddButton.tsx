import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';

import { IconButton } from '@/components/ui';
import { useActiveMembership } from '@/hooks/useActiveMembership';

/** Renders only for commanders, who manage crew records, marks and vehicles. */
export function AddButton({ label, onPress }: { label: string; onPress: () => void }) {
  const { isCommander } = useActiveMembership();
  return isCommander ? <IconButton icon={faPlus} label={label} onPress={onPress} /> : null;
}
