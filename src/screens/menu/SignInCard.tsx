import { useTranslation } from 'react-i18next';

import { AppText, Button, Card } from '@/components/ui';
import { useAppNavigation } from '@/navigation/types';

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
