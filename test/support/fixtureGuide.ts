import { createGuideIndex } from '../../src/lib/guide/guideIndex';
import type { Guide, Place } from '../../src/lib/guide/schema';

export function createFixturePlace(overrides: Partial<Place> & { id: string }): Place {
  return {
    category: 'ancientSite',
    areaId: 'bodrum-town',
    lat: 37.03,
    lon: 27.43,
    name: { en: overrides.id },
    description: { en: `Description of ${overrides.id}.` },
    lastChecked: '2027-01-11',
    photos: [],
    facilities: [],
    guidance: [],
    ...overrides,
  };
}

/** A small guide whose values the tests depend on, so that editing the real content breaks no test. */
export const fixtureGuide: Guide = {
  areas: [
    { id: 'bodrum-town', name: { en: 'Bodrum', ru: 'Бодрум' }, lat: 37.0383, lon: 27.4292 },
    { id: 'bitez', name: { en: 'Bitez', ru: 'Битез' }, lat: 37.033, lon: 27.383 },
  ],
  places: [
    createFixturePlace({
      id: 'castle',
      lat: 37.0317,
      lon: 27.4286,
      name: {
        en: 'Bodrum Castle',
        de: 'Burg von Bodrum',
        tr: 'Bodrum Kalesi',
        ru: 'Замок Бодрума',
        'zh-Hans': '博德鲁姆城堡',
      },
      openingHours: { sourceId: 'survey', closedWeekdays: ['monday'], periods: [{ opens: '08:30', closes: '19:00' }] },
    }),
    createFixturePlace({
      id: 'mausoleum',
      lat: 37.0379,
      lon: 27.4241,
      name: { en: 'Mausoleum' },
      lastChecked: '2026-05-03',
    }),
    createFixturePlace({ id: 'theatre', lat: 37.0401, lon: 27.4216, name: { en: 'Ancient Theatre' } }),
    createFixturePlace({
      id: 'marina',
      category: 'marina',
      lat: 37.0345,
      lon: 27.4235,
      name: { en: 'Bodrum Marina' },
      defaultVisitMinutes: 30,
    }),
    createFixturePlace({
      id: 'bitez-beach',
      category: 'beach',
      areaId: 'bitez',
      lat: 37.028,
      lon: 27.3756,
      name: { en: 'Bitez Beach', tr: 'Bitez Plajı' },
      facilities: [
        { type: 'sunbeds', verified: true, sourceId: 'survey' },
        { type: 'showers', verified: false },
      ],
      guidance: [{ kind: 'beach', text: { en: 'The water is shallow.' }, sourceIds: ['survey'] }],
    }),
    createFixturePlace({
      id: 'orak-island',
      category: 'bay',
      lat: 36.977,
      lon: 27.597,
      name: { en: 'Orak Island' },
      isBoatOnly: true,
    }),
  ],
  sources: [
    {
      id: 'survey',
      title: 'Fixture Survey',
      url: 'https://example.org/survey',
      retrieved: '2027-01-11',
      publishedYear: 2024,
    },
  ],
  events: [],
  undatedEvents: [],
  practicalTopics: [],
  itineraries: [
    {
      id: 'town-walk',
      title: { en: 'Town walk' },
      startAreaId: 'bodrum-town',
      startTime: '09:00',
      mode: 'walk',
      stops: [
        { placeId: 'castle', visitMinutes: 60, travelSource: 'estimate' },
        {
          placeId: 'mausoleum',
          visitMinutes: 45,
          travelMinutesFromPrev: 15,
          travelMeters: 1100,
          travelSource: 'bundled',
        },
        { placeId: 'theatre', visitMinutes: 30, travelMinutesFromPrev: 6, travelMeters: 429, travelSource: 'estimate' },
      ],
      totalMinutes: 156,
    },
    {
      id: 'beach-drive',
      title: { en: 'Beach drive' },
      startAreaId: 'bitez',
      mode: 'drive',
      stops: [
        { placeId: 'bitez-beach', visitMinutes: 240, travelSource: 'estimate' },
        { placeId: 'marina', visitMinutes: 90, travelMinutesFromPrev: 13, travelMeters: 5606, travelSource: 'bundled' },
      ],
      totalMinutes: 343,
    },
  ],
};

export const fixtureGuideIndex = createGuideIndex(fixtureGuide);
