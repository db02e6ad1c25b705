import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Dimensions, ScrollView } from 'react-native';

import type { PhotoRef } from '../../../src/lib/guide/schema';
import { PlaceGallery } from '../../../src/features/places/PlaceGallery';
import { PlaceRow } from '../../../src/features/common/PlaceRow';
import { createFixturePlace } from '../../support/fixtureGuide';
import { launchApp } from '../../support/launchApp';
import { createGuideWithPlaces, openPlace, searchGuide } from '../../support/placeInteractions';

const SIZE = { width: 1200, height: 800 };
const BUNDLED_PHOTO: PhotoRef = { ...SIZE, key: 'hero', bundled: true, kind: 'illustration' };
const REMOTE_PHOTO: PhotoRef = { ...SIZE, key: 'cove', bundled: false, kind: 'photo', author: 'Ada', license: 'CC0' };
/** The asset id that `launchApp` gives the cover of the key `hero`. */
const BUNDLED_COVER = 1;
const REMOTE_COVER = 'https://media.example.org/pictures/cove-cover.webp';
const REMOTE_CREDIT = 'Photo: Ada (CC0)';

function launchWithPhotos(photos: PhotoRef[], isOffline = false) {
  return launchApp({
    guide: createGuideWithPlaces(createFixturePlace({ id: 'cove', name: { en: 'Quiet Cove' }, photos })),
    conditions: { isOffline },
    services: { guideBaseUrl: 'https://media.example.org' },
  });
}

const getGallery = () => screen.UNSAFE_getByType(PlaceGallery);
const getGallerySources = () =>
  getGallery()
    .findAllByType(Image)
    .map((image) => image.props.source);
const hasPlaceholder = () => getGallery().findAllByProps({ name: 'image' }).length > 0;

async function failRemoteCover() {
  const image = getGallery()
    .findAllByType(Image)
    .find(({ props }) => props.source === REMOTE_COVER);
  await act(async () => fireEvent(image, 'error', { error: 'HTTP 404' }));
}

test('bundled pictures come before remote ones', async () => {
  await launchWithPhotos([REMOTE_PHOTO, BUNDLED_PHOTO]);
  await openPlace('Quiet Cove');
  expect(getGallerySources()).toEqual([BUNDLED_COVER, REMOTE_COVER]);
});

test('each picture has its own caption', async () => {
  await launchWithPhotos([BUNDLED_PHOTO, REMOTE_PHOTO]);
  await openPlace('Quiet Cove');
  expect(screen.getByText('Illustration')).toBeVisible();
  expect(screen.getByText(REMOTE_CREDIT)).toBeVisible();
});

test('the page indicator follows a swipe', async () => {
  await launchWithPhotos([BUNDLED_PHOTO, REMOTE_PHOTO]);
  await openPlace('Quiet Cove');
  expect(screen.getByLabelText('Picture 1 of 2')).toBeVisible();

  const contentOffset = { x: Dimensions.get('window').width, y: 0 };
  fireEvent.scroll(getGallery().findByType(ScrollView), { nativeEvent: { contentOffset } });

  expect(screen.getByLabelText('Picture 2 of 2')).toBeVisible();
});

test('offline, neither the list nor Place Detail requests a remote picture', async () => {
  await launchWithPhotos([REMOTE_PHOTO, BUNDLED_PHOTO], true);
  await openPlace('Quiet Cove');
  const sources = screen.UNSAFE_getAllByType(Image).map((image) => image.props.source);
  expect(sources.filter((source) => typeof source !== 'number')).toEqual([]);
  expect(getGallerySources()).toEqual([BUNDLED_COVER]);
});

test('offline, a place with only a remote picture shows the placeholder', async () => {
  await launchWithPhotos([REMOTE_PHOTO], true);
  await openPlace('Quiet Cove');
  expect(getGallerySources()).toEqual([]);
  expect(hasPlaceholder()).toBe(true);
});

test('a remote picture loads when the connection returns', async () => {
  const app = await launchWithPhotos([REMOTE_PHOTO], true);
  await openPlace('Quiet Cove');
  await app.setConditions({ isOffline: false });
  expect(getGallerySources()).toEqual([REMOTE_COVER]);
});

test('a failed remote picture leaves the bundled one, without the remote credit', async () => {
  await launchWithPhotos([BUNDLED_PHOTO, REMOTE_PHOTO]);
  await openPlace('Quiet Cove');
  await failRemoteCover();
  expect(getGallerySources()).toEqual([BUNDLED_COVER]);
  expect(screen.queryByText(REMOTE_CREDIT)).toBeNull();
});

test('a failed remote picture without a bundled one shows the placeholder', async () => {
  await launchWithPhotos([REMOTE_PHOTO]);
  await openPlace('Quiet Cove');
  await failRemoteCover();
  expect(getGallerySources()).toEqual([]);
  expect(hasPlaceholder()).toBe(true);
});

describe('a row on a 320 pt phone', () => {
  const originalWindow = Dimensions.get('window');
  afterEach(() => act(() => Dimensions.set({ window: originalWindow })));

  test.each([
    [1, 1],
    [2, 0],
  ])('at text scale %d has %d thumbnails', async (fontScale, expectedCount) => {
    Dimensions.set({ window: { ...originalWindow, width: 320, fontScale } });
    await launchWithPhotos([BUNDLED_PHOTO]);
    await searchGuide('Quiet Cove');
    expect(screen.UNSAFE_getByType(PlaceRow).findAllByType(Image)).toHaveLength(expectedCount);
  });
});
