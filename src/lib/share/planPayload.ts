import { decode as decodeBase64, encodeURI as encodeBase64Url } from 'js-base64';
import { v4 as createUuid } from 'uuid';
import * as v from 'valibot';

import { findPlanErrors } from '../plan/findPlanErrors';
import { type PlanContent, planSchema, type PlanStop } from '../plan/schema';
import { type Language, LANGUAGES } from '../text/languages';

const PAYLOAD_VERSION = 1;

/** Both exceed the estimate for a walk between any two coordinates. */
const MAX_LEG_MINUTES = 999_999;
const MAX_LEG_METERS = 99_999_999;

/** JSON arrays have no `undefined`: an absent field is sent as null. */
const fieldSchema = v.pipe(
  v.unknown(),
  v.transform((value) => value ?? undefined),
);

/** The positions in these tuples are the link format. `planSchema` validates the values. */
const stopTupleSchema = v.strictTuple([
  fieldSchema, // placeId
  fieldSchema, // visitMinutes
  fieldSchema, // note
  fieldSchema, // travelMinutesFromPrev
  fieldSchema, // travelMeters
  fieldSchema, // travelSource
  fieldSchema, // lat
  fieldSchema, // lon
  fieldSchema, // isBoatOnly
  fieldSchema, // name in English
  fieldSchema, // name in the sender's language
]);

const planTupleSchema = v.strictTuple([
  v.literal(PAYLOAD_VERSION),
  v.picklist(LANGUAGES),
  fieldSchema, // title
  fieldSchema, // date
  fieldSchema, // startTime
  fieldSchema, // returnTime
  fieldSchema, // startAreaId
  fieldSchema, // mode
  v.array(stopTupleSchema),
]);

const planContentSchema = v.pick(planSchema, [
  'title',
  'date',
  'startTime',
  'returnTime',
  'startAreaId',
  'mode',
  'stops',
]);

/** Returns `plan` as base64url JSON, with its place names in English and `language`. */
export function encodePlanPayload(plan: PlanContent, language: Language): string {
  const { title, date, startTime, returnTime, startAreaId, mode } = plan;
  const stopTuples = plan.stops.map((stop) => toStopTuple(stop, language));
  return encodeBase64Url(
    JSON.stringify([PAYLOAD_VERSION, language, title, date, startTime, returnTime, startAreaId, mode, stopTuples]),
  );
}

/** Returns the plan in `payload` with new stop ids, or null if it is malformed or outside the plan limits. */
export function decodePlanPayload(payload: string): PlanContent | null {
  const planTuple = v.safeParse(planTupleSchema, parsePayloadJson(payload), { abortEarly: true });
  if (!planTuple.success) return null;

  const [, language, title, date, startTime, returnTime, startAreaId, mode, stopTuples] = planTuple.output;
  const stops = stopTuples.map((stopTuple) => fromStopTuple(stopTuple, language));
  const plan = v.safeParse(planContentSchema, { title, date, startTime, returnTime, startAreaId, mode, stops });
  return plan.success && isWithinLinkLimits(plan.output) ? plan.output : null;
}

export function isWithinLinkLimits(plan: PlanContent): boolean {
  return (
    findPlanErrors(plan).length === 0 &&
    plan.stops.every(
      ({ travelMinutesFromPrev = 0, travelMeters = 0 }) =>
        travelMinutesFromPrev <= MAX_LEG_MINUTES && travelMeters <= MAX_LEG_METERS,
    )
  );
}

function parsePayloadJson(payload: string): unknown {
  try {
    return JSON.parse(decodeBase64(payload));
  } catch {
    return undefined;
  }
}

function toStopTuple(stop: PlanStop, language: Language): unknown[] {
  const { placeId, visitMinutes, note, travelMinutesFromPrev, travelMeters, travelSource } = stop;
  const { name, lat, lon, isBoatOnly } = stop.placeSnapshot;
  const translatedName = language === 'en' ? undefined : name[language];
  const leg = [travelMinutesFromPrev, travelMeters, travelSource];
  return [placeId, visitMinutes, note, ...leg, lat, lon, isBoatOnly, name.en, translatedName];
}

function fromStopTuple(stopTuple: v.InferOutput<typeof stopTupleSchema>, language: Language): unknown {
  const [placeId, visitMinutes, note, travelMinutesFromPrev, travelMeters, travelSource, ...snapshotFields] = stopTuple;
  const [lat, lon, isBoatOnly, englishName, translatedName] = snapshotFields;
  const name = translatedName === undefined ? { en: englishName } : { [language]: translatedName, en: englishName };
  return {
    id: createUuid(),
    placeId,
    visitMinutes,
    note,
    travelMinutesFromPrev,
    travelMeters,
    travelSource,
    placeSnapshot: { name, lat, lon, isBoatOnly },
  };
}
