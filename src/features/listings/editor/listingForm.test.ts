import { parseMeasurement } from './listingForm';

test.each([
  ['60.5', 60.5],
  ['60,5', 60.5],
  ['1,200', 1200],
  [' 45 cm ', 45],
  ['６０㎝', 60],
  ['2024년', 2024],
  [' ', null],
  ['60 x 45', NaN],
  ['600 mm', NaN],
])('parseMeasurement("%s") returns %s', (text, expectedValue) => {
  expect(parseMeasurement(text)).toBe(expectedValue);
});
