import { useTranslation } from 'react-i18next';

import { AppText, Avatar, Button, Card, Row, RowGroup } from '@/components/ui';
import { resolveApiUrl } from '@/constants/config';
import { useMe } from '@/hooks/useMe';
import { useIsDetailRoute } from '@/navigation/detailRoute';
import { useAppNavigation } from '@/navigation/types';

export function AccountSummary() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isDetailRoute = useIsDetailRoute();
  const me = useMe().data;

  return (
    <RowGroup>
      <Row
        emphasized
        title={me?.displayName || t('menu.account.title')}
        subtitle={t('menu.account.summary')}
        leading={
          <Avatar
            name={me?.displayName ?? ''}
            imageUrl={me?.avatarUrl && resolveApiUrl(me.avatarUrl)}
            size={52}
          />
        }
        selected={isDetailRoute('Account')}
        onPress={() => navigation.navigate('Account')}
      />
    </RowGroup>
  );
}

export function SignInCard() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <Card>
      <AppText variant="rowTitle">{t('menu.visitor.title')}</AppText>
      <AppText variant="meta" color="textSecondary">
        {t('menu.visitor.message')}
      </AppText>
      <Button label={t('auth.signIn.submit')} onPress={() => navigation.navigate('SignIn')} />
    </Card>
  );
}
