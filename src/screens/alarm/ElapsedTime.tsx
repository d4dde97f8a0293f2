import { useNow } from '@/hooks/useNow';
import { formatElapsedTime } from '@/models/alarm';

/** A running timer, as text. It is a component so that each tick renders nothing else. */
export function ElapsedTime({ since }: { since: string }) {
  return formatElapsedTime(useNow(1000) - Date.parse(since));
}
