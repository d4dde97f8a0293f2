import { faBellSlash } from '@fortawesome/free-solid-svg-icons/faBellSlash';
import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';

import { Row, RowGroup } from '@/components/ui';
import { useAlertStatus } from '@/hooks/useAlertStatus';

import { useFakePhone } from './fakePhoneStore';

export function FakePhoneRows({ closePanel }: { closePanel(): void }) {
  const { refetch: checkAlerts } = useAlertStatus();

  function lockPhone() {
    closePanel();
    useFakePhone.setState({ isLocked: true });
  }

  function denyAlerts() {
    closePanel();
    useFakePhone.setState({ deniedRequirements: ['notifications', 'doNotDisturb'] });
    void checkAlerts();
  }

  return (
    <RowGroup title="This phone">
      <Row icon={faLock} title="Lock, in Do Not Disturb" chevron={false} onPress={lockPhone} />
      <Row icon={faBellSlash} title="Deny notifications" chevron={false} onPress={denyAlerts} />
    </RowGroup>
  );
}
