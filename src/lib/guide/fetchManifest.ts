import * as v from 'valibot';

import { downloadFile } from './downloadFile';
import {
  GUIDE_SCHEMA_VERSION,
  type Manifest,
  MANIFEST_FILE_NAME,
  manifestSchema,
  MAX_MANIFEST_BYTES,
} from './manifest';
import type { GuideClient } from './updateServices';

/** The published guide has a format that this version of the app cannot read. */
export class UnsupportedSchemaError extends Error {}

/** The only field that every format of the manifest is certain to have. */
const manifestHeaderSchema = v.pick(manifestSchema, ['schemaVersion']);

/** Resolves to the published manifest, validated. */
export async function fetchManifest(client: GuideClient): Promise<Manifest> {
  const bytes = await downloadFile(client, MANIFEST_FILE_NAME, { maxBytes: MAX_MANIFEST_BYTES });
  const json: unknown = JSON.parse(new TextDecoder().decode(bytes));
  const { schemaVersion } = v.parse(manifestHeaderSchema, json);
  if (schemaVersion !== GUIDE_SCHEMA_VERSION) {
    throw new UnsupportedSchemaError(`schemaVersion is ${schemaVersion}; expected ${GUIDE_SCHEMA_VERSION}`);
  }
  return v.parse(manifestSchema, json);
}
