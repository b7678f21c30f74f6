import { parseInteger, parseMeasurement } from './numbers';

test.each([
  ['50,000', 50_000],
  ['₩50,000', 50_000],
  ['５００００원', 50_000],
  ['50\u00A0000', 50_000],
  ['50.000', 50_000],
  ['50,000.00', 50_000],
  ['5만원', 50_000],
  ['1만 5천원', 15_000],
  ['1.5만', 15_000],
  ['1천만', 10_000_000],
  ['오만 원'.normalize('NFD'), 50_000],
  ['5십만원', 500_000],
  ['삼십오만원', 350_000],
  ['구매가 50,000원 (배송비 3,000원)', 50_000],
  ['40,000~60,000', 40_000],
  ['', null],
])('parseInteger reads %p as %p', (text, expected) => {
  expect(parseInteger(text)).toBe(expected);
});

test.each([
  ['60.5', 60.5],
  ['60,5', 60.5],
  ['1,200', 1200],
  [' 45 cm ', 45],
  ['45\u200B', 45],
  ['６０㎝', 60],
  ['2024년', 2024],
  [' ', null],
  ['60 x 45', NaN],
  ['600 mm', NaN],
])('parseMeasurement reads %p as %p', (text, expected) => {
  expect(parseMeasurement(text)).toBe(expected);
});
