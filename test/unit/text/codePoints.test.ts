import { countCodePoints } from '../../../src/lib/text/codePoints';

test.each([
  ['empty text', '', 0],
  ['Chinese', '博德鲁姆', 4],
  ['a surrogate pair', '🌊', 1],
  ['a lone surrogate', '\ud83c', 1],
  ['a letter with a combining mark', 'u\u0308', 2],
])('countCodePoints counts %s', (_description, text, expected) => {
  expect(countCodePoints(text)).toBe(expected);
});
