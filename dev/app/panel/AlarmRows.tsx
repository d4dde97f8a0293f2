import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { faCarSide } from '@fortawesome/free-solid-svg-icons/faCarSide';
import { faRotateRight } from '@fortawesome/free-solid-svg-icons/faRotateRight';

import { Row, RowGroup } from '@/components/ui';
import { useActiveAlarms } from '@/hooks/alarms/useAlarm';
import { useMe } from '@/hooks/useMe';
import { useSaveMutation } from '@/hooks/useSaveMutation';

import { raiseSampleAlarm, replayLastAlarmPush, simulateCrew } from '../devApi';

/** Leaves time to lock the phone before the push arrives. */
const ALARM_DELAY_MS = 4000;

export function AlarmRows({ closePanel }: { closePanel(): void }) {
  const me = useMe().data;
  const newestAlarm = useActiveAlarms().data?.[0];
  const action = useSaveMutation({ mutationFn: (run: () => Promise<unknown>) => run() });
  // An alarm does not open for its creator, so another commander creates it.
  const creatorEmail = `${me?.email?.startsWith('commander@') ? 'admin' : 'commander'}@zastep.test`;

  function runAction(run: () => Promise<unknown>, delayMs = 0) {
    closePanel();
    setTimeout(() => action.mutate(run), delayMs);
  }

  return (
    <RowGroup title="Alarm">
      <Row
        icon={faBell}
        title="Raise a sample alarm in 4 s"
        chevron={false}
        onPress={() => runAction(() => raiseSampleAlarm(creatorEmail), ALARM_DELAY_MS)}
      />
      <Row
        icon={faCarSide}
        title="Crew answers and drives in"
        chevron={false}
        disabled={!newestAlarm}
        onPress={() => newestAlarm && runAction(() => simulateCrew(newestAlarm.id))}
      />
      <Row
        icon={faRotateRight}
        title="Replay my last alarm push in 4 s"
        chevron={false}
        disabled={!me}
        onPress={() => me && runAction(() => replayLastAlarmPush(me.id), ALARM_DELAY_MS)}
      />
    </RowGroup>
  );
}
