/** Trims and composes text as the server does before it checks a length. */
export function normalizeText(text: string): string {
  return text
    .replace(/[\u200B\uFEFF]/g, '')
    .normalize('NFC')
    .trim();
}

/** Counts code points, as the server does. */
export function countCharacters(text: string): number {
  return [...normalizeText(text)].length;
}

const KOREAN_UNITS = [
  ['억', 100_000_000],
  ['만', 10_000],
  ['천', 1000],
  ['백', 100],
] as const;

function evaluateKoreanUnits(text: string): number {
  for (const [unit, multiplier] of KOREAN_UNITS) {
    if (text.includes(unit)) {
      const [before, after = ''] = text.split(unit);
      return evaluateKoreanUnits(before || '1') * multiplier + evaluateKoreanUnits(after);
    }
  }
  return Number.parseFloat(text) || 0;
}

/** Reads a typed or pasted whole number such as "₩50,000", "５００００원" or "5만원". */
export function parseInteger(text: string): number | null {
  // A period before exactly three digits groups thousands.
  const numeral = text.normalize('NFKC').replace(/\.(?=\d{3}(?!\d))|[^\d.억만천백]/g, '');
  return /[^.]/.test(numeral) ? Math.round(evaluateKoreanUnits(numeral)) : null;
}
