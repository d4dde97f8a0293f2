import { getDistinctInitials } from './initials';

const NAMES = ['Marek Kowalczyk', 'Michał Kamiński', 'Anna Wójcik'];

test('adds a letter to initials that two names share', () => {
  expect(getDistinctInitials('Marek Kowalczyk', NAMES)).toBe('MKo');
});

test('keeps initials that no other name has', () => {
  expect(getDistinctInitials('Anna Wójcik', NAMES)).toBe('AW');
});
