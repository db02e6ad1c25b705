import { validateContent } from '../../../scripts/guide/validateContent';
import { estimateLeg } from '../../../src/lib/plan/estimateLeg';
import {
  AREA,
  createContentDirectory,
  ITINERARY,
  PLACE,
  removeTemporaryDirectories,
  SOURCE,
} from '../../support/contentDirectory';

afterEach(removeTemporaryDirectories);

async function readGuide(overrides = {}) {
  return (await validateContent(createContentDirectory(overrides))).guide;
}

describe('itineraries', () => {
  const [firstStop, secondStop] = ITINERARY.stops;
  const leg = { minutes: 60, meters: 3000, reason: 'A rough path' };
  const withBundledLeg = {
    'itineraries/coast-walk.yaml': { ...ITINERARY, stops: [firstStop, { ...secondStop, leg }] },
  };

  it('estimates a leg as the app does', async () => {
    const { itineraries, places } = await readGuide();
    const { travelMinutes, travelMeters } = estimateLeg(places[1], places[0], 'walk');

    expect(itineraries[0].stops).toEqual([
      { ...firstStop, travelSource: 'estimate' },
      { ...secondStop, travelMinutesFromPrev: travelMinutes, travelMeters, travelSource: 'estimate' },
    ]);
  });

  it('uses a bundled leg without its reason', async () => {
    const { itineraries } = await readGuide(withBundledLeg);

    expect(itineraries[0].stops[1]).toEqual({
      ...secondStop,
      travelMinutesFromPrev: 60,
      travelMeters: 3000,
      travelSource: 'bundled',
    });
  });

  it('totals the visits and the legs', async () => {
    const { itineraries } = await readGuide(withBundledLeg);

    expect(itineraries[0].totalMinutes).toBe(150);
  });

  it('sorts by order', async () => {
    const { itineraries } = await readGuide({ 'itineraries/afternoon.yaml': { ...ITINERARY, order: 2 } });

    expect(itineraries.map(({ id }) => id)).toEqual(['coast-walk', 'afternoon']);
  });
});

describe('area guidance', () => {
  const areaTransport = { kind: 'transport', text: { en: 'Minibuses stop at the mosque.' }, sourceIds: ['survey'] };

  async function readGuidance(placeFields) {
    const { places } = await readGuide({
      'areas/bitez.yaml': { ...AREA, guidance: [areaTransport] },
      'places/subject.yaml': { ...PLACE, ...placeFields },
    });
    return places.find(({ id }) => id === 'subject').guidance;
  }

  it.each(['beach', 'bay'])('is copied to a %s, labelled with the area', async (category) => {
    expect(await readGuidance({ category })).toEqual([{ ...areaTransport, areaId: 'bitez' }]);
  });

  it('does not replace guidance of the same kind', async () => {
    const ownTransport = { ...areaTransport, text: { en: 'Walk from the pier.' } };

    expect(await readGuidance({ guidance: [ownTransport] })).toEqual([ownTransport]);
  });

  it.each([{ isBoatOnly: true }, { category: 'restaurant' }])('is not copied to a place with %j', async (fields) => {
    expect(await readGuidance(fields)).toEqual([]);
  });
});

it('leaves the provenance of coordinates out of the guide', async () => {
  expect(JSON.stringify(await readGuide())).not.toMatch(/coordinateSource|coordinateLicense/);
});

it('leaves an uncited source out of the guide', async () => {
  const { sources } = await readGuide({ 'sources/uncited.yaml': SOURCE });

  expect(sources.map(({ id }) => id)).toEqual(['survey']);
});
