import { faIdBadge } from '@fortawesome/free-solid-svg-icons/faIdBadge';
import { useTranslation } from 'react-i18next';

import { BackHeader, EmptyState, QueryView, Screen } from '@/components/ui';
import { useMe } from '@/hooks/useMe';
import { useIsSignedIn } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/types';

import { BrigadeChooser } from './BrigadeChooser';
import { JoinProgress } from './JoinProgress';

export function JoinScreen({ route, navigation }: ScreenProps<'Join'>) {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  const meQuery = useMe();
  const brigadeId = route.params?.brigadeId;

  const renderPrompt = (step: 'signIn' | 'addName') => (
    <EmptyState
      icon={faIdBadge}
      title={t(`auth.join.${step}.title`)}
      message={t(`auth.join.${step}.message`)}
      action={{
        label: t(`auth.join.${step}.action`),
        onPress: () => navigation.navigate('SignIn'),
      }}
    />
  );

  return (
    <Screen header={<BackHeader title={t('auth.join.title')} />} narrow>
      {isSignedIn ? (
        <QueryView
          query={meQuery}
          isEmpty={(me) => me.displayName === ''}
          empty={renderPrompt('addName')}
        >
          {(me) =>
            brigadeId ? (
              <JoinProgress brigadeId={brigadeId} />
            ) : (
              <BrigadeChooser memberships={me.memberships} />
            )
          }
        </QueryView>
      ) : (
        renderPrompt('signIn')
      )}
    </Screen>
  );
}
