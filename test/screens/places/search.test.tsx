import { screen } from '@testing-library/react-native';
import { ScrollView, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { createLocalization } from '../../../src/i18n/createLocalization';
import { LANGUAGES } from '../../../src/lib/text/languages';
import { bundledGuide } from '../../../src/services/device/bundledGuide';
import { setDeviceLanguage } from '../../support/deviceLanguage';
import { enterText, pressControl } from '../../support/interactions';
import { launchApp } from '../../support/launchApp';
import { getListedPlaceNames, searchGuide } from '../../support/placeInteractions';

describe.each(LANGUAGES)('the built-in guide with the interface in %s', (language) => {
  const { t, localize } = createLocalization(language);
  const { guide } = bundledGuide;
  const castle = guide.places.find((place) => place.id === 'bodrum-castle');
  const placesByHeartLabel = new Map(
    guide.places.map((place) => [t('common.addFavourite', { name: localize(place.name) }), place]),
  );

  /** Enters each query and returns the place in the first row for each. */
  async function findFirstResults(queries: string[]) {
    setDeviceLanguage(language);
    await launchApp({ guide });
    await pressControl(t('home.search'));
    const firstResults = [];
    for (const query of queries) {
      await enterText(t('placeSearch.field'), query);
      const labels = screen.getAllByLabelText(/./).map((element) => element.props.accessibilityLabel);
      firstResults.push(placesByHeartLabel.get(labels.find((label) => placesByHeartLabel.has(label))));
      await pressControl(t('common.clearSearch'));
    }
    return firstResults;
  }

  test('finds Turkish names typed without Turkish letters', async () => {
    const places = await findFirstResults(['YALIKAVAK', 'gumusluk']);
    expect(places.map((place) => place?.areaId)).toEqual(['yalikavak', 'gumusluk']);
  });

  test('forgives a split word and a typo', async () => {
    const places = await findFirstResults(['turgut reis', 'yalikavk']);
    expect(places.map((place) => place?.areaId)).toEqual(['turgutreis', 'yalikavak']);
  });

  test('ignores word order, punctuation and stray spaces', async () => {
    expect(await findFirstResults(['castle bodrum', '  bodrum,   castle! '])).toEqual([castle, castle]);
  });

  test('finds a name in any of the five languages', async () => {
    const names = LANGUAGES.map((nameLanguage) => castle.name[nameLanguage]);
    expect(await findFirstResults(names)).toEqual(names.map(() => castle));
  });
});

test('a result names its area and category', async () => {
  await launchApp();
  await searchGuide('mausoleum');
  expect(screen.getByText('Bodrum · Ancient site')).toBeVisible();
});

test('a query without a match offers to start again', async () => {
  await launchApp();
  await searchGuide('ski lift');
  expect(screen.getByText('No places match')).toBeVisible();

  await pressControl('Start again');

  expect(screen.getByLabelText('Place, area or category')).toHaveDisplayValue('');
});

test('a suggested area lists its places', async () => {
  await launchApp();
  await pressControl('Search the guide');
  await pressControl('Bitez');
  expect(getListedPlaceNames()).toEqual(['Bitez Beach']);
});

test('a suggested category opens its list', async () => {
  await launchApp();
  await pressControl('Search the guide');
  await pressControl('Marinas');
  expect(screen.getByRole('heading', { name: 'Marinas' })).toBeVisible();
  expect(getListedPlaceNames()).toEqual(['Bodrum Marina']);
});

describe('with the keyboard open', () => {
  const KEYBOARD_HEIGHT = 300;

  function setKeyboardHeight(height: number) {
    jest.mocked(useKeyboardState).mockImplementation((selector) => selector({ isVisible: height > 0, height }));
  }

  beforeEach(() => setKeyboardHeight(KEYBOARD_HEIGHT));
  afterEach(() => setKeyboardHeight(0));

  test('the last result can scroll above it', async () => {
    await launchApp();
    await searchGuide('bodrum');
    const resultList = screen.UNSAFE_getAllByType(ScrollView).at(-1);
    expect(StyleSheet.flatten(resultList.props.contentContainerStyle).paddingBottom).toBeGreaterThan(KEYBOARD_HEIGHT);
  });
});
