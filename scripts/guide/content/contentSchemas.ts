import * as v from 'valibot';

import { manifestSchema } from '../../../src/lib/guide/manifest';
import {
  areaSchema,
  eventSchema,
  facilitySchema,
  guidanceSchema,
  idSchema,
  itinerarySchema,
  itineraryStopSchema,
  MAX_STOP_COUNT,
  photoRefSchema,
  placeSchema,
  practicalTopicSchema,
  visitMinutesSchema,
} from '../../../src/lib/guide/schema';
import { isCalendarDate } from '../../../src/lib/time/calendarDate';

// Each schema describes one YAML file, with the `id` that its file name gives it.

const nonEmptyStringSchema = v.pipe(v.string(), v.nonEmpty());
const positiveIntegerSchema = v.pipe(v.number(), v.integer(), v.minValue(1));
const orderSchema = v.pipe(v.number(), v.integer());
const guidanceListSchema = v.optional(v.array(v.omit(guidanceSchema, ['areaId'])), []);

export const settingsSchema = v.strictObject({
  version: manifestSchema.entries.version,
  publishedAt: v.pipe(
    v.string(),
    v.check(isZonedTimestamp, 'Expected an existing date and time with a zone, such as 2027-01-11T09:00:00Z'),
    v.transform((timestamp) => new Date(timestamp).toISOString()),
  ),
  heroPicture: idSchema,
});

export const areaContentSchema = v.strictObject({
  ...areaSchema.entries,
  coordinateSource: nonEmptyStringSchema,
  guidance: guidanceListSchema,
});

export const placeContentSchema = v.strictObject({
  ...v.omit(placeSchema, ['photos']).entries,
  coordinateSource: nonEmptyStringSchema,
  coordinateLicense: v.picklist(['open', 'unlicensed']),
  pictures: v.pipe(v.array(idSchema), v.minLength(1, 'Expected at least one picture name')),
  defaultVisitMinutes: v.optional(v.pipe(visitMinutesSchema, v.multipleOf(5, 'Expected a multiple of 5'))),
  facilities: v.optional(
    v.pipe(
      v.array(facilitySchema),
      v.checkItems(
        (facility, index, facilities) => facilities.findIndex(({ type }) => type === facility.type) === index,
        'Duplicate facility type',
      ),
    ),
    [],
  ),
  guidance: guidanceListSchema,
});

const stopContentSchema = v.strictObject({
  ...v.pick(itineraryStopSchema, ['placeId', 'visitMinutes']).entries,
  leg: v.optional(
    v.strictObject({
      minutes: positiveIntegerSchema,
      meters: v.optional(positiveIntegerSchema),
      reason: nonEmptyStringSchema,
    }),
  ),
});

export const itineraryContentSchema = v.strictObject({
  ...v.omit(itinerarySchema, ['photo', 'totalMinutes']).entries,
  order: orderSchema,
  picture: idSchema,
  stops: v.pipe(v.array(stopContentSchema), v.minLength(1), v.maxLength(MAX_STOP_COUNT)),
});

export const eventContentSchema = v.pipe(
  eventSchema,
  v.forward(
    v.partialCheck([['kind']], (event) => event.kind !== undefined, 'Missing required key'),
    ['kind'],
  ),
  v.forward(
    v.partialCheck([['sourceIds']], (event) => Boolean(event.sourceIds?.length), 'Expected at least one source id'),
    ['sourceIds'],
  ),
);

export const practicalTopicContentSchema = v.strictObject({ ...practicalTopicSchema.entries, order: orderSchema });

export const photoContentSchema = v.strictObject({
  id: idSchema,
  file: v.pipe(v.string(), v.regex(/^[^/\\]+$/, 'Expected the name of a file in photos/, without a directory')),
  ...v.required(v.pick(photoRefSchema, ['author', 'license', 'bundled'])).entries,
});

export type Settings = v.InferOutput<typeof settingsSchema>;
export type AreaContent = v.InferOutput<typeof areaContentSchema>;
export type PlaceContent = v.InferOutput<typeof placeContentSchema>;
export type ItineraryContent = v.InferOutput<typeof itineraryContentSchema>;
export type PhotoContent = v.InferOutput<typeof photoContentSchema>;

function isZonedTimestamp(text: string): boolean {
  const hasZone = /^.{10}[T ]\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)$/.test(text);
  return hasZone && isCalendarDate(text.slice(0, 10)) && !Number.isNaN(Date.parse(text));
}
