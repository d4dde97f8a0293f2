import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useTranslation } from 'react-i18next';

import { OwnMembershipRow } from '@/components/OwnMembershipRow';
import { BackHeader, QueryView, Row, RowGroup, Screen } from '@/components/ui';
import { useMe } from '@/hooks/useMe';
import { useIsDetailRoute } from '@/navigation/detailRoute';
import type { ScreenProps } from '@/navigation/types';

import { AccountDataGroup } from './AccountDataGroup';
import { ProfileRow } from './ProfileRow';

export function AccountScreen({ navigation }: ScreenProps<'Account'>) {
  const { t } = useTranslation();
  const isDetailRoute = useIsDetailRoute();
  const meQuery = useMe();

  return (
    <Screen header={<BackHeader title={t('menu.account.title')} />} onRefresh={meQuery.refetch}>
      <QueryView query={meQuery}>
        {({ email, memberships }) => (
          <>
            <ProfileRow
              fallbackTitle={t('auth.join.addName.action')}
              subtitle={email}
              selected={isDetailRoute('EditProfile')}
              onPress={() => navigation.navigate('EditProfile')}
            />
            <RowGroup title={t('auth.switcher.title')}>
              {memberships.map((membership) => (
                <OwnMembershipRow key={membership.id} membership={membership} />
              ))}
              <Row
                icon={faPlus}
                title={t(memberships.length > 0 ? 'auth.switcher.joinAnother' : 'auth.join.title')}
                onPress={() => navigation.navigate('Join')}
              />
            </RowGroup>
            <AccountDataGroup />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
