const HOUR_MS = 3_600_000;

export interface Trip {
  departedAt: Date;
  endedAt: Date;
}

/**
 * Assigns paid hours to one member's trips. Each started hour is due, counted from the departure,
 * and time inside an hour that an earlier trip already started is not paid again.
 */
export function assignPaidHours<MemberTrip extends Trip>(trips: MemberTrip[]) {
  let paidUntil = -Infinity;
  return trips
    .toSorted((left, right) => left.departedAt.getTime() - right.departedAt.getTime())
    .map((trip) => {
      const unpaidStart = Math.max(trip.departedAt.getTime(), paidUntil);
      const unpaidHours = Math.ceil((trip.endedAt.getTime() - unpaidStart) / HOUR_MS);
      const minimumHours = trip.departedAt.getTime() >= paidUntil ? 1 : 0;
      const paidHours = Math.max(minimumHours, unpaidHours);
      paidUntil = unpaidStart + paidHours * HOUR_MS;
      return { ...trip, paidHours };
    });
}
