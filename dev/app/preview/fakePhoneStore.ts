import { create } from 'zustand';

import type { AlertRequirement } from '@/services/device/push';

import type { RecordedPush } from '../devApi';

interface FakePhone {
  isLocked: boolean;
  /** What the lock screen shows, newest first. */
  notifications: RecordedPush[];
  deniedRequirements: AlertRequirement[];
}

/** End-to-end tests hide the dev tools, and start with permissions denied, through these keys. */
export const areDevToolsHidden = localStorage.getItem('dev.isPanelHidden') === 'true';
const deniedRequirements = JSON.parse(localStorage.getItem('dev.deniedRequirements') ?? '[]');

/** The state of the phone that the browser preview simulates. */
export const useFakePhone = create<FakePhone>(() => ({
  isLocked: false,
  notifications: [],
  deniedRequirements,
}));
