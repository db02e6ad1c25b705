/**
 * Matches either link form up to its payload. A payload is a JSON array that starts with a digit, so its base64url
 * starts with "Wz". Some chat apps add a tracking query before the fragment.
 */
const LINK_PREFIX_PATTERN = /(?:[Mm]eltem:\/\/plan\/|\/plan\/?(?:\?[^\s#]{0,512})?#)(?=Wz)/g;

/** What an app inserts to wrap a long link: whitespace, the ">" of a quoted email, soft hyphens, zero-width spaces. */
const WRAP_SEPARATOR_PATTERN = /[\s>\u00ad\u200b\u2060]+/;

/** A payload never ends in "-" or "_", so those are punctuation after the link. */
const PAYLOAD_PATTERN = /^[\w-]*[A-Za-z0-9]/;

/** Enough for the longest link, wrapped at 64 characters. */
const MAX_SEGMENT_COUNT = 128;

/**
 * Returns the possible payloads of the last link in `text`, shortest first. The text after a link cannot be told from
 * the rest of a wrapped link, so each candidate has one more segment than the one before it.
 */
export function findPayloadCandidates(text: string): string[] {
  const prefixMatch = [...text.matchAll(LINK_PREFIX_PATTERN)].pop();
  if (!prefixMatch) return [];
  const segments = text
    .slice(prefixMatch.index + prefixMatch[0].length)
    .split(WRAP_SEPARATOR_PATTERN, MAX_SEGMENT_COUNT);
  const candidates = segments.map((_, index) => PAYLOAD_PATTERN.exec(segments.slice(0, index + 1).join(''))![0]);
  return [...new Set(candidates)];
}
