import * as v from 'valibot';

export type Environment = Record<string, string | undefined>;

function createBaseUrlSchema(protocols: string[]): v.GenericSchema<string, URL> {
  return v.pipe(
    v.string(),
    v.url('Expected an absolute URL'),
    v.regex(/^[^\s?#]+$/, 'Expected a URL without whitespace, a query or a fragment'),
    v.transform((text) => new URL(text)),
    v.check((url) => protocols.includes(url.protocol), `Expected the protocol ${protocols.join(' or ')}`),
    v.check((url) => url.username === '' && url.password === '', 'Expected a URL without credentials'),
  );
}

const SETTINGS = [
  {
    name: 'EXPO_PUBLIC_YANDEX_MAPS_KEY',
    isRequired: true,
    schema: v.pipe(v.string(), v.regex(/^[\w-]+$/, 'Expected only letters, digits, hyphens and underscores')),
  },
  { name: 'EXPO_PUBLIC_YANDEX_MAPS_REFERER', isRequired: true, schema: createBaseUrlSchema(['https:', 'http:']) },
  {
    name: 'EXPO_PUBLIC_GUIDE_URL',
    isRequired: true,
    schema: v.pipe(
      createBaseUrlSchema(['https:']),
      v.check((url) => !url.pathname.endsWith('.json'), 'Expected the directory that holds manifest.json'),
    ),
  },
  {
    name: 'EXPO_PUBLIC_SHARE_URL',
    isRequired: false,
    // The native link configuration matches the path /plan on the default port.
    schema: v.pipe(
      createBaseUrlSchema(['https:']),
      v.check((url) => url.pathname === '/' && url.port === '', 'Expected an origin without a path or port'),
    ),
  },
];

/** Returns one message for each missing or malformed build-time setting. A message never holds the value. */
export function findSettingErrors(environment: Environment): string[] {
  return SETTINGS.flatMap(({ name, isRequired, schema }) => {
    const value = environment[name] ?? '';
    if (value.trim() === '') return isRequired ? [`${name}: Missing`] : [];
    const { issues } = v.safeParse(schema, value, { abortEarly: true });
    return issues ? [`${name}: ${issues[0].message}`] : [];
  });
}
