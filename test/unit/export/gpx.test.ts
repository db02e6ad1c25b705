import { gpx as convertGpx } from '@tmcw/togeojson';
import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import * as fc from 'fast-check';

import { createGpxFile } from '../../../src/lib/export/gpx';
import { updateStop } from '../../../src/lib/plan/editPlan';
import { fixtureGuideIndex } from '../../support/fixtureGuide';
import { createFixturePlan } from '../../support/fixturePlan';
import { userTextArbitrary } from './userText';

const plan = createFixturePlan(['castle', 'orak-island']);

const withNote = (note) => updateStop(plan, plan.stops[0].id, { note });

function readFeatures(source, geometryType) {
  const { text } = createGpxFile(source, fixtureGuideIndex, 'zh-Hans');
  const document = new DOMParser({ onError: onWarningStopParsing }).parseFromString(text, 'text/xml');
  return convertGpx(document).features.filter((feature) => feature.geometry.type === geometryType);
}

test('each stop is a waypoint named in the chosen language', () => {
  expect(readFeatures(plan, 'Point').map(({ properties, geometry }) => [properties, geometry.coordinates])).toEqual([
    [{ name: '博德鲁姆城堡' }, [27.4286, 37.0317]],
    [{ name: 'Orak Island' }, [27.597, 36.977]],
  ]);
});

test('one route passes through the stops in order', () => {
  expect(readFeatures(plan, 'LineString').map(({ geometry }) => geometry.coordinates)).toEqual([
    [
      [27.4286, 37.0317],
      [27.597, 36.977],
    ],
  ]);
});

test('markup in the title stays text', () => {
  expect(readFeatures({ ...plan, title: 'Meer & Burg <3' }, 'LineString')[0].properties.name).toBe('Meer & Burg <3');
});

test('any printable note is read back unchanged', () => {
  fc.assert(
    fc.property(userTextArbitrary, (note) => {
      expect(readFeatures(withNote(note), 'Point')[0].properties.desc).toBe(note);
    }),
    { seed: 6, examples: [['</script>\nFisch\n\nBrot']] },
  );
});

test('the end of a CDATA section is escaped', () => {
  expect(createGpxFile(withNote(']]>'), fixtureGuideIndex, 'en').text).toContain('<desc>]]&gt;</desc>');
});

test('characters that are illegal in XML are removed', () => {
  const note = 'a\u0000\u000b\u001f\ufffe\uffff\udc00😀\ud800z';
  expect(readFeatures(withNote(note), 'Point')[0].properties.desc).toBe('a😀z');
});
