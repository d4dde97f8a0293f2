import type { BackgroundLocationService } from '@/services/device/backgroundLocation';
import { reportPosition } from '@/services/positionReporter';

import { browserLocation } from '../../../portal/services/browserLocation';

const FIX_INTERVAL_MS = 2000;

let timer: ReturnType<typeof setInterval> | undefined;

async function reportFix(): Promise<void> {
  const position = await browserLocation.getCurrentPosition().catch(() => undefined);
  // A desktop browser repeats its first fix, timestamp included.
  if (position) await reportPosition({ ...position, timestamp: Date.now() });
}

/** Replaces the phone's location task with the browser's position and a timer. */
export const fakeBackgroundLocation: BackgroundLocationService = {
  async start() {
    timer ??= setInterval(reportFix, FIX_INTERVAL_MS);
  },
  async stop() {
    clearInterval(timer);
    timer = undefined;
  },
};
