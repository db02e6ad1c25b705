import {
  getDistinctTurkishName,
  getSourcedGuidance,
  getWebsiteHost,
  resolveSources,
} from '../../../src/lib/places/placeDetails';
import { createFixturePlace, fixtureGuide, fixtureGuideIndex } from '../../support/fixtureGuide';

function getGuidanceWithSources(sourceIds: string[]) {
  const place = createFixturePlace({ id: 'cove', guidance: [{ kind: 'beach', text: { en: 'Sandy.' }, sourceIds }] });
  return getSourcedGuidance(place, fixtureGuideIndex);
}

test('guidance whose sources are all unknown is omitted', () => {
  expect(getGuidanceWithSources(['unknown'])).toEqual([]);
});

test('guidance with one known source is kept', () => {
  expect(getGuidanceWithSources(['unknown', 'survey'])).toHaveLength(1);
});

test('resolveSources returns each known source once', () => {
  expect(resolveSources(['unknown', 'survey', 'survey'], fixtureGuideIndex)).toEqual([fixtureGuide.sources[0]]);
});

test.each([
  [{ en: 'Castle', tr: 'Kale' }, 'en', 'Kale'],
  [{ en: 'Castle', tr: 'Kale' }, 'tr', undefined],
  [{ en: 'Orfoz', tr: 'Orfoz' }, 'de', undefined],
  [{ en: 'Castle' }, 'ru', undefined],
])('the distinct Turkish name of %j in %s is %s', (name, language, expectedName) => {
  expect(getDistinctTurkishName(name, language)).toBe(expectedName);
});

test.each(['https://www.example.org/a/b', 'http://example.org?page=1', 'https://example.org'])(
  'the host of %s is example.org',
  (website) => {
    expect(getWebsiteHost(website)).toBe('example.org');
  },
);
