// These patterns match the server's in schemas.py, so that both sides validate the same text.
const LINE_BREAK_PATTERN = /\r\n?|[\v\f\x85\u2028\u2029]/g;
const SPACE_PATTERN =
  /[\t\xA0\u115F\u1160\u1680\u2000-\u200A\u202F\u205F\u2800\u3000\u3164\uFFA0]/g;
const INVISIBLE_PATTERN =
  /[\x00-\x08\x0E-\x1F\x7F-\x9F\xAD\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069\uFEFF\uFFFC]/g;
const PADDING_PATTERN = /^[ \n\u200C\u200D]+|[ \n\u200C\u200D]+$/g;

/** Removes invisible characters, composes to NFC and trims. */
export function normalizeText(text: string): string {
  return text
    .replace(LINE_BREAK_PATTERN, '\n')
    .replace(SPACE_PATTERN, ' ')
    .replace(INVISIBLE_PATTERN, '')
    .normalize('NFC')
    .replace(PADDING_PATTERN, '');
}

/** Counts code points, as the server does. */
export function countCharacters(text: string): number {
  return [...normalizeText(text)].length;
}
