import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { faMobileScreen } from '@fortawesome/free-solid-svg-icons/faMobileScreen';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  QueryView,
  RowGroup,
  Screen,
  showActionMenu,
  BackHeader,
  SubmitButton,
} from '@/components/ui';
import { useAlertStatus } from '@/hooks/useAlertStatus';
import { useSendTestPush } from '@/hooks/useDeviceRegistration';
import { useIsSignedIn } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/types';
import { useDeviceServices } from '@/services/device/DeviceServicesContext';

import { AlertVerdict } from './AlertVerdict';
import { CheckRow } from './CheckRow';
import { LocationRow } from './LocationRow';
import { RegistrationRow } from './RegistrationRow';
import { RequirementRow } from './RequirementRow';

const TEST_DELAY_SECONDS = 10;

export function AlertCheckScreen({ navigation }: ScreenProps<'AlertCheck'>) {
  const { t } = useTranslation();
  const { push } = useDeviceServices();
  const isSignedIn = useIsSignedIn();
  const statusQuery = useAlertStatus();
  const testPush = useSendTestPush();
  const header = <BackHeader title={t('alarm.alertCheck.title')} />;

  if (!push || !isSignedIn) {
    const signIn = { label: t('common.gate.signIn'), onPress: () => navigation.navigate('SignIn') };
    return (
      <Screen header={header}>
        <EmptyState
          icon={faMobileScreen}
          title={t(push ? 'alarm.alertCheck.signedOut' : 'alarm.alertCheck.phoneOnly')}
          action={push ? signIn : undefined}
        />
      </Screen>
    );
  }

  const showTestMenu = () =>
    showActionMenu({
      title: t('alarm.alertCheck.sendTest'),
      actions: [
        {
          label: t('alarm.alertCheck.testLater'),
          subtitle: t('alarm.alertCheck.testLaterHint'),
          onPress: () => testPush.mutate(TEST_DELAY_SECONDS),
        },
        { label: t('alarm.alertCheck.testNow'), onPress: () => testPush.mutate(0) },
      ],
    });
  const testButton = (
    <SubmitButton
      label={t('alarm.alertCheck.sendTest')}
      icon={faBell}
      loading={testPush.isPending}
      onPress={showTestMenu}
    />
  );
  return (
    <Screen header={header} footer={testButton}>
      <QueryView query={statusQuery}>
        {(results) => (
          <>
            <AlertVerdict results={results} />
            <RowGroup title={t('alarm.alertCheck.required')}>
              {results.map((result) => (
                <RequirementRow key={result.requirement} result={result} push={push} />
              ))}
              <RegistrationRow />
            </RowGroup>
            <RowGroup
              title={t('alarm.alertCheck.recommended')}
              footer={t('alarm.alertCheck.disclaimer')}
            >
              <LocationRow />
              {push.openBatterySettings && (
                <CheckRow
                  title={t('alarm.alertCheck.battery.title')}
                  description={t('alarm.alertCheck.battery.hint')}
                  outcome="unknown"
                  action={{ label: t('alarm.openSettings'), onPress: push.openBatterySettings }}
                />
              )}
            </RowGroup>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
