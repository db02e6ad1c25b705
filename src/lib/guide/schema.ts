import * as v from 'valibot';

import { REGION_BOUNDS } from '../geo/coordinates';
import { createLocalizedTextSchema } from '../text/localizedText';
import { calendarDateSchema, isCalendarDate, WEEKDAYS } from '../time/calendarDate';
import { clockTimeSchema } from '../time/clockTime';

export const CATEGORIES = [
  'beach',
  'bay',
  'marina',
  'ancientSite',
  'viewpoint',
  'restaurant',
  'hotel',
  'nightlife',
  'wellness',
  'service',
] as const;
export const FACILITY_TYPES = [
  'sunbeds',
  'showers',
  'toilets',
  'parking',
  'shade',
  'accessibleEntry',
  'lifeguard',
] as const;
export const TRAVEL_MODES = ['walk', 'drive'] as const;
export const TRAVEL_SOURCES = ['bundled', 'live', 'estimate', 'manual'] as const;

export const MAX_PLACE_COUNT = 5000;
export const MAX_STOP_COUNT = 15;
export const MIN_VISIT_MINUTES = 5;
export const MAX_VISIT_MINUTES = 480;
export const HALF_DAY_MINUTES = 240;
export const FULL_DAY_MINUTES = 540;

export const idSchema = v.pipe(
  v.string(),
  v.regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'Expected lowercase letters and digits, joined by hyphens'),
  v.maxLength(40),
);
export const MAX_NAME_LENGTH = 60;
export const nameSchema = createLocalizedTextSchema(MAX_NAME_LENGTH);
export const visitMinutesSchema = v.pipe(
  v.number(),
  v.integer(),
  v.minValue(MIN_VISIT_MINUTES),
  v.maxValue(MAX_VISIT_MINUTES),
);

const paragraphSchema = createLocalizedTextSchema(2000);
const nonEmptyStringSchema = v.pipe(v.string(), v.nonEmpty());
const nonNegativeIntegerSchema = v.pipe(v.number(), v.integer(), v.minValue(0));
const webUrlSchema = v.pipe(v.string(), v.regex(/^https?:\/\/\S+$/, 'Expected an http or https URL'));
const requiredSourceIdsSchema = v.pipe(v.array(idSchema), v.minLength(1, 'Expected at least one source id'));
const weekdaySchema = v.picklist(WEEKDAYS);
const monthDaySchema = v.pipe(
  v.string(),
  // 2000 is a leap year, so 02-29 is accepted.
  v.check((monthDay) => isCalendarDate(`2000-${monthDay}`), 'Expected a day of the year as MM-DD'),
);

const regionCoordinateEntries = {
  lat: v.pipe(v.number(), v.minValue(REGION_BOUNDS.south), v.maxValue(REGION_BOUNDS.north)),
  lon: v.pipe(v.number(), v.minValue(REGION_BOUNDS.west), v.maxValue(REGION_BOUNDS.east)),
};

export const sourceSchema = v.strictObject({
  id: idSchema,
  title: nonEmptyStringSchema,
  url: webUrlSchema,
  retrieved: calendarDateSchema,
  publishedYear: v.optional(nonNegativeIntegerSchema),
});

export const areaSchema = v.strictObject({ id: idSchema, name: nameSchema, ...regionCoordinateEntries });

export const photoRefSchema = v.strictObject({
  key: idSchema,
  bundled: v.boolean(),
  width: nonNegativeIntegerSchema,
  height: nonNegativeIntegerSchema,
  kind: v.optional(v.picklist(['photo', 'illustration'])),
  author: v.optional(nonEmptyStringSchema),
  license: v.optional(nonEmptyStringSchema),
});

export const facilitySchema = v.pipe(
  v.strictObject({ type: v.picklist(FACILITY_TYPES), verified: v.boolean(), sourceId: v.optional(idSchema) }),
  v.forward(
    v.check(
      (facility) => !facility.verified || facility.sourceId !== undefined,
      'A verified facility requires a sourceId',
    ),
    ['sourceId'],
  ),
);

export const guidanceSchema = v.strictObject({
  kind: v.picklist(['beach', 'transport']),
  text: paragraphSchema,
  sourceIds: requiredSourceIdsSchema,
  /** Set when the text describes this area rather than the place itself. */
  areaId: v.optional(idSchema),
});

/** A `closes` at or before `opens` is on the next day. A season may wrap around the new year. */
const openingPeriodSchema = v.strictObject({
  opens: clockTimeSchema,
  closes: clockTimeSchema,
  /** Every day when omitted. */
  weekdays: v.optional(v.array(weekdaySchema)),
  /** The whole year when omitted. Both ends are inclusive. */
  season: v.optional(v.strictObject({ start: monthDaySchema, end: monthDaySchema })),
});

/** A day that matches neither `closedWeekdays` nor a period has unknown hours. */
const openingHoursSchema = v.strictObject({
  sourceId: idSchema,
  closedWeekdays: v.optional(v.array(weekdaySchema)),
  periods: v.optional(v.array(openingPeriodSchema)),
});

export const placeSchema = v.strictObject({
  id: idSchema,
  category: v.picklist(CATEGORIES),
  areaId: idSchema,
  ...regionCoordinateEntries,
  name: nameSchema,
  description: paragraphSchema,
  hoursText: v.optional(paragraphSchema),
  priceText: v.optional(paragraphSchema),
  lastChecked: calendarDateSchema,
  photos: v.array(photoRefSchema),
  facilities: v.array(facilitySchema),
  guidance: v.array(guidanceSchema),
  aliases: v.optional(v.array(nonEmptyStringSchema)),
  phone: v.optional(
    v.pipe(v.string(), v.regex(/^\+\d[\d ]{6,19}$/, 'Expected an international number such as +90 252 000 00 00')),
  ),
  website: v.optional(webUrlSchema),
  isBoatOnly: v.optional(v.boolean()),
  /** True when a visit needs no daylight, as in a museum. */
  isIndoor: v.optional(v.boolean()),
  defaultVisitMinutes: v.optional(visitMinutesSchema),
  openingHours: v.optional(openingHoursSchema),
  sourceIds: v.optional(v.array(idSchema)),
});

export const eventSchema = v.pipe(
  v.strictObject({
    id: idSchema,
    title: nameSchema,
    description: v.optional(paragraphSchema),
    placeId: v.optional(idSchema),
    startDate: calendarDateSchema,
    endDate: calendarDateSchema,
    startTime: v.optional(clockTimeSchema),
    kind: v.optional(v.picklist(['holiday', 'market', 'festival'])),
    areaId: v.optional(idSchema),
    /** Makes the event recur on this weekday from `startDate` to `endDate`. */
    weekday: v.optional(weekdaySchema),
    venue: v.optional(nameSchema),
    sourceIds: v.optional(v.array(idSchema)),
  }),
  v.forward(
    v.partialCheck(
      [['startDate'], ['endDate']],
      (event) => event.startDate <= event.endDate,
      'endDate is before startDate',
    ),
    ['endDate'],
  ),
);

export const undatedEventSchema = v.strictObject({
  id: idSchema,
  title: nameSchema,
  description: v.optional(paragraphSchema),
  venue: v.optional(nameSchema),
  /** 1 is January. */
  usualMonths: v.pipe(v.array(v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(12))), v.minLength(1)),
  sourceIds: requiredSourceIdsSchema,
});

const PRACTICAL_SECTIONS = ['emergency', 'transport', 'seasons'] as const;

export const practicalTopicSchema = v.strictObject({
  id: idSchema,
  section: v.picklist(PRACTICAL_SECTIONS),
  title: nameSchema,
  text: paragraphSchema,
  sourceIds: requiredSourceIdsSchema,
});

/** The travel fields describe the inbound leg. The first stop has no minutes or meters. */
export const itineraryStopSchema = v.strictObject({
  placeId: idSchema,
  visitMinutes: visitMinutesSchema,
  travelMinutesFromPrev: v.optional(nonNegativeIntegerSchema),
  travelMeters: v.optional(nonNegativeIntegerSchema),
  travelSource: v.picklist(TRAVEL_SOURCES),
});

export const itinerarySchema = v.strictObject({
  id: idSchema,
  title: nameSchema,
  description: v.optional(paragraphSchema),
  photo: v.optional(photoRefSchema),
  startAreaId: idSchema,
  /** The suggested arrival time at the first stop. */
  startTime: v.optional(clockTimeSchema),
  mode: v.picklist(TRAVEL_MODES),
  stops: v.pipe(v.array(itineraryStopSchema), v.minLength(1), v.maxLength(MAX_STOP_COUNT)),
  totalMinutes: v.pipe(
    nonNegativeIntegerSchema,
    v.maxValue(FULL_DAY_MINUTES, `An itinerary lasts at most ${FULL_DAY_MINUTES} minutes`),
  ),
});

export const guideSchema = v.strictObject({
  areas: v.pipe(v.array(areaSchema), v.minLength(1)),
  places: v.pipe(v.array(placeSchema), v.maxLength(MAX_PLACE_COUNT)),
  sources: v.array(sourceSchema),
  events: v.array(eventSchema),
  undatedEvents: v.array(undatedEventSchema),
  practicalTopics: v.array(practicalTopicSchema),
  itineraries: v.array(itinerarySchema),
});

export type Category = (typeof CATEGORIES)[number];
export type FacilityType = (typeof FACILITY_TYPES)[number];
export type TravelMode = (typeof TRAVEL_MODES)[number];
export type Source = v.InferOutput<typeof sourceSchema>;
export type Area = v.InferOutput<typeof areaSchema>;
export type PhotoRef = v.InferOutput<typeof photoRefSchema>;
export type Facility = v.InferOutput<typeof facilitySchema>;
export type Guidance = v.InferOutput<typeof guidanceSchema>;
export type OpeningHours = v.InferOutput<typeof openingHoursSchema>;
export type Place = v.InferOutput<typeof placeSchema>;
export type Event = v.InferOutput<typeof eventSchema>;
export type UndatedEvent = v.InferOutput<typeof undatedEventSchema>;
export type PracticalTopic = v.InferOutput<typeof practicalTopicSchema>;
export type ItineraryStop = v.InferOutput<typeof itineraryStopSchema>;
export type Itinerary = v.InferOutput<typeof itinerarySchema>;
export type Guide = v.InferOutput<typeof guideSchema>;
