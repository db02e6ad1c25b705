import { type Document, isPair, isScalar, parseDocument, visit, type YAMLError } from 'yaml';

import { getErrorMessage } from '../errors';
import type { ContentReader } from './contentReader';

export const YAML_EXTENSIONS = ['.yaml', '.yml'];

const TIME_KEYS = ['startTime', 'opens', 'closes'];
const DATE_KEYS = ['retrieved', 'lastChecked', 'startDate', 'endDate'];
const DECIMAL_KEYS = ['lat', 'lon'];

/** Causes that the parser's own messages do not name, matched against the line of the error. */
const SYNTAX_HINTS = [
  { linePattern: /^ *\t/, hint: 'indent with spaces, not tabs' },
  { linePattern: /^ *([\w-]+:)?\u00a0/, hint: 'replace the no-break space with a plain space' },
  { linePattern: /^```/, hint: 'remove the Markdown code fence' },
];

/** Returns the file's top-level mapping with normalized strings, or undefined after reporting an error. */
export function readYamlMapping(reader: ContentReader, file: string): Record<string, unknown> | undefined {
  const text = reader.readText(file);
  if (text === undefined) return undefined;

  // The core schema keeps bare dates and times as strings, even under a `%YAML 1.1` directive.
  const document = parseDocument(text, { schema: 'core', stringKeys: true });
  const syntaxErrors = [...document.errors, ...document.warnings];
  const messages = new Set(syntaxErrors.map((error) => describeSyntaxError(error, text)));
  for (const message of messages) reader.reportError(file, [], message);
  if (syntaxErrors.some((error) => error.code !== 'DUPLICATE_KEY')) return undefined;

  normalizeScalars(document);
  try {
    // The JSON round trip gives each alias its own copy and rejects a circular alias.
    const value: unknown = JSON.parse(JSON.stringify(document.toJS()));
    if (isMapping(value)) return value;
    reader.reportError(file, [], value === null ? 'The file is empty' : 'Expected "key: value" lines at the top level');
  } catch (error) {
    reader.reportError(file, [], `Invalid YAML: ${getErrorMessage(error)}`);
  }
  return undefined;
}

function isMapping(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function describeSyntaxError(error: YAMLError, text: string): string {
  const lineNumber = error.linePos?.[0].line ?? 1;
  const line = text.split('\n')[lineNumber - 1] ?? '';
  const hint = SYNTAX_HINTS.find(({ linePattern }) => linePattern.test(line))?.hint;
  if (hint) return `Invalid YAML at line ${lineNumber}: ${hint}`;

  switch (error.code) {
    case 'DUPLICATE_KEY':
      return `Duplicate key "${text.slice(error.pos[0]).split(':', 1)[0]}" at line ${lineNumber}`;
    case 'BLOCK_AS_IMPLICIT_KEY':
      return `Invalid YAML at line ${lineNumber}: check the indentation, and quote text that contains ": "`;
    case 'MULTIPLE_DOCS':
      return `A second YAML document starts at line ${lineNumber}; a file holds one entry`;
    default:
      return `Invalid YAML: ${error.message.replace(/:\n.*/s, '')}`;
  }
}

function normalizeScalars(document: Document): void {
  visit(document, {
    Scalar(role, scalar, ancestors) {
      const parent = ancestors.at(-1);
      const key = role === 'value' && isPair(parent) && isScalar(parent.key) ? String(parent.key.value) : '';
      if (typeof scalar.value === 'string') {
        scalar.value = normalizeString(key, scalar.value);
      } else if (!DECIMAL_KEYS.includes(key) && /^\d+\.\d{3}$/.test(scalar.source ?? '')) {
        // YAML reads `3.000` as 3, where the editor may mean 3000. As a string, it fails validation.
        scalar.value = scalar.source;
      }
    },
  });
}

function normalizeString(key: string, value: string): string {
  const text = value.normalize('NFC').trim();
  // 9:00 and 09:00:00 become 09:00.
  if (TIME_KEYS.includes(key)) return text.replace(/^(\d:\d\d)/, '0$1').replace(/^(\d\d:\d\d):00$/, '$1');
  // YAML formatters rewrite a bare date as midnight UTC.
  if (DATE_KEYS.includes(key)) return text.replace(/[T ]00:00:00(\.0+)?Z?$/, '');
  return text;
}
