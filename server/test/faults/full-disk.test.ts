import { spawnSync } from 'node:child_process';
import { existsSync, openSync } from 'node:fs';
import { statfs, writeFile } from 'node:fs/promises';
import { afterEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { createUser } from '../../../dev/server/factories.ts';
import { createDispatchFixture } from '../alarms/dispatch-fixture.ts';
import { useTestServer } from '../support/test-server.ts';
import { PDF_CONTENT, uploadFile, uploadPhoto } from '../support/uploads.ts';
import { expectAlarmsToWork, listDegraded } from './fault-fixture.ts';

// Mounting a small file system would need root.
vi.mock('node:fs/promises', async (importOriginal) => {
  const original = await importOriginal();
  return { ...original, statfs: vi.fn(original.statfs), writeFile: vi.fn(original.writeFile) };
});

const server = useTestServer(() => ({ environment: { LOG_LEVEL: 'silent' } }));
afterEach(() => vi.resetAllMocks());

function fillDisk() {
  vi.mocked(writeFile).mockRejectedValue(Object.assign(new Error('No space'), { code: 'ENOSPC' }));
  vi.mocked(statfs).mockResolvedValue({ bavail: 0, bsize: 4096 });
}

describe('a full data directory', () => {
  it('is named by /health and does not affect alarms', async () => {
    fillDisk();
    await expectAlarmsToWork(server);
    expect(await listDegraded(server)).toContain('storage');
  });

  it('refuses an upload and keeps the earlier ones', async () => {
    const user = await createUser(server.database);
    const earlierPhoto = await uploadPhoto(server, user);
    fillDisk();

    const response = await uploadFile(server, user, PDF_CONTENT, 'document');

    expect([response.statusCode, response.json().code]).toEqual([507, 'STORAGE_FULL']);
    expect((await server.request(null, 'GET', earlierPhoto.url)).statusCode).toBe(200);
  });
});

it('a database that fills up during an alarm stores no alarm without its pushes', async () => {
  const unit = await createDispatchFixture(server);
  const earlierAlarm = await unit.startAlarm();
  await server.database.$client.query(`
    create function raise_disk_full() returns trigger language plpgsql as 'begin raise disk_full; end';
    create trigger disk_full before insert on push_jobs execute function raise_disk_full()`);
  onTestFinished(async () => {
    await server.database.$client.query('drop function raise_disk_full cascade');
  });

  expect((await unit.postAlarm()).statusCode).toBe(507);

  const { items } = (await server.request(unit.member, 'GET', '/alarms/active')).json();
  expect(items).toMatchObject([{ id: earlierAlarm.id }]);
});

it.skipIf(!existsSync('/dev/full'))('a log that cannot be written does not end the process', () => {
  const loggerUrl = new URL('../../src/lib/logger.ts', import.meta.url);
  const script = `import('${loggerUrl}').then(({ createLogger }) => createLogger('info').info('line'))`;

  const { status } = spawnSync(process.execPath, ['--import', 'tsx', '--eval', script], {
    stdio: ['ignore', openSync('/dev/full', 'w'), 'inherit'],
    timeout: 30_000,
  });

  expect(status).toBe(0);
});
