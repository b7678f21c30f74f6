import { countCharacters, parseInteger } from './text';

test.each([
  ['50,000', 50_000],
  ['₩50,000', 50_000],
  ['５００００원', 50_000],
  ['50 000', 50_000],
  ['50,000.00', 50_000],
  ['5만원', 50_000],
  ['1만 5천원', 15_000],
  ['1.5만', 15_000],
  ['1천만', 10_000_000],
  ['', null],
])('parseInteger reads %p as %p', (text, expected) => {
  expect(parseInteger(text)).toBe(expected);
});

test.each([
  ['한강 노을'.normalize('NFD'), 5],
  ['🎨🎨', 2],
  ['  sea\u200B ', 3],
])('countCharacters counts %p as %d', (text, expected) => {
  expect(countCharacters(text)).toBe(expected);
});
