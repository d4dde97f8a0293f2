import type { FastifyInstance } from 'fastify';
import { coalesceRuns } from '../../lib/coalesce.ts';
import { toAlarmDetail } from '../alarms/alarm-detail.ts';
import { type AlarmState, loadAlarmStates } from '../alarms/alarm-state.ts';
import type { ParticipantKey } from '../alarms/events.ts';
import { getNextChangeTime } from '../alarms/response-view.ts';
import type { AlarmDetail } from '../alarms/schemas.ts';
import { getAlarmEvents } from './alarm-events.ts';
import { applyParticipants, loadParticipant } from './participants.ts';
import type { AlarmEvent } from './schemas.ts';

/** Picks up what publishes no event: names, marks, qualifications and the minimum crew. */
const RELOAD_INTERVAL_MS = 60_000;

export function compareNewestFirst(left: AlarmDetail, right: AlarmDetail) {
  return right.createdAt.getTime() - left.createdAt.getTime();
}

/** `json` is `event`, serialized once for all listeners. */
export type FeedListener = (event: AlarmEvent, json: string) => void;

interface CachedAlarm {
  state: AlarmState;
  detail: AlarmDetail;
  nextChangeTime: number;
}

/**
 * This instance's copy of one brigade's active alarms. It reads each change from the database
 * once, however many sockets listen, and emits the difference between the old and the new view.
 */
export class BrigadeFeed {
  readonly listeners = new Set<FeedListener>();
  /** Resolves when every change that was reported before the call has been emitted. */
  readonly refresh = coalesceRuns(() => this.applyPendingChanges());
  private readonly cachedAlarms = new Map<string, CachedAlarm>();
  private changedParticipants: ParticipantKey[] = [];
  private isReloadRequired = true;
  private loadTime = 0;

  constructor(
    private readonly app: FastifyInstance,
    private readonly brigadeId: string,
  ) {}

  listAlarms() {
    return [...this.cachedAlarms.values()].map((cached) => cached.detail).sort(compareNewestFirst);
  }

  reload() {
    this.isReloadRequired = true;
    this.refreshInBackground();
  }

  reloadParticipant(key: ParticipantKey) {
    this.changedParticipants.push(key);
    this.refreshInBackground();
  }

  /** Emits what time alone has changed, and retries a failed reload. */
  tick(now: Date) {
    for (const { state, nextChangeTime } of this.cachedAlarms.values()) {
      if (nextChangeTime <= now.getTime()) this.emitChanges(state);
    }
    // Without the event listener, a removed member's socket would stay open and get the reload.
    const isReloadDue =
      this.app.events.isConnected && now.getTime() >= this.loadTime + RELOAD_INTERVAL_MS;
    if (this.isReloadRequired || (isReloadDue && this.cachedAlarms.size > 0)) this.reload();
  }

  private refreshInBackground() {
    const { log, pendingTasks } = this.app;
    pendingTasks
      .track(this.refresh())
      .catch((error) => log.error({ err: error }, 'Reading an alarm failed'));
  }

  private async applyPendingChanges() {
    const { isReloadRequired, changedParticipants } = this;
    this.isReloadRequired = false;
    this.changedParticipants = [];
    try {
      await (isReloadRequired ? this.loadAlarms() : this.loadParticipants(changedParticipants));
    } catch (error) {
      this.isReloadRequired = true;
      throw error;
    }
  }

  private async loadAlarms() {
    const now = this.app.clock.now();
    this.loadTime = now.getTime();
    // Cached alarms that are no longer active are read too, for their `alarm.closed` event.
    const selection = { alarmIds: [...this.cachedAlarms.keys()], brigadeIds: [this.brigadeId] };
    const states = await loadAlarmStates(this.app.database, selection, now);
    for (const state of states.toReversed()) this.emitChanges(state);
  }

  private async loadParticipants(keys: ParticipantKey[]) {
    const participants = await Promise.all(
      keys.map((key) => loadParticipant(this.app.database, key)),
    );
    for (const [alarmId, { state }] of this.cachedAlarms) {
      const changes = participants.filter((participant) => participant.alarmId === alarmId);
      if (changes.length > 0) this.emitChanges(applyParticipants(state, changes));
    }
  }

  private emitChanges(state: AlarmState) {
    const now = this.app.clock.now();
    const detail = toAlarmDetail(state, now);
    const events = getAlarmEvents(this.cachedAlarms.get(detail.id)?.detail, detail);
    const nextChangeTime = getNextChangeTime(state.responses, now);
    if (detail.status === 'closed') this.cachedAlarms.delete(detail.id);
    else this.cachedAlarms.set(detail.id, { state, detail, nextChangeTime });

    for (const event of events) {
      const json = JSON.stringify(event);
      for (const listener of this.listeners) listener(event, json);
    }
  }
}
