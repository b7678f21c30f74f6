import { countCharacters, normalizeText } from './text';

test.each([
  ['NFD', '한강 노을'.normalize('NFD'), '한강 노을'],
  ['direction marks from a contact card', '\u202Asea@example.com\u202C', 'sea@example.com'],
  ['no-break and zero-width spaces', ' sea\u00A0studio\u200B ', 'sea studio'],
  ['Windows line breaks', 'first\r\nsecond\r\n', 'first\nsecond'],
  ['only blank-looking characters', '\u3164\u200D\uFFFC', ''],
  ['a joiner inside an emoji', '👩\u200D🎨', '👩\u200D🎨'],
])('normalizeText handles %s', (_description, text, expected) => {
  expect(normalizeText(text)).toBe(expected);
});

test.each([
  ['한강 노을'.normalize('NFD'), 5],
  ['🎨🎨', 2],
  ['  sea\u200B ', 3],
])('countCharacters counts %p as %d', (text, expected) => {
  expect(countCharacters(text)).toBe(expected);
});
