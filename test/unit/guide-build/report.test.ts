import { formatReport } from '../../../scripts/guide/report';
import { buildTestGuide, createSvg, PLACE, removeTemporaryDirectories, SOURCE } from '../../support/contentDirectory';

let report;

beforeAll(async () => {
  const result = await buildTestGuide({
    'places/bitez-beach.yaml': { ...PLACE, name: { en: 'Beach', de: 'Strand' }, lastChecked: '2026-01-11' },
    'places/aquarium-bay.yaml': { ...PLACE, coordinateLicense: 'unlicensed', lastChecked: '2026-01-12' },
    'sources/uncited.yaml': SOURCE,
    'artwork/scenes/draft.svg': createSvg(''),
  });
  report = formatReport(result, '2027-01-11');
});
afterAll(removeTemporaryDirectories);

it.each([
  ['the translation coverage', 'de: 1/6 (16%), missing in areas/bitez.yaml'],
  ['the entries not checked for a year', 'Not checked for a year: 1\n  places/bitez-beach.yaml (2026-01-11)'],
  ['the unused sources', 'Unused sources: 1\n  uncited'],
  ['the unused pictures', 'Unused pictures: 1\n  draft'],
  ['the count of unlicensed coordinates', 'Places with unlicensed coordinates: 1'],
])('prints %s', (_description, expectedText) => {
  expect(report).toContain(expectedText);
});
