import { differenceInCalendarDays, parseISO } from 'date-fns';

export const EXPIRY_STATUSES = ['valid', 'expiring', 'expired'] as const;
export type ExpiryStatus = (typeof EXPIRY_STATUSES)[number];

const EXPIRING_DAY_COUNT = 30;

/** Both dates are `yyyy-MM-dd`. The result is 0 on the last valid day and negative after it. */
export function getRemainingDays(validUntil: string, today: string) {
  return differenceInCalendarDays(parseISO(validUntil), parseISO(today));
}

export function isValidOn(validUntil: string | null, today: string) {
  return validUntil === null || validUntil >= today;
}

export function getExpiryStatus(validUntil: string | null, today: string): ExpiryStatus {
  if (validUntil === null) return 'valid';
  if (!isValidOn(validUntil, today)) return 'expired';
  return getRemainingDays(validUntil, today) <= EXPIRING_DAY_COUNT ? 'expiring' : 'valid';
}

export function getExpiry(validUntil: string | null, today: string) {
  return {
    status: getExpiryStatus(validUntil, today),
    remainingDays: validUntil === null ? null : getRemainingDays(validUntil, today),
  };
}
