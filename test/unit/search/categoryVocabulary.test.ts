import { catalogues } from '../../../src/i18n/catalogues';
import { CATEGORIES } from '../../../src/lib/guide/schema';
import { createSearchIndex, searchPlaces } from '../../../src/lib/search/placeSearch';
import { LANGUAGES } from '../../../src/lib/text/languages';
import { createFixturePlace } from '../../support/fixtureGuide';

const places = CATEGORIES.map((category) => createFixturePlace({ id: category, category, name: { en: 'Unnamed' } }));
const searchIndex = createSearchIndex({ places, areas: [] });

test.each(LANGUAGES)('every category name that the interface shows in %s finds its category', (language) => {
  const labels = [catalogues[language].category, catalogues[language].categories].flatMap(Object.entries);
  const unmatchedLabels = labels.filter(
    ([category, label]) => !searchPlaces(searchIndex, label).some((place) => place.category === category),
  );
  expect(unmatchedLabels).toEqual([]);
});
