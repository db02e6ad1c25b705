import { MAX_TITLE_LENGTH, type PlanContent, type PlanStop } from '../plan/schema';
import { countCodePoints } from '../text/codePoints';
import type { Language } from '../text/languages';
import { countUtf8Bytes } from '../text/utf8';
import { findPayloadCandidates } from './findPayloadCandidates';
import { decodePlanPayload, encodePlanPayload, isWithinLinkLimits } from './planPayload';

export const MAX_LINK_BYTES = 8192;
/** A longer text is not searched for a link. The longest shared message is less than half of it. */
export const MAX_MESSAGE_LENGTH = 65_536;
/**
 * The capacity of a version 25 QR code at error correction level L. Its 117 modules are still over 2 pt wide on a
 * 320 pt screen; a denser code is hard for a camera to resolve.
 */
export const MAX_QR_CODE_BYTES = 1273;

const APP_LINK_PREFIX = 'meltem://plan/';

/** Matches the address of either link form, whatever its payload. */
const PLAN_URL_PATTERN = /^(?:meltem:\/\/plan(?:[/?#]|$)|https?:\/\/[^?#]+\/plan\/?(?:[?#]|$))/i;

/** Control characters and lone surrogates, each of which JSON may write as 6 bytes. */
const JSON_ESCAPED_CODE_POINT = /^[\u0000-\u001f\ud800-\udfff]$/;

/**
 * Applied cumulatively until the link fits. Only the first is needed for names in ordinary text. After the last, a
 * stop takes at most 356 bytes of JSON and the rest of the plan 580, which is 7,894 bytes of base64url for 15 stops.
 */
const STOP_REDUCTIONS = [omitNote, omitTranslatedNames, compactSnapshot];

export type SharedPlan = PlanContent;

export type PlanLinkOptions = {
  /** Defaults to true. */
  includeNotes?: boolean;
  /** Place names are sent in English and in this language. */
  language?: Language;
  /** The origin of the static share page, such as `https://example.org`. Without it the link uses the app's scheme. */
  baseUrl?: string;
};

export type PlanLink = {
  url: string;
  /** True when the plan has a note that the link lacks, because `includeNotes` is false or the notes do not fit. */
  areNotesOmitted: boolean;
};

/** Returns a link of at most `MAX_LINK_BYTES`. Throws if `plan` is outside the plan limits. */
export function createPlanLink(plan: PlanContent, options: PlanLinkOptions = {}): PlanLink {
  if (!isWithinLinkLimits(plan)) throw new RangeError('plan is outside the title, note, stop or leg limits');
  const { includeNotes = true, language = 'en', baseUrl } = options;
  const prefix = baseUrl ? `${baseUrl.replace(/\/+$/, '')}/plan#` : APP_LINK_PREFIX;
  // The title limit ignores surrounding whitespace, which is therefore unbounded.
  const title = countCodePoints(plan.title) > MAX_TITLE_LENGTH ? plan.title.trim() : plan.title;
  const createUrl = (stops: PlanStop[]): string => prefix + encodePlanPayload({ ...plan, title, stops }, language);

  let stops = includeNotes ? plan.stops : plan.stops.map(omitNote);
  let url = createUrl(stops);
  for (const reduceStop of STOP_REDUCTIONS) {
    if (fitsLink(url)) break;
    stops = stops.map(reduceStop);
    url = createUrl(stops);
  }
  if (!fitsLink(url)) throw new RangeError(`baseUrl leaves no room for the plan in ${MAX_LINK_BYTES} bytes`);
  return { url, areNotesOmitted: plan.stops.some(hasNote) && !stops.some(hasNote) };
}

/**
 * Returns the plan of the last link in `text`, or null if there is none or it cannot be read. A shared message ends
 * with its link, so an earlier one is part of a title or a note.
 */
export function parsePlanLink(text: string): SharedPlan | null {
  if (text.length > MAX_MESSAGE_LENGTH) return null;
  for (const payload of findPayloadCandidates(text)) {
    const plan = fitsLink(APP_LINK_PREFIX + payload) ? decodePlanPayload(payload) : null;
    if (plan) return plan;
  }
  return null;
}

/** Returns true when `url` is addressed to a plan, even if its payload cannot be read. */
export function isPlanUrl(url: string): boolean {
  return PLAN_URL_PATTERN.test(url);
}

export function fitsQrCode(url: string): boolean {
  return countUtf8Bytes(url) <= MAX_QR_CODE_BYTES;
}

function fitsLink(url: string): boolean {
  return countUtf8Bytes(url) <= MAX_LINK_BYTES;
}

export function hasNote(stop: PlanStop): boolean {
  return stop.note !== '';
}

function omitNote(stop: PlanStop): PlanStop {
  return { ...stop, note: '' };
}

function omitTranslatedNames(stop: PlanStop): PlanStop {
  return { ...stop, placeSnapshot: { ...stop.placeSnapshot, name: { en: stop.placeSnapshot.name.en } } };
}

/** Replaces unprintable characters in the name and rounds the position to about 10 cm. */
function compactSnapshot(stop: PlanStop): PlanStop {
  const { name, lat, lon, isBoatOnly } = stop.placeSnapshot;
  return {
    ...stop,
    placeSnapshot: {
      name: { en: Array.from(name.en, (codePoint) => codePoint.replace(JSON_ESCAPED_CODE_POINT, '\ufffd')).join('') },
      lat: Number(lat.toFixed(6)),
      lon: Number(lon.toFixed(6)),
      isBoatOnly,
    },
  };
}
