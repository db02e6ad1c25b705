import { countUtf8Bytes } from '../text/utf8';

/** RFC 5545, section 3.1. */
const MAX_LINE_BYTES = 75;

/** Returns the iCalendar `text` with its lines folded by bytes, and never inside a code point. */
export function refoldLines(text: string): string {
  return text
    .replace(/\r\n[ \t]/g, '')
    .split('\r\n')
    .map(foldLine)
    .join('\r\n');
}

function foldLine(line: string): string {
  let foldedLine = '';
  let lineBytes = 0;
  for (const codePoint of line) {
    const codePointBytes = countUtf8Bytes(codePoint);
    if (lineBytes + codePointBytes > MAX_LINE_BYTES) {
      foldedLine += '\r\n ';
      lineBytes = 1;
    }
    foldedLine += codePoint;
    lineBytes += codePointBytes;
  }
  return foldedLine;
}
