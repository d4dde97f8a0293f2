import { expect, it, vi } from 'vitest';
import { createDispatchFixture } from '../alarms/dispatch-fixture.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer(() => ({ environment: { METRICS_PORT: '0', LOG_LEVEL: 'silent' } }));

async function getMetric(series: string) {
  const response = await fetch(`${server.app.metricsServer!.listeningOrigin}/metrics`);
  const line = (await response.text()).split('\n').find((text) => text.startsWith(`${series} `));
  return Number(line?.split(' ')[1]);
}

async function measureIncrease(series: string, action: () => Promise<unknown>) {
  const initialValue = await getMetric(series);
  await action();
  return (await getMetric(series)) - initialValue;
}

async function startAlarmWithRelayDown() {
  const unit = await createDispatchFixture(server);
  const send = vi.spyOn(server.pushGateway, 'send').mockRejectedValue(new Error('Relay is down.'));
  await unit.startAlarm();
  send.mockRestore();
}

it('are not served on the public port', async () => {
  const response = await fetch(`${server.url}/metrics`);
  expect(await response.text()).not.toContain('zastep_');
});

it("record the latency of each member's alarm push", async () => {
  const unit = await createDispatchFixture(server);
  expect(await measureIncrease('zastep_alarm_push_latency_seconds_count', unit.startAlarm)).toBe(2);
});

it('include the wait for a retry in the latency', async () => {
  const totalSeconds = await measureIncrease('zastep_alarm_push_latency_seconds_sum', async () => {
    await startAlarmWithRelayDown();
    server.clock.advanceMinutes(0.5);
    await server.waitForJobs();
  });
  expect(totalSeconds).toBeGreaterThanOrEqual(2 * 30);
});

it('count the pushes that expire unsent', async () => {
  const series = 'zastep_failed_pushes_total{kind="alarm",outcome="dropped"}';
  const droppedCount = await measureIncrease(series, async () => {
    await startAlarmWithRelayDown();
    server.clock.advanceMinutes(11);
    await server.waitForJobs();
  });
  expect(droppedCount).toBe(2);
});

it('count failed attempts', async () => {
  const series = 'zastep_failed_pushes_total{kind="alarm",outcome="retried"}';
  expect(await measureIncrease(series, startAlarmWithRelayDown)).toBeGreaterThanOrEqual(2);
});

it('report a degraded component', async () => {
  expect(await getMetric('zastep_component_degraded{component="routing"}')).toBe(1);
});
