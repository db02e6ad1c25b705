import * as v from 'valibot';

import { LANGUAGES } from '../text/languages';

export const APPEARANCES = ['system', 'light', 'dark'] as const;

export type Appearance = (typeof APPEARANCES)[number];

export const settingsSchema = v.object({
  /** The device's language applies until the user chooses one. */
  language: v.optional(v.picklist(LANGUAGES)),
  appearance: v.picklist(APPEARANCES),
});

export type Settings = v.InferOutput<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = { appearance: 'system' };
