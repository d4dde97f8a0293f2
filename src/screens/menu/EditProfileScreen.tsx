import { useTranslation } from 'react-i18next';

import { ProfileForm } from '@/components/ProfileForm';
import { BackHeader, QueryView, Screen, showToast } from '@/components/ui';
import { useMe } from '@/hooks/useMe';
import type { ScreenProps } from '@/navigation/types';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>) {
  const { t } = useTranslation();

  function handleSaved() {
    showToast({ message: t('ui.saved'), tone: 'success' });
    navigation.goBack();
  }

  return (
    <Screen header={<BackHeader title={t('menu.account.editProfile')} />} narrow>
      <QueryView query={useMe()}>
        {(me) => <ProfileForm me={me} submitLabel={t('ui.save')} onSaved={handleSaved} />}
      </QueryView>
    </Screen>
  );
}
