import AsyncStorage from '@react-native-async-storage/async-storage';

import { createFakeDeviceServices } from '../../../test/fakeDeviceServices';
import { findQueuedResponse } from './responseQueue';
import { restoreLocalState } from './restoreLocalState';

test('a caller finds the stored queue although a second caller started meanwhile', async () => {
  const { secureStorage } = createFakeDeviceServices();
  const storedQueue = { state: { responses: [{ alarmId: 'alarm-1', choice: '5' }] }, version: 0 };
  let delayMs = 0;
  // Like the native module, it answers one read after another.
  jest.mocked(AsyncStorage.getItem).mockImplementation(async (key) => {
    await new Promise((resolve) => setTimeout(resolve, (delayMs += 5)));
    return key === 'zastep.responseQueue' ? JSON.stringify(storedQueue) : null;
  });

  const taskRestore = restoreLocalState(secureStorage);
  void restoreLocalState(secureStorage);
  await taskRestore;

  expect(findQueuedResponse('alarm-1')?.choice).toBe('5');
});
