import path from 'node:path';

import * as v from 'valibot';

import type { ContentReader } from './contentReader';
import { describeIssue, getIssuePath, isUnknownKeyIssue } from './describeIssue';
import { readYamlMapping, YAML_EXTENSIONS } from './readYaml';

export type Entry<Value> = {
  file: string;
  /** The unvalidated fields, so that the cross-file checks also cover an entry that has other errors. */
  fields: { id: string } & Record<string, unknown>;
  /** Undefined when the fields do not match the schema. */
  value: Value | undefined;
};

/** Reads every YAML file of `directory`, sorted by id. */
export function readEntries<Value>(
  reader: ContentReader,
  directory: string,
  schema: v.GenericSchema<unknown, Value>,
): Entry<Value>[] {
  return reader
    .listFiles(directory, YAML_EXTENSIONS)
    .map((file) => readEntry(reader, file, schema))
    .sort((first, second) => first.fields.id.localeCompare(second.fields.id, 'en'));
}

export function readEntry<Value>(
  reader: ContentReader,
  file: string,
  schema: v.GenericSchema<unknown, Value>,
): Entry<Value> {
  const id = path.parse(file).name;
  const mapping = readYamlMapping(reader, file);
  if (!mapping) return { file, fields: { id }, value: undefined };
  if ('id' in mapping) reader.reportError(file, ['id'], 'Unknown key: the file name is the id');
  const fields = { ...mapping, id };
  return { file, fields, value: parseFields(reader, file, schema, fields) };
}

/** Validates `fields` and reports every issue. Unknown keys are reported and removed from `fields`. */
export function parseFields<Value>(
  reader: ContentReader,
  file: string,
  schema: v.GenericSchema<unknown, Value>,
  fields: Record<string, unknown>,
): Value | undefined {
  for (;;) {
    const result = v.safeParse(schema, fields);
    if (result.success) return result.output;

    // strictObject reports only the first unknown key of a mapping, so each pass removes it to reveal the next.
    const unknownKeyIssue = result.issues.find(isUnknownKeyIssue);
    const pathItem = unknownKeyIssue?.path?.at(-1);
    if (!unknownKeyIssue || pathItem?.type !== 'object') {
      for (const issue of result.issues) reader.reportError(file, getIssuePath(issue), describeIssue(issue));
      return undefined;
    }
    reader.reportError(file, getIssuePath(unknownKeyIssue), describeIssue(unknownKeyIssue));
    delete pathItem.input[pathItem.key];
  }
}

export function getValidValues<Value>(entries: readonly Entry<Value>[]): Value[] {
  return entries.flatMap(({ value }) => (value === undefined ? [] : [value]));
}
