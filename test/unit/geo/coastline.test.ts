import land from '../../../content/coastline/land.json';
import { getLandPath } from '../../../src/lib/geo/coastline';

test('the land path has one closed outline for each polygon', () => {
  expect(getLandPath().match(/M[^MZ]+Z/g)).toHaveLength(land.geometries.length);
});

test('the land path holds only commands and whole numbers', () => {
  expect(getLandPath()).toMatch(/^[MLQZ\d -]+$/);
});
