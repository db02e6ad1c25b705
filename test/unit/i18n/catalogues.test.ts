import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import * as ts from 'typescript';

import { catalogues } from '../../../src/i18n/catalogues';
import { LANGUAGES } from '../../../src/lib/text/languages';

/** Maps a message's dotted key to its forms. A message without plurals has the one form `text`. */
function flattenMessages(node: object, keyPrefix = ''): Record<string, Record<string, string>> {
  const messages = {};
  for (const [name, value] of Object.entries(node)) {
    if (typeof value === 'string') messages[keyPrefix + name] = { text: value };
    else if ('other' in value) messages[keyPrefix + name] = value;
    else Object.assign(messages, flattenMessages(value, `${keyPrefix}${name}.`));
  }
  return messages;
}

function listPlaceholders(text: string) {
  return [...new Set(text.match(/%\{\w+\}/g))].sort();
}

const englishMessages = flattenMessages(catalogues.en);

/** i18n-js applies English rules to every language but Russian, and takes `other` when `one` is absent. */
const REQUIRED_PLURAL_FORMS = {
  en: ['one', 'other'],
  de: ['one', 'other'],
  tr: ['other'],
  ru: ['one', 'few', 'many', 'other'],
  'zh-Hans': ['other'],
};

describe.each(LANGUAGES)('the %s catalogue', (language) => {
  const messages = flattenMessages(catalogues[language]);
  const texts = Object.entries(messages).flatMap(([key, forms]) =>
    Object.entries(forms).map(([form, text]) => ({ key, form, text })),
  );

  test('has the English keys', () => {
    expect(Object.keys(messages).sort()).toEqual(Object.keys(englishMessages).sort());
  });

  test('has the English placeholders in every form', () => {
    const mismatches = texts.filter(({ key, form, text }) => {
      const englishForms = englishMessages[key] ?? {};
      // Russian `one` also serves 21 and 31, so it needs the count even where the English singular omits it.
      const sameForm = language === 'ru' ? undefined : englishForms[form];
      const englishText = sameForm ?? englishForms.other ?? englishForms.text ?? '';
      return listPlaceholders(text).join() !== listPlaceholders(englishText).join();
    });

    expect(mismatches).toEqual([]);
  });

  test('has every plural form of its language', () => {
    const missingForms = Object.keys(englishMessages)
      .filter((key) => 'other' in englishMessages[key])
      .flatMap((key) =>
        REQUIRED_PLURAL_FORMS[language].filter((form) => !messages[key]?.[form]).map((form) => `${key}.${form}`),
      );

    expect(missingForms).toEqual([]);
  });

  test('has no empty text', () => {
    expect(texts.filter(({ text }) => text.trim() === '')).toEqual([]);
  });
});

/** Returns the string literals of `src/`, and a pattern for each template that starts like a key: `modes.${mode}`. */
function readKeyUsages() {
  const literals = new Set<string>();
  const patterns: RegExp[] = [];

  function visitNode(node: ts.Node) {
    if (ts.isStringLiteralLike(node)) literals.add(node.text);
    if (ts.isTemplateExpression(node)) {
      const staticParts = [node.head.text, ...node.templateSpans.map((span) => span.literal.text)];
      if (/^\w+\.[\w.]*$/.test(staticParts.join('')) && node.head.text.includes('.')) {
        patterns.push(new RegExp(`^${staticParts.map((part) => part.replaceAll('.', '\\.')).join('[\\w-]+')}$`));
      }
    }
    ts.forEachChild(node, visitNode);
  }

  for (const file of readdirSync('src', { recursive: true, encoding: 'utf8' }).filter((name) => /\.tsx?$/.test(name))) {
    visitNode(ts.createSourceFile(file, readFileSync(path.join('src', file), 'utf8'), ts.ScriptTarget.Latest));
  }
  return { literals, patterns };
}

test('the app uses every message', () => {
  const { literals, patterns } = readKeyUsages();

  const unusedKeys = Object.keys(englishMessages).filter(
    (key) => !literals.has(key) && !patterns.some((pattern) => pattern.test(key)),
  );

  expect(unusedKeys).toEqual([]);
});
