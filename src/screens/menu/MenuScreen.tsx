import { faBookOpen } from '@fortawesome/free-solid-svg-icons/faBookOpen';
import { faShieldHalved } from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { AppText, PageTitle, Row, RowGroup, Screen } from '@/components/ui';
import { useIsSignedIn } from '@/hooks/useSession';
import { useIsDetailRoute } from '@/navigation/detailRoute';
import type { ScreenProps } from '@/navigation/types';
import { useDeviceServices } from '@/services/device/DeviceServicesContext';
import { meKeys } from '@/hooks/useMe';
import { notificationKeys } from '@/hooks/useNotifications';

import { ProfileRow } from './ProfileRow';
import { RecentNotifications } from './RecentNotifications';
import { SettingsGroup } from './SettingsGroup';
import { SignInCard } from './SignInCard';
import { SignOutButton } from './SignOutButton';

export function MenuScreen({ navigation }: ScreenProps<'Menu'>) {
  const { t } = useTranslation();
  const isDetailRoute = useIsDetailRoute();
  const isSignedIn = useIsSignedIn();
  const queryClient = useQueryClient();
  const { appVersion } = useDeviceServices();

  const refreshQueries = () =>
    Promise.all(
      [meKeys.all, notificationKeys.all].map((queryKey) =>
        queryClient.invalidateQueries({ queryKey }),
      ),
    );

  return (
    <Screen header={<PageTitle title={t('common.tabs.menu')} />} onRefresh={refreshQueries}>
      {isSignedIn ? (
        <ProfileRow
          fallbackTitle={t('menu.account.title')}
          subtitle={t('menu.account.summary')}
          selected={isDetailRoute('Account')}
          onPress={() => navigation.navigate('Account')}
        />
      ) : (
        <SignInCard />
      )}
      {isSignedIn && <RecentNotifications />}
      <SettingsGroup />
      <RowGroup title={t('menu.about')}>
        <Row
          icon={faShieldHalved}
          title={t('menu.privacy.title')}
          selected={isDetailRoute('Privacy')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <Row
          icon={faBookOpen}
          title={t('menu.credits.title')}
          selected={isDetailRoute('Credits')}
          onPress={() => navigation.navigate('Credits')}
        />
      </RowGroup>
      {isSignedIn && <SignOutButton />}
      <AppText variant="caption" color="textSecondary" align="center">
        {t('menu.version', { version: appVersion })}
      </AppText>
    </Screen>
  );
}
