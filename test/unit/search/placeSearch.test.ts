import * as fc from 'fast-check';

import { createSearchIndex, searchPlaces } from '../../../src/lib/search/placeSearch';
import { createFixturePlace, fixtureGuide } from '../../support/fixtureGuide';

const searchIndex = createSearchIndex({
  areas: [
    { id: 'bodrum-town', name: { en: 'Bodrum', 'zh-Hans': '博德鲁姆' }, lat: 37.03, lon: 27.43 },
    { id: 'bitez', name: { en: 'Bitez', ru: 'Битез', 'zh-Hans': '比泰兹' }, lat: 37.03, lon: 27.38 },
    { id: 'turgutreis', name: { en: 'Turgutreis' }, lat: 37.01, lon: 27.26 },
  ],
  places: [
    createFixturePlace({ id: 'castle-cafe', category: 'restaurant', name: { en: 'Castle Café' } }),
    ...fixtureGuide.places,
    createFixturePlace({
      id: 'yalikavak',
      category: 'marina',
      name: { en: 'Yalıkavak Marina' },
      aliases: ['Palmarina'],
    }),
    createFixturePlace({ id: 'gumusluk', category: 'bay', name: { en: 'Gümüşlük', ru: 'Гюмюшлюк' } }),
    createFixturePlace({ id: 'icmeler', category: 'bay', name: { en: 'İçmeler' } }),
    createFixturePlace({ id: 'bar-street', category: 'nightlife', name: { en: 'Bar Street', de: 'Barstraße' } }),
    createFixturePlace({ id: 'chapel', name: { en: 'St. Peter’s Chapel' } }),
    createFixturePlace({ id: 'd-marin', category: 'marina', areaId: 'turgutreis', name: { en: 'D-Marin' } }),
    createFixturePlace({ id: 'lemon', category: 'restaurant', areaId: 'bitez', name: { en: 'Lemon' } }),
    createFixturePlace({ id: 'aktur', category: 'beach', areaId: 'bitez', name: { en: 'Aktur' } }),
    createFixturePlace({ id: 'lemongrass', category: 'hotel', name: { en: 'Lemongrass' } }),
    createFixturePlace({ id: 'artur', category: 'hotel', name: { en: 'Artur' } }),
  ],
});

const searchIds = (query) => searchPlaces(searchIndex, query).map((place) => place.id);

describe('spelling', () => {
  test.each([
    ['YALIKAVAK', 'yalikavak'],
    ['yalıkavak', 'yalikavak'],
    ['gumusluk', 'gumusluk'],
    ['GÜMÜŞLÜK', 'gumusluk'],
    ['guemuesluek', 'gumusluk'],
    ['icmeler', 'icmeler'],
    ['İÇMELER', 'icmeler'],
    ['barstrasse', 'bar-street'],
    ['BARSTRAẞE', 'bar-street'],
    ['st peters', 'chapel'],
    ["St. Peter's", 'chapel'],
    ['d marin', 'd-marin'],
    ['dmarin', 'd-marin'],
    ['turgut reis', 'd-marin'],
    ['castle bodrum', 'castle'],
    ['  bodrum,\t castle!! 🏰', 'castle'],
    ['ｙａｌｉｋａｖａｋ', 'yalikavak'],
    ['yalik', 'yalikavak'],
    ['palmarina', 'yalikavak'],
  ])('"%s" ranks %s first', (query, expectedId) => {
    expect(searchIds(query)[0]).toBe(expectedId);
  });

  test.each(Object.values(fixtureGuide.places[0].name))('the name "%s" ranks its place first', (name) => {
    expect(searchIds(name)[0]).toBe('castle');
  });
});

describe('stop words', () => {
  test.each(['restaurants in bitez', 'Restaurant bei Bitez', 'рестораны в Битезе', 'the lemon in bitez'])(
    'are ignored in "%s"',
    (query) => {
      expect(searchIds(query)).toEqual(['lemon']);
    },
  );

  test('match no place on their own', () => {
    expect(searchIds('near the')).toEqual([]);
  });
});

describe('Chinese', () => {
  test('matches by substring', () => {
    expect(searchIds('城堡')).toEqual(['castle']);
  });

  test('matches when mixed with Latin without a space', () => {
    expect(searchIds('bitez餐厅')).toEqual(['lemon']);
  });

  test('matches an area and a category typed as one run', () => {
    expect(searchIds('比泰兹餐厅')).toEqual(['lemon']);
  });

  test('forgives one wrong character', () => {
    expect(searchIds('博德路姆城堡')).toEqual(['castle']);
  });
});

describe('areas and categories', () => {
  test.each(['beach', 'beaches', 'Strand', 'Strände', 'plaj', 'plajlar', 'пляж', 'пляжи', '海滩'])(
    '"%s" finds every beach',
    (query) => {
      expect(searchIds(query).sort()).toEqual(['aktur', 'bitez-beach']);
    },
  );

  test.each(['ancient site', 'antike Stätte', 'antik kent', 'древности', '古迹'])('"%s" finds a ruin', (query) => {
    expect(searchIds(query)).toContain('mausoleum');
  });

  test('an area name finds its places', () => {
    expect(searchIds('Битез').sort()).toEqual(['aktur', 'bitez-beach', 'lemon']);
  });

  test('every word has to match', () => {
    expect(searchIds('restaurants bitez')).toEqual(['lemon']);
  });
});

describe('ranking', () => {
  test('a name match precedes an area or category match', () => {
    expect(searchIds('beach bitez')).toEqual(['bitez-beach', 'aktur']);
  });

  test('a whole name precedes a longer name', () => {
    expect(searchIds('lemon')).toEqual(['lemon', 'lemongrass']);
  });

  test('a name that starts with the query precedes a shorter one that only contains it', () => {
    const places = ['Zuma Torba', 'Torba Harbour'].map((name) => createFixturePlace({ id: name }));
    const [firstPlace] = searchPlaces(createSearchIndex({ places, areas: [] }), 'torba');
    expect(firstPlace.id).toBe('Torba Harbour');
  });

  test('a term of two letters matches only the start of a word', () => {
    expect(searchIds('le')).toEqual(['lemon', 'lemongrass']);
  });
});

describe('typos', () => {
  test.each(['yalikavk', 'yalikkavak', 'yalikevak', 'yalikvaak', 'ialikavak', 'alikavak', 'marina yalikavk'])(
    '"%s" finds the place',
    (query) => {
      expect(searchIds(query)).toEqual(['yalikavak']);
    },
  );

  test('a typo combines with an umlaut spelling', () => {
    expect(searchIds('guemueslueck')).toEqual(['gumusluk']);
  });

  test('a deletion at any position is forgiven', () => {
    const name = 'mausoleum';
    const misspellings = [...name].map((_, index) => name.slice(0, index) + name.slice(index + 1));
    expect(misspellings.filter((query) => searchIds(query)[0] !== 'mausoleum')).toEqual([]);
  });

  test('a swap at any position is forgiven', () => {
    const misspellings = ['aylikavak', 'ylaikavak', 'yailkavak', 'yalkiavak', 'yaliakvak', 'yalikaavk', 'yalikavka'];
    expect(misspellings.filter((query) => searchIds(query)[0] !== 'yalikavak')).toEqual([]);
  });

  test('an exact match suppresses near matches', () => {
    expect(searchIds('aktur')).toEqual(['aktur']);
  });

  test.each(['yelikevak', 'yalikavk marna'])('two typos in "%s" find nothing', (query) => {
    expect(searchIds(query)).toEqual([]);
  });
});

describe('unusual queries', () => {
  test.each(['', '   ', '?!.*(', '。，', '🏖️'])('"%s" returns no places', (query) => {
    expect(searchIds(query)).toEqual([]);
  });

  test('text past the length limit is ignored', () => {
    expect(searchIds(`mausoleum${' '.repeat(200)}${'x'.repeat(1_000_000)}`)).toEqual(['mausoleum']);
  });

  test('any text returns each place at most once', () => {
    const query = fc.oneof(fc.string({ unit: 'binary' }), fc.string());
    fc.assert(
      fc.property(query, (text) => {
        const ids = searchIds(text);
        expect(ids).toEqual([...new Set(ids)]);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
