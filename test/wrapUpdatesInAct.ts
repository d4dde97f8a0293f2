// TanStack Query notifies components from a timer, and FlashList finishes loading in an animation
// frame. Both run after the act() of the step that caused them, so each gets an act() of its own.
import { notifyManager } from '@tanstack/react-query';
import { act } from 'react';
// Its mock replaces `requestAnimationFrame` on import, so it must load before the wrapper is set.
import 'react-native-worklets';

const { requestAnimationFrame } = globalThis;

/** `waitFor` turns the act environment off, which would let effects run after it has returned. */
function runInAct(update: () => void): void {
  const wasActEnvironment = Reflect.get(globalThis, 'IS_REACT_ACT_ENVIRONMENT');
  Reflect.set(globalThis, 'IS_REACT_ACT_ENVIRONMENT', true);
  try {
    act(() => void update());
  } finally {
    Reflect.set(globalThis, 'IS_REACT_ACT_ENVIRONMENT', wasActEnvironment);
  }
}

notifyManager.setNotifyFunction(runInAct);

globalThis.requestAnimationFrame = (callback) =>
  requestAnimationFrame((timestamp) => runInAct(() => callback(timestamp)));
