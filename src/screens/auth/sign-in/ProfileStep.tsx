import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { ProfileForm } from '@/components/ProfileForm';
import { BackHeader, QueryView, Screen } from '@/components/ui';
import { useMe } from '@/hooks/useMe';
import { useAppNavigation } from '@/navigation/types';

import { StepHeading } from './StepHeading';

/** Asks a new user for a name. Once there is one, it returns to the previous screen. */
export function ProfileStep() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const meQuery = useMe();
  const hasName = Boolean(meQuery.data?.displayName);

  useEffect(() => {
    if (hasName) navigation.goBack();
  }, [hasName, navigation]);

  return (
    <Screen header={<BackHeader title={t('auth.signIn.header')} />} offlineBanner={false} narrow>
      {!hasName && (
        <QueryView query={meQuery}>
          {(me) => (
            <>
              <StepHeading title={t('auth.profile.title')} message={t('auth.profile.message')} />
              <ProfileForm me={me} submitLabel={t('auth.profile.finish')} />
            </>
          )}
        </QueryView>
      )}
    </Screen>
  );
}
