/** Control characters other than tab and line feed, lone surrogates and the noncharacters that XML excludes. */
const ILLEGAL_CODE_POINT = /^[\u0000-\u0008\u000b-\u001f\u007f\ud800-\udfff\ufffe\uffff]$/;

/** Returns `text` with line feeds as its line breaks, and without the characters that XML or iCalendar forbids. */
export function sanitizeExportText(text: string): string {
  // Not one pattern with the `u` flag: Babel compiles that into one that mismatches lone low surrogates.
  return Array.from(text.replace(/\r\n?/g, '\n'))
    .filter((codePoint) => !ILLEGAL_CODE_POINT.test(codePoint))
    .join('');
}
