import * as v from 'valibot';

import { REGION_BOUNDS } from '../../../src/lib/geo/coordinates';
import { areaSchema } from '../../../src/lib/guide/schema';
import { countCodePoints } from '../../../src/lib/text/codePoints';
import type { FieldPath } from '../errors';

type Issue = v.BaseIssue<unknown>;

const MAX_QUOTED_LENGTH = 60;

const TYPE_DESCRIPTIONS: Record<string, string> = {
  array: 'a list such as [a, b]',
  boolean: 'true or false, without quotes',
  number: 'a number, without quotes or a unit',
  strict_object: 'a mapping of keys to values',
  string: 'text (put a number in quotes)',
};

export function getIssuePath(issue: Issue): FieldPath {
  return (issue.path ?? []).map(({ key }) => (typeof key === 'number' ? key : String(key)));
}

export function isUnknownKeyIssue(issue: Issue): boolean {
  return issue.type === 'strict_object' && issue.expected === 'never';
}

/** Rewrites a validation issue for the editor, naming the cause where the value reveals it. */
export function describeIssue(issue: Issue): string {
  const pathItem = issue.path?.at(-1);
  if (isUnknownKeyIssue(issue)) {
    return pathItem?.value === null
      ? 'Unknown key without a value; inside { }, a comma ends the value unless the value is in quotes'
      : 'Unknown key';
  }
  if (pathItem?.key === 'id') return `The file name is the id. ${describeInvalidValue(issue)}`;
  if (pathItem?.origin === 'key') return describeMissingKey(pathItem.key);
  if (issue.input === null) return 'The key has no value; fill it in or remove it';
  if ((pathItem?.key === 'lat' || pathItem?.key === 'lon') && issue.kind === 'validation') {
    return describeCoordinateRange(pathItem.key, pathItem.input, issue.received);
  }
  return describeAmbiguousValue(issue) ?? describeInvalidValue(issue);
}

function describeMissingKey(key: unknown): string {
  if (key === 'en') return 'Missing English text';
  if (key === 'sourceIds' || key === 'sourceId') return 'Missing source: this key is required';
  return 'Missing required key';
}

function describeCoordinateRange(key: 'lat' | 'lon', entry: unknown, received: string): string {
  const swappedSchema = v.object({ lat: areaSchema.entries.lon, lon: areaSchema.entries.lat });
  if (v.is(swappedSchema, entry)) return `lat and lon are swapped; expected lat: ${entry.lon} and lon: ${entry.lat}`;
  const { south, north, west, east } = REGION_BOUNDS;
  const range = key === 'lat' ? `${south} to ${north}` : `${west} to ${east}`;
  return `${received} is outside the region; expected ${range}`;
}

function describeAmbiguousValue({ type, input, message }: Issue): string | undefined {
  if (typeof input !== 'string') return undefined;
  if (type === 'number' && /^-?\d+,\d+$/.test(input)) {
    return `"${input}" has a decimal comma or a thousands separator; write numbers as 37.03 or 3000`;
  }
  if (type === 'number' && /^\d+\.\d{3}$/.test(input)) {
    return `"${input}" may have a thousands separator; write a number without one, and without quotes`;
  }
  if (/^\d{1,2}[./-]\d{1,2}[./-]\d{2,4}$/.test(input)) {
    return `The order of day and month in "${input}" is ambiguous. ${message}`;
  }
  return undefined;
}

function describeInvalidValue(issue: Issue): string {
  const typeDescription = TYPE_DESCRIPTIONS[issue.type];
  if (typeDescription) return `Expected ${typeDescription}${describeInput(issue.input)}`;
  if (issue.type === 'picklist') return `Expected one of ${issue.expected}${describeInput(issue.input)}`;
  if (issue.type === 'non_empty') return 'Expected non-empty text';
  // The default messages of valibot include the received value; the custom messages of the schemas do not.
  return issue.message.includes(issue.received) ? issue.message : `${issue.message}${describeInput(issue.input)}`;
}

function describeInput(input: unknown): string {
  if (typeof input === 'object') return '';
  if (typeof input === 'string' && input.length > MAX_QUOTED_LENGTH) {
    return `, but received ${countCodePoints(input)} characters`;
  }
  return `, but received ${JSON.stringify(input)}`;
}
