import { formatGrosze, parseGrosze } from './money';

it.each([
  ['25', 2500],
  ['19,99', 1999],
  [' 25.5 zł', 2550],
  ['1.234', null],
  ['-5', null],
  ['', null],
])('parses %j as %j', (text, expected) => {
  expect(parseGrosze(text)).toBe(expected);
});

it.each([
  ['pl', '1000,00'],
  ['en', '1000.00'],
] as const)('formats an amount in %s as %s', (language, expectedText) => {
  expect(formatGrosze(100_000, language)).toBe(expectedText);
});
