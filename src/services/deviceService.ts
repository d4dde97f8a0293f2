import type { ApiSchema } from '@/models/api';
import { httpClient } from '@/services/httpClient';

export async function registerDevice(device: ApiSchema<'DeviceInput'>): Promise<void> {
  await httpClient.put('/devices', device);
}

export async function sendTestPush(delaySeconds: number): Promise<void> {
  await httpClient.post('/devices/test-push', { delaySeconds });
}
