import type { Clock } from '../../src/lib/time.ts';

/** Runs at the speed of the system clock, with an offset that tests control. */
export class FakeClock implements Clock {
  private offsetMs = 0;

  now() {
    return new Date(Date.now() + this.offsetMs);
  }

  setTime(instant: string | Date) {
    this.offsetMs = new Date(instant).getTime() - Date.now();
  }

  advanceMinutes(minutes: number) {
    this.offsetMs += minutes * 60_000;
  }

  reset() {
    this.offsetMs = 0;
  }
}
