import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { onSessionEnd } from './sessionStore';
import { createStoreOptions } from './storeOptions';

const SHARING_LIMIT_MS = 2 * 60 * 60 * 1000;

/** Consent to send the position for one alarm, given by responding on this device. */
interface SharingGrant {
  alarmId: string;
  /** Epoch milliseconds. */
  expiresAt: number;
}

interface SharingState {
  grants: SharingGrant[];
}

export const useSharingStore = create<SharingState>()(
  persist((): SharingState => ({ grants: [] }), createStoreOptions('locationSharing')),
);

export function revokeAllSharing(): void {
  useSharingStore.setState({ grants: [] });
}

onSessionEnd(revokeAllSharing);

function removeGrants(shouldRemove: (grant: SharingGrant) => boolean): void {
  const { grants } = useSharingStore.getState();
  if (!grants.some(shouldRemove)) return;
  useSharingStore.setState({ grants: grants.filter((grant) => !shouldRemove(grant)) });
}

export function revokeSharing(alarmId: string): void {
  removeGrants((grant) => grant.alarmId === alarmId);
}

export function revokeSharingExcept(alarmIds: string[]): void {
  removeGrants(({ alarmId }) => !alarmIds.includes(alarmId));
}

export function revokeExpiredSharing(): void {
  removeGrants(({ expiresAt }) => expiresAt <= Date.now());
}

export function grantSharing(alarmId: string, alarmCreatedAt: string): void {
  const expiresAt = Date.parse(alarmCreatedAt) + SHARING_LIMIT_MS;
  if (!(expiresAt > Date.now())) return;
  useSharingStore.setState(({ grants }) => ({
    grants: [...grants.filter((grant) => grant.alarmId !== alarmId), { alarmId, expiresAt }],
  }));
}

/** Compares with the clock, since the timer that revokes a grant does not run in the background. */
export function isSharingGranted(alarmId: string): boolean {
  const { grants } = useSharingStore.getState();
  return grants.some((grant) => grant.alarmId === alarmId && grant.expiresAt > Date.now());
}

export function useHasSharingGrant(alarmId: string): boolean {
  return useSharingStore(({ grants }) => grants.some((grant) => grant.alarmId === alarmId));
}
