import * as v from 'valibot';

const FORMAT_VERSION = 1;

const envelopeSchema = v.object({ formatVersion: v.literal(FORMAT_VERSION), data: v.unknown() });

export function encodeRecord(data: unknown): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, data });
}

/** Returns the record's data. Throws if `text` is malformed, has an unknown `formatVersion` or breaks `schema`. */
export function decodeRecord<Data>(schema: v.GenericSchema<unknown, Data>, text: string): Data {
  return v.parse(schema, v.parse(envelopeSchema, JSON.parse(text)).data);
}
