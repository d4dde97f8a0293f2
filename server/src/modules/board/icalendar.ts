import { addHours, subYears } from 'date-fns';
import { and, desc, eq, gte, or } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import ical from 'ical-generator';
import type { CalendarFeed } from './calendar-feeds.ts';
import { boardItems } from './tables.ts';

const MAX_ITEM_COUNT = 500;
const REFRESH_INTERVAL_SECONDS = 3600;
/** Items have no end time, and calendars draw an event without one as a thin line. */
const EVENT_DURATION_HOURS = 1;
const DEADLINE_LABELS = { pl: 'Termin odpowiedzi', en: 'Answer due' };

function listFeedItems(app: FastifyInstance, brigadeId: string) {
  const since = subYears(app.clock.now(), 1);
  return app.database
    .select()
    .from(boardItems)
    .where(
      and(
        eq(boardItems.brigadeId, brigadeId),
        or(gte(boardItems.eventAt, since), gte(boardItems.deadline, since)),
      ),
    )
    .orderBy(desc(boardItems.createdAt))
    .limit(MAX_ITEM_COUNT);
}

/** Times are written in UTC, so they do not depend on a calendar's rules for clock changes. */
export async function renderCalendar(app: FastifyInstance, feed: CalendarFeed) {
  const calendar = ical({
    prodId: { company: 'Zastep', product: 'Board' },
    // The library does not escape the calendar's name.
    name: feed.brigadeName.replace(/\s+/g, ' '),
    ttl: REFRESH_INTERVAL_SECONDS,
  });
  for (const item of await listFeedItems(app, feed.brigadeId)) {
    const sharedFields = { sequence: item.revision, stamp: item.updatedAt, description: item.body };
    if (item.eventAt) {
      calendar.createEvent({
        ...sharedFields,
        id: `${item.id}-event@zastep`,
        summary: item.title,
        start: item.eventAt,
        end: addHours(item.eventAt, EVENT_DURATION_HOURS),
      });
    }
    if (item.deadline) {
      calendar.createEvent({
        ...sharedFields,
        id: `${item.id}-deadline@zastep`,
        summary: `${DEADLINE_LABELS[feed.language]}: ${item.title}`,
        start: item.deadline,
      });
    }
  }
  return calendar.toString();
}
