import { useCallback } from 'react';

import type { AlarmReference, ResponseChoice } from '@/models/alarm';
import { useDeviceServices } from '@/services/device/DeviceServicesContext';
import { recordResponse } from '@/services/responseSender';

/** Returns the function that records the user's own choice. `useResponseDelivery` sends it. */
export function useRespond() {
  const { haptics, push } = useDeviceServices();
  return useCallback(
    (alarm: AlarmReference, choice: ResponseChoice) => {
      recordResponse(alarm, choice);
      haptics.playSuccess();
      void push?.dismissAlarm(alarm.id);
    },
    [haptics, push],
  );
}
