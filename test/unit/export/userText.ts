import * as fc from 'fast-check';

const SYNTAX_FRAGMENTS = [
  '<',
  '>',
  '&',
  '&amp;',
  ']]>',
  '"',
  "'",
  '\\',
  '\\n',
  ';',
  ',',
  ':',
  '\n',
  '\t',
  '$&',
  '\nEND:VEVENT\n',
];
const WORDS = [' ', 'Burg', 'Gümüşlük', 'пляж', '海滩', '😀', '👨‍👩‍👧'];

/** Printable text that is dense in XML and iCalendar syntax, and long enough to be folded. */
export const userTextArbitrary = fc
  .string({ unit: fc.constantFrom(...SYNTAX_FRAGMENTS, ...WORDS), maxLength: 80, size: 'max' })
  .map((text) => `a${text}z`);
