import { faShuffle } from '@fortawesome/free-solid-svg-icons/faShuffle';
import { faStop } from '@fortawesome/free-solid-svg-icons/faStop';
import { faTruck } from '@fortawesome/free-solid-svg-icons/faTruck';

import { Row, RowGroup, showToast } from '@/components/ui';
import { useActiveAlarms } from '@/hooks/alarms/useAlarm';
import { getIncidentPoint } from '@/models/alarm';

import { planDrive } from '../drive/planDrive';
import { startSimulatedDrive, stopSimulatedDrive } from '../drive/simulatedLocation';

export function DriveRows({ closePanel }: { closePanel(): void }) {
  const newestAlarm = useActiveAlarms().data?.[0];
  const destination = newestAlarm && getIncidentPoint(newestAlarm);

  function startDrive(takesWrongTurn: boolean) {
    if (!destination) return;
    closePanel();
    planDrive({ from: newestAlarm.brigade, to: destination }, takesWrongTurn).then(
      startSimulatedDrive,
      (error: unknown) => showToast({ message: String(error), tone: 'danger' }),
    );
  }

  function stopDrive() {
    closePanel();
    stopSimulatedDrive();
  }

  return (
    <RowGroup
      title="Simulated drive"
      footer="Answer the newest alarm, allow location, and press Navigate and Start first."
    >
      <Row
        icon={faTruck}
        title="Drive to the incident"
        chevron={false}
        disabled={!destination}
        onPress={() => startDrive(false)}
      />
      <Row
        icon={faShuffle}
        title="Drive with a wrong turn"
        chevron={false}
        disabled={!destination}
        onPress={() => startDrive(true)}
      />
      <Row icon={faStop} title="Return to the real position" chevron={false} onPress={stopDrive} />
    </RowGroup>
  );
}
