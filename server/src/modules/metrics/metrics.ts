import { subMinutes } from 'date-fns';
import type { FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Counter, Gauge, Histogram, Registry } from 'prom-client';
import { ALARM_PUSH_EXPIRY_MINUTES } from '../alarms/alarm-pushes.ts';

const LATENCY_BUCKETS_SECONDS = [0.05, 0.1, 0.25, 0.5, 1, 2, 3, 5, 10, 30, 60, 600];

function registerPushMetrics(app: FastifyInstance, registry: Registry) {
  const alarmLatency = new Histogram({
    name: 'zastep_alarm_push_latency_seconds',
    help: "Time from an alarm's creation or resend until the relay accepts a member's push.",
    buckets: LATENCY_BUCKETS_SECONDS,
    registers: [registry],
  });
  const failedPushes = new Counter({
    name: 'zastep_failed_pushes_total',
    help: 'Push attempts that reached no device of a user who has one.',
    labelNames: ['kind', 'outcome'],
    registers: [registry],
  });
  // Prometheus sees no increase in a series that starts with its first failure.
  for (const outcome of ['retried', 'dropped']) failedPushes.inc({ kind: 'alarm', outcome }, 0);

  app.pushSender.onResults(async (_executor, results) => {
    for (const { job, status, shouldRetry, isFirstSuccess } of results) {
      const { kind } = job.data;
      if (status === 'failed') {
        failedPushes.inc({ kind, outcome: shouldRetry ? 'retried' : 'dropped' });
      } else if (kind === 'alarm' && isFirstSuccess) {
        const queuedAt = subMinutes(job.expiresAt, ALARM_PUSH_EXPIRY_MINUTES);
        alarmLatency.observe((app.clock.now().getTime() - queuedAt.getTime()) / 1000);
      }
    }
  });
}

function registerStatusMetrics(app: FastifyInstance, registry: Registry) {
  new Gauge({
    name: 'zastep_component_degraded',
    help: '1 while /health lists the component as degraded.',
    labelNames: ['component'],
    registers: [registry],
    async collect() {
      const degraded = await app.healthChecks.listDegraded();
      for (const component of app.healthChecks.keys()) {
        this.set({ component }, Number(degraded.includes(component)));
      }
    },
  });
  new Gauge({
    name: 'zastep_open_sockets',
    help: 'Open WebSocket connections.',
    registers: [registry],
    collect() {
      this.set(app.websocketServer.clients.size);
    },
  });
}

export function createMetricsRegistry(app: FastifyInstance) {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  registerPushMetrics(app, registry);
  registerStatusMetrics(app, registry);
  return registry;
}
