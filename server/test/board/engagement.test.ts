import fc from 'fast-check';
import { expect, it } from 'vitest';
import { calculateEngagement } from '../../src/modules/board/engagement.ts';

const PROPERTY_OPTIONS = { seed: 112 };
const JOINED_AT = new Date(20);
const NOW = new Date(80);
const dateArbitrary = fc.integer({ min: 0, max: 100 }).map((time) => new Date(time));
const itemsArbitrary = fc.array(
  fc.record({ deadline: dateArbitrary, firstAnsweredAt: fc.option(dateArbitrary) }),
);
const getEngagement = (items) => calculateEngagement(items, JOINED_AT, NOW);

it('never counts more answers than due items', () => {
  fc.assert(
    fc.property(itemsArbitrary, (items) => {
      const { answeredCount, dueCount } = getEngagement(items);
      expect(answeredCount).toBeLessThanOrEqual(dueCount);
    }),
    PROPERTY_OPTIONS,
  );
});

it('treats a late answer like no answer', () => {
  fc.assert(
    fc.property(itemsArbitrary, (items) => {
      const withoutLateAnswers = items.map((item) =>
        item.firstAnsweredAt > item.deadline ? { ...item, firstAnsweredAt: null } : item,
      );
      expect(getEngagement(items)).toEqual(getEngagement(withoutLateAnswers));
    }),
    PROPERTY_OPTIONS,
  );
});

it('rounds two of three to 67', () => {
  const deadline = new Date(50);
  const items = [deadline, deadline, null].map((firstAnsweredAt) => ({
    deadline,
    firstAnsweredAt,
  }));
  expect(getEngagement(items).percent).toBe(67);
});
