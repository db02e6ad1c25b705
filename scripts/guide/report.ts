import { COLLECTION_NAMES } from '../../src/lib/guide/references';
import { type Language, LANGUAGES } from '../../src/lib/text/languages';
import type { CalendarDate } from '../../src/lib/time/calendarDate';
import { type BuildResult, BUNDLED_PICTURE_LIMIT_BYTES } from './buildGuide';
import type { Content } from './content/readContent';
import { getValidValues } from './content/readEntries';

type TextLocation = { file: string; languages: string[] };

/** Summarizes a successful build for the editor. Nothing in it is an error. */
export function formatReport(result: BuildResult, today: CalendarDate): string {
  const { content, guide, manifest } = result;
  const entryCounts = COLLECTION_NAMES.map((collection) => `${guide[collection].length} ${collection}`);
  const citedSourceIds = new Set(guide.sources.map(({ id }) => id));
  const unusedSourceIds = content.sources.map(({ fields }) => fields.id).filter((id) => !citedSourceIds.has(id));
  const unlicensedPlaces = getValidValues(content.places).filter((place) => place.coordinateLicense === 'unlicensed');
  const remoteOnlyPlaces = guide.places.filter(({ photos }) => !photos.some(({ bundled }) => bundled));
  const texts = COLLECTION_NAMES.flatMap((collection) =>
    content[collection].flatMap(({ file, fields }) => listTexts(file, fields)),
  );
  return [
    `Version ${manifest.version}: ${entryCounts.join(', ')}`,
    `guide.json: ${formatMegabytes(result.guideBytes.length)}`,
    `Bundled pictures: ${formatMegabytes(result.bundledPictureBytes)} of ${formatMegabytes(BUNDLED_PICTURE_LIMIT_BYTES)}`,
    'Translation coverage:',
    ...LANGUAGES.map((language) => `  ${formatCoverage(texts, language)}`),
    formatList('Not checked for a year', listOutdatedEntries(content, today)),
    formatList('Unused sources', unusedSourceIds),
    formatList('Unused pictures', result.unusedPictureKeys),
    formatList(
      'Places without a bundled picture',
      remoteOnlyPlaces.map(({ id }) => id),
    ),
    `Places with unlicensed coordinates: ${unlicensedPlaces.length}`,
  ].join('\n');
}

/** Finds each localized text, which is any mapping with an `en` key. */
function listTexts(file: string, value: unknown): TextLocation[] {
  if (typeof value !== 'object' || value === null) return [];
  if ('en' in value) return [{ file, languages: Object.keys(value) }];
  return Object.values(value).flatMap((child) => listTexts(file, child));
}

function formatCoverage(texts: readonly TextLocation[], language: Language): string {
  const untranslatedTexts = texts.filter(({ languages }) => !languages.includes(language));
  const translatedCount = texts.length - untranslatedTexts.length;
  const coverage = `${language}: ${translatedCount}/${texts.length} (${Math.floor((100 * translatedCount) / texts.length)}%)`;
  const files = [...new Set(untranslatedTexts.map(({ file }) => file))];
  return files.length === 0 ? coverage : `${coverage}, missing in ${files.join(', ')}`;
}

function listOutdatedEntries({ places, sources }: Content, today: CalendarDate): string[] {
  const oneYearAgo = `${Number(today.slice(0, 4)) - 1}${today.slice(4)}`;
  const checkDates = [
    ...places.map(({ file, value }) => ({ file, date: value?.lastChecked })),
    ...sources.map(({ file, value }) => ({ file, date: value?.retrieved })),
  ];
  return checkDates.filter(({ date }) => date && date <= oneYearAgo).map(({ file, date }) => `${file} (${date})`);
}

function formatList(label: string, items: readonly string[]): string {
  return items.length === 0 ? `${label}: 0` : `${label}: ${items.length}\n  ${items.join(', ')}`;
}

export function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}
