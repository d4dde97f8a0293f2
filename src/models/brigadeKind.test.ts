import { getKindLabelKey } from './brigadeKind';

it.each([
  ['PSP', true, 'brigade.kind.PSP'],
  ['PSP', null, 'brigade.kind.professional'],
  ['OSP', null, 'brigade.kind.OSP'],
] as const)('labels kind %s with the flag %s as %s', (kind, inRescueSystem, expectedKey) => {
  expect(getKindLabelKey({ kind, inRescueSystem })).toBe(expectedKey);
});
