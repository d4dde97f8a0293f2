import { showToast } from '@/components/ui';
import type { PushData } from '@/models/alarm';
import type { AlertRequirement, PushInteraction, PushService } from '@/services/device/push';

import type { RecordedPush } from '../devApi';
import { getFakePushToken, pollPushes } from '../pollPushes';
import { areDevToolsHidden, useFakePhone } from './fakePhoneStore';

const REQUIREMENTS: AlertRequirement[] = ['notifications', 'sound', 'lockScreen', 'doNotDisturb'];
const SIREN_DURATION_MS = 4000;

const receiveListeners = new Set<(data: PushData) => void>();
const interactionListeners = new Set<(interaction: PushInteraction) => void>();

function addListener<Listener>(listeners: Set<Listener>, listener: Listener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function playSiren(): void {
  const siren = new Audio(require('../../../assets/sounds/siren.wav'));
  siren.volume = 0.2;
  // A browser refuses sound until the page has been clicked.
  siren.play().catch(() => undefined);
  setTimeout(() => siren.pause(), SIREN_DURATION_MS);
}

function deliverPush(push: RecordedPush): void {
  receiveListeners.forEach((listener) => listener(push.data));
  if (areDevToolsHidden) return;

  if (push.isSiren) playSiren();
  const { isLocked, notifications } = useFakePhone.getState();
  if (isLocked) useFakePhone.setState({ notifications: [push, ...notifications] });
  else if (push.data.kind !== 'alarm') showToast({ message: `${push.title}: ${push.message}` });
}

export function unlockFakePhone(interaction?: PushInteraction): void {
  useFakePhone.setState({ isLocked: false, notifications: [] });
  if (interaction) interactionListeners.forEach((listener) => listener(interaction));
}

export function createFakePush(): PushService {
  pollPushes(deliverPush);
  return {
    configure: async () => undefined,
    requestPermission: async () => undefined,
    dismissAlarm: async () => undefined,
    getToken: getFakePushToken,
    onTokenChange: () => () => undefined,
    onReceive: (listener) => addListener(receiveListeners, listener),
    onInteraction: (listener) => addListener(interactionListeners, listener),

    checkAlerts: async () =>
      REQUIREMENTS.map((requirement) => ({
        requirement,
        state: useFakePhone.getState().deniedRequirements.includes(requirement)
          ? 'denied'
          : 'granted',
      })),

    /** Acts as if the user had granted the requirement on its settings page. */
    openSettings: async (requirement) =>
      useFakePhone.setState(({ deniedRequirements }) => ({
        deniedRequirements: deniedRequirements.filter((denied) => denied !== requirement),
      })),
  };
}
