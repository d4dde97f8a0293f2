import { faHourglassHalf } from '@fortawesome/free-solid-svg-icons/faHourglassHalf';
import { faUsers } from '@fortawesome/free-solid-svg-icons/faUsers';
import { useMemo, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, PageTitle, QueryView, Screen } from '@/components/ui';
import { ActiveMembershipContext, useMembershipSelection } from '@/hooks/useActiveMembership';
import { useMe } from '@/hooks/useMe';
import { useIsSignedIn } from '@/hooks/useSession';
import type { ApiSchema } from '@/models/api';
import { useAppNavigation } from '@/navigation/types';

function SignInPrompt() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon={faUsers}
      title={t('common.gate.title')}
      message={t('common.gate.signedOutMessage')}
      action={{ label: t('common.gate.signIn'), onPress: () => navigation.navigate('SignIn') }}
    />
  );
}

function JoinPrompt({ me }: { me: ApiSchema<'Me'> }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const request = me.memberships.find(({ status }) => status === 'pending');

  return request ? (
    <EmptyState
      icon={faHourglassHalf}
      title={t('common.gate.pendingTitle')}
      message={t('common.gate.pendingMessage', { brigade: request.brigade.name })}
      action={{
        label: t('common.gate.viewRequest'),
        onPress: () => navigation.navigate('Join', { brigadeId: request.brigade.id }),
      }}
    />
  ) : (
    <EmptyState
      icon={faUsers}
      title={t('common.gate.title')}
      message={t('common.gate.signedInMessage')}
      action={{ label: t('common.gate.join'), onPress: () => navigation.navigate('Join') }}
    />
  );
}

/** Renders its children for an active member. */
export function MembershipGate({ title, children }: PropsWithChildren<{ title?: string }>) {
  const isSignedIn = useIsSignedIn();
  const meQuery = useMe();
  const { selectedMembership: membership } = useMembershipSelection();
  const userId = meQuery.data?.id;
  const context = useMemo(
    () => (userId && membership ? { userId, membership } : null),
    [userId, membership],
  );
  const header = title ? <PageTitle title={title} /> : null;

  if (!isSignedIn) {
    return (
      <Screen header={header}>
        <SignInPrompt />
      </Screen>
    );
  }
  if (!context) {
    return (
      <Screen header={header} onRefresh={meQuery.refetch}>
        <QueryView query={meQuery}>{(me) => <JoinPrompt me={me} />}</QueryView>
      </Screen>
    );
  }
  return <ActiveMembershipContext value={context}>{children}</ActiveMembershipContext>;
}
