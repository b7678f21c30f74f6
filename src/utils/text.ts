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

/** Reads a typed or pasted whole number such as "₩50,000" or "５００００원". */
export function parseInteger(text: string): number | null {
  const digits = text
    .normalize('NFKC')
    .replace(/\.\d{1,2}(?!\d)/, '')
    .replace(/\D/g, '');
  return digits === '' ? null : Number(digits);
}
