import * as v from 'valibot';

import { idSchema, itineraryStopSchema, MAX_STOP_COUNT, nameSchema, TRAVEL_MODES } from '../guide/schema';
import { calendarDateSchema } from '../time/calendarDate';
import { clockTimeSchema } from '../time/clockTime';

export const MAX_TITLE_LENGTH = 80;
export const MAX_NOTE_LENGTH = 500;
export const MAX_MANUAL_LEG_MINUTES = 720;
export const VISIT_STEP_MINUTES = 5;

/** What a stop keeps of its place, so that it outlives the place's removal from the guide. */
const placeSnapshotSchema = v.object({
  name: nameSchema,
  lat: v.pipe(v.number(), v.minValue(-90), v.maxValue(90)),
  lon: v.pipe(v.number(), v.minValue(-180), v.maxValue(180)),
  isBoatOnly: v.optional(v.boolean()),
});

const planStopSchema = v.object({
  id: v.string(),
  ...itineraryStopSchema.entries,
  note: v.string(),
  placeSnapshot: placeSnapshotSchema,
});

/** The shape of a plan or draft. A draft may break the text and stop limits that `findPlanErrors` checks. */
export const planSchema = v.object({
  id: v.string(),
  title: v.string(),
  date: v.optional(calendarDateSchema),
  startTime: clockTimeSchema,
  returnTime: v.optional(clockTimeSchema),
  startAreaId: idSchema,
  mode: v.picklist(TRAVEL_MODES),
  stops: v.pipe(v.array(planStopSchema), v.maxLength(MAX_STOP_COUNT)),
  createdAt: v.pipe(v.string(), v.isoTimestamp()),
  updatedAt: v.pipe(v.string(), v.isoTimestamp()),
  sourceItineraryId: v.optional(idSchema),
});

export type PlaceSnapshot = v.InferOutput<typeof placeSnapshotSchema>;
export type PlanStop = v.InferOutput<typeof planStopSchema>;
export type Plan = v.InferOutput<typeof planSchema>;

/** A plan without its identity and timestamps: what is copied, shared and drawn on a timeline. */
export type PlanContent = Pick<Plan, 'title' | 'date' | 'startTime' | 'returnTime' | 'startAreaId' | 'mode' | 'stops'>;
