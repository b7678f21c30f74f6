/** Parsers for numbers as users type or paste them. */
import { normalizeText } from './text';

const KOREAN_DIGITS = '영일이삼사오육칠팔구';
// Only before a unit, because these syllables also occur in words such as "구매".
const KOREAN_DIGIT_PATTERN = /[일이삼사오육칠팔구](?=[십백천만억])/g;
const KOREAN_UNITS = [
  ['억', 100_000_000],
  ['만', 10_000],
  ['천', 1000],
  ['백', 100],
  ['십', 10],
] as const;
const TEXT_AFTER_AMOUNT_PATTERN = /([\d십백천만억])\s*[원~].*/s;
const THOUSANDS_PERIOD_PATTERN = /\.(?=\d{3}(?!\d))/g;

function evaluateKoreanUnits(text: string): number {
  for (const [unit, multiplier] of KOREAN_UNITS) {
    if (text.includes(unit)) {
      const [coefficient, remainder = ''] = text.split(unit);
      return evaluateKoreanUnits(coefficient || '1') * multiplier + evaluateKoreanUnits(remainder);
    }
  }
  return Number.parseFloat(text) || 0;
}

/** Reads "₩50,000", "５００００원", "5만원" or "오만 원". Returns null for text without a number. */
export function parseInteger(text: string): number | null {
  const numeral = text
    .normalize('NFKC')
    .replace(KOREAN_DIGIT_PATTERN, (digit) => String(KOREAN_DIGITS.indexOf(digit)))
    .replace(TEXT_AFTER_AMOUNT_PATTERN, '$1')
    .replace(THOUSANDS_PERIOD_PATTERN, '')
    .replace(/[^\d.십백천만억]/g, '');
  return /[^.]/.test(numeral) ? Math.round(evaluateKoreanUnits(numeral)) : null;
}

/** Reads "60.5", "60,5 cm", "1,200" or "2024년". Returns null if blank and NaN for other text. */
export function parseMeasurement(text: string): number | null {
  const numeral = normalizeText(text)
    .normalize('NFKC')
    .replace(/(\d)\s*(cm|년)$/i, '$1')
    .replace(/,(?=\d{3}\b)/g, '')
    .replace(',', '.');
  return numeral === '' ? null : Number(numeral);
}
