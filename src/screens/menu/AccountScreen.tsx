import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useTranslation } from 'react-i18next';

import { OwnMembershipRow } from '@/components/OwnMembershipRow';
import { Avatar, QueryView, Row, RowGroup, Screen, BackHeader } from '@/components/ui';
import { resolveApiUrl } from '@/constants/config';
import { useMe } from '@/hooks/useMe';
import type { ScreenProps } from '@/navigation/types';

import { AccountDataGroup } from './AccountDataGroup';

export function AccountScreen({ navigation }: ScreenProps<'Account'>) {
  const { t } = useTranslation();
  const meQuery = useMe();

  return (
    <Screen header={<BackHeader title={t('menu.account.title')} />} onRefresh={meQuery.refetch}>
      <QueryView query={meQuery}>
        {({ displayName, email, avatarUrl, memberships }) => (
          <>
            <RowGroup>
              <Row
                emphasized
                title={displayName || t('auth.join.addName.action')}
                subtitle={email}
                leading={
                  <Avatar
                    name={displayName}
                    imageUrl={avatarUrl && resolveApiUrl(avatarUrl)}
                    size={52}
                  />
                }
                onPress={() => navigation.navigate('EditProfile')}
              />
            </RowGroup>
            <RowGroup title={t('auth.switcher.title')}>
              {memberships.map((membership) => (
                <OwnMembershipRow key={membership.id} membership={membership} />
              ))}
              <Row
                icon={faPlus}
                title={t('auth.join.title')}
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
