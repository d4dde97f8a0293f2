import { addDays, set } from 'date-fns';
import type { App } from '../../../server/src/app.ts';
import { requireRow } from '../../../server/src/database/client.ts';
import { warsawTime } from '../../../server/src/lib/time.ts';
import { boardAnswers, boardItems } from '../../../server/src/modules/board/tables.ts';
import { listActiveUserIds } from '../../../server/src/modules/memberships/active-membership.ts';
import { getItem } from '../../sample-region/random.ts';
import { getDemoBrigade } from '../demo-brigade.ts';

const ANSWER_CYCLE = ['yes', 'yes', 'yes', 'maybe', 'yes', 'no', 'yes'] as const;
const PAST_ITEM_INTERVAL_DAYS = 29;
const PAST_ITEM_COUNT = 24;

const NOTICES = [
  {
    title: 'Zebranie sprawozdawcze',
    body: 'Mundury wyjściowe. Po zebraniu przegląd aparatów.',
    hour: 17,
    mandatory: true,
  },
  {
    title: 'Ćwiczenia z ratownictwa technicznego',
    body: 'Zbiórka w remizie pół godziny wcześniej. Pracujemy na wraku za boiskiem.',
    hour: 10,
    mandatory: false,
  },
  {
    title: 'Nowy kod do bramy garażowej',
    body: 'Kod poda naczelnik na najbliższej zbiórce. Stary przestaje działać w poniedziałek.',
    hour: null,
    mandatory: false,
  },
  {
    title: 'Szkolenie okresowe BHP',
    body: 'Obecność wymagana od wszystkich, którzy wyjeżdżają do działań.',
    hour: 18,
    mandatory: true,
  },
  {
    title: 'Przegląd hydrantów',
    body: 'Sprawdzamy ciśnienie i oznakowanie. Potrzebne cztery osoby.',
    hour: 9,
    mandatory: false,
  },
  {
    title: 'Recertyfikacja KPP',
    body: 'Gmina opłaca kurs. Daj znać, czy zapisać Cię na listę.',
    hour: 8,
    mandatory: true,
  },
  {
    title: 'Porządki w remizie',
    body: 'Myjemy wozy i suszymy węże. Na koniec ognisko.',
    hour: 16,
    mandatory: false,
  },
];

/** Days from today to each notice's event; the first three are current. */
const EVENT_DAY_OFFSETS = [
  6,
  13,
  8,
  ...Array.from({ length: PAST_ITEM_COUNT }, (_, index) => -4 - index * PAST_ITEM_INTERVAL_DAYS),
];

export async function seedBoard(app: App) {
  const { id: brigadeId } = await getDemoBrigade(app);
  const memberIds = await listActiveUserIds(app.database, brigadeId);
  const authorId = requireRow(
    await listActiveUserIds(app.database, brigadeId, 'commander'),
    'User',
  );
  const now = app.clock.now();
  await app.database.transaction(async (transaction) => {
    for (const [index, dayOffset] of EVENT_DAY_OFFSETS.entries()) {
      const { hour, ...notice } = getItem(NOTICES, index % NOTICES.length);
      const time = { hours: hour ?? 12, minutes: 0, seconds: 0, milliseconds: 0 };
      const eventAt = new Date(set(addDays(now, dayOffset), time, { in: warsawTime }));
      const createdAt = dayOffset > 0 ? addDays(now, -1 - index) : addDays(eventAt, -12);
      const rows = await transaction
        .insert(boardItems)
        .values({
          ...notice,
          brigadeId,
          createdAt,
          createdBy: authorId,
          eventAt: hour ? eventAt : null,
          deadline: notice.mandatory ? addDays(eventAt, -3) : null,
        })
        .returning();
      if (!hour) continue;
      // Each member skips items with a period of their own, so that response rates differ.
      const answers = memberIds
        .filter((_, memberIndex) => (memberIndex + index) % (3 + (memberIndex % 6)) !== 1)
        .map((userId, memberIndex) => ({
          itemId: requireRow(rows, 'Board item').id,
          userId,
          answer: getItem(ANSWER_CYCLE, (memberIndex + index) % ANSWER_CYCLE.length),
          answeredAt: createdAt,
          firstAnsweredAt: createdAt,
        }));
      await transaction.insert(boardAnswers).values(answers);
    }
  });
}
