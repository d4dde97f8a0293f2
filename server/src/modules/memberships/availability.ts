/** Returns `unavailableUntil` while it lies ahead, and null once the member is available. */
export function getCurrentUnavailability(unavailableUntil: Date | null, now: Date) {
  return unavailableUntil && unavailableUntil > now ? unavailableUntil : null;
}
