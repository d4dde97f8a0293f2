import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { BackHeader, EmptyState, Screen } from '@/components/ui';
import { useIsSignedIn } from '@/hooks/useSession';
import { useAppNavigation } from '@/navigation/types';

/** Offers sign-in when an alarm's link is opened without a session, or the session ends. */
export function AlarmSignInGate({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isSignedIn = useIsSignedIn();

  if (isSignedIn) return children;
  return (
    <Screen header={<BackHeader title={t('alarm.title')} />}>
      <EmptyState
        icon={faLock}
        title={t('common.gate.alarmTitle')}
        message={t('common.gate.alarmMessage')}
        action={{ label: t('common.gate.signIn'), onPress: () => navigation.navigate('SignIn') }}
      />
    </Screen>
  );
}
