import { expect, it, vi } from 'vitest';
import { defineEvent, listenerReconnectedEvent } from '../../src/plugins/events.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();
const WAIT_OPTIONS = { timeout: 20_000 };

it('delivers only the events of committed transactions', async () => {
  const event = defineEvent<string>('test.committed');
  const received = [];
  server.app.events.subscribe(event, (payload) => received.push(payload));
  const rolledBack = server.database.transaction(async (transaction) => {
    await event.publish(transaction, 'rolled back');
    transaction.rollback();
  });
  await expect(rolledBack).rejects.toThrow();
  await event.publish(server.database, 'committed');
  await vi.waitFor(() => expect(received).toEqual(['committed']), WAIT_OPTIONS);
});

it('reconnects after PostgreSQL ends the connection', async () => {
  const onReconnected = vi.fn();
  server.app.events.subscribe(listenerReconnectedEvent, onReconnected);
  await server.database.$client.query(
    `select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and pid <> pg_backend_pid()`,
  );
  await vi.waitFor(() => expect(onReconnected).toHaveBeenCalled(), WAIT_OPTIONS);
});
