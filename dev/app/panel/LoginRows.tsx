import { useQuery } from '@tanstack/react-query';

import { Row, RowGroup, Stack, ToggleChip } from '@/components/ui';
import { useMe } from '@/hooks/useMe';
import { useSaveMutation } from '@/hooks/useSaveMutation';
import { useIsSignedIn } from '@/hooks/useSession';
import { signIn, signOut } from '@/services/sessionService';

import { createDevSession, fetchDevState, fetchLastCode } from '../devApi';

const meta = { persist: false };

export function LoginRows({ closePanel }: { closePanel(): void }) {
  const isSignedIn = useIsSignedIn();
  const currentEmail = useMe().data?.email;
  const devState = useQuery({
    queryKey: ['public', 'dev', 'logins'],
    queryFn: fetchDevState,
    meta,
  });
  const { data: lastCode } = useQuery({
    queryKey: ['public', 'dev', 'lastCode'],
    queryFn: fetchLastCode,
    staleTime: 0,
    refetchInterval: 2000,
    meta,
  });
  const switchUser = useSaveMutation({
    mutationFn: async (email: string | null) => {
      if (isSignedIn) await signOut();
      if (email) await signIn(await createDevSession(email));
    },
    onSuccess: closePanel,
  });

  return (
    <>
      <Stack direction="row" gap="xs" wrap>
        {[{ label: 'visitor', email: null }, ...(devState.data?.logins ?? [])].map(
          ({ label, email }) => (
            <ToggleChip
              key={label}
              role="radio"
              label={label}
              selected={email === (currentEmail ?? null)}
              onPress={() => switchUser.mutate(email)}
            />
          ),
        )}
      </Stack>
      <RowGroup>
        <Row
          title="Last e-mailed code"
          subtitle={lastCode?.email}
          value={lastCode?.code ?? 'none'}
        />
      </RowGroup>
    </>
  );
}
