import * as v from 'valibot';

import { MAX_PLACE_COUNT } from '../../lib/guide/schema';
import type { PageMessage } from './mapPage/messages';

/** Fits a cluster of `MAX_PLACE_COUNT` ids of 40 characters each. */
const MAX_MESSAGE_LENGTH = 256 * 1024;

const latitudeSchema = v.pipe(v.number(), v.minValue(-90), v.maxValue(90));
const longitudeSchema = v.pipe(v.number(), v.minValue(-180), v.maxValue(180));

const boundsSchema = v.pipe(
  v.object({ south: latitudeSchema, north: latitudeSchema, west: longitudeSchema, east: longitudeSchema }),
  v.check(({ south, north, west, east }) => south < north && west < east),
);

const pageMessageSchema = v.pipe(
  v.string(),
  v.maxLength(MAX_MESSAGE_LENGTH),
  v.parseJson(),
  v.variant('type', [
    v.object({ type: v.picklist(['ready', 'error', 'backgroundTap']) }),
    v.object({ type: v.literal('bounds'), bounds: boundsSchema }),
    v.object({ type: v.literal('pinTap'), placeIds: v.pipe(v.array(v.string()), v.maxLength(MAX_PLACE_COUNT)) }),
  ]),
);

/** Returns undefined unless `data` is the JSON text of a valid message. */
export function parsePageMessage(data: unknown): PageMessage | undefined {
  const result = v.safeParse(pageMessageSchema, data, { abortEarly: true });
  return result.success ? result.output : undefined;
}
