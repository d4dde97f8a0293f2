import { faHourglassHalf } from '@fortawesome/free-solid-svg-icons/faHourglassHalf';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { useMe } from '@/hooks/useMe';
import { useAppNavigation } from '@/navigation/types';

type JoinState = 'joinable' | 'pending';

/** Null for a visitor, who is never asked to sign in here, and for a member of this brigade. */
export function useJoinState(brigadeId: string): JoinState | null {
  const { data: me } = useMe();
  const status = me?.memberships.find(({ brigade }) => brigade.id === brigadeId)?.status;
  if (!me || status === 'active') return null;
  return status === 'pending' ? 'pending' : 'joinable';
}

export function JoinButton({ brigadeId, state }: { brigadeId: string; state: JoinState }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isPending = state === 'pending';

  return (
    <Button
      variant={isPending ? 'tonal' : 'primary'}
      icon={isPending ? faHourglassHalf : undefined}
      label={t(`brigade.join.${state}`)}
      onPress={() => navigation.navigate('Join', { brigadeId })}
    />
  );
}
