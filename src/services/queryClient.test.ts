import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryObserver } from '@tanstack/react-query';
import { persistQueryClientSave } from '@tanstack/react-query-persist-client';

import { storeAlarm } from '@/hooks/alarms/alarmCache';

import { createAlarm, createResponse } from '../../test/alarmFixtures';
import { clearPrivateQueries, createPersistOptions, createQueryClient } from './queryClient';

test("stores an alarm without the responders' positions", async () => {
  const queryClient = createQueryClient();
  const response = createResponse('responder-1', { lat: 50.98765, lng: 17.54321 });
  storeAlarm(queryClient, createAlarm({ responses: [response] }));

  await persistQueryClientSave({ queryClient, ...createPersistOptions('1.0.0') });

  const storedCache = await AsyncStorage.getItem('zastep.queryCache');
  expect(storedCache).toContain('responder-1');
  expect(storedCache).not.toMatch(/50\.98765|17\.54321/);
});

test('does not store unused data that is older than two weeks', async () => {
  const queryClient = createQueryClient();
  const updatedAt = Date.now() - 15 * 24 * 3_600_000;
  queryClient.setQueryData(['incidents', 'detail', '1'], 'old incident', { updatedAt });
  queryClient.setQueryData(['incidents', 'detail', '2'], 'recent incident');

  await persistQueryClientSave({ queryClient, ...createPersistOptions('1.0.0') });

  const storedCache = await AsyncStorage.getItem('zastep.queryCache');
  expect(storedCache?.match(/\w+ incident/g)).toEqual(['recent incident']);
});

test("clearPrivateQueries erases a mounted query's initial data", () => {
  const queryClient = createQueryClient();
  const queryKey = ['alarms', 'detail', '1'];
  const observer = new QueryObserver(queryClient, { queryKey, initialData: createAlarm() });
  const unsubscribe = observer.subscribe(jest.fn());

  clearPrivateQueries(queryClient);
  unsubscribe();

  expect(queryClient.getQueryData(queryKey)).toBeUndefined();
});
