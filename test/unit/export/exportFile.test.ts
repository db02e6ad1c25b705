import { createExportFileName } from '../../../src/lib/export/exportFile';

test.each([
  ['Meer & Burg <3', 'Meer-Burg-3.gpx'],
  ['Gümüşlük günü', 'Gümüşlük-günü.gpx'],
  ['博德鲁姆，一日游', '博德鲁姆-一日游.gpx'],
  ['../../plans/a\\b', 'plans-a-b.gpx'],
  ['50% #1?\n\u202e\u0000', '50-1.gpx'],
  ['🏖️ ...', 'Meltem.gpx'],
])('the title %j gives %s', (title, expected) => {
  expect(createExportFileName(title, 'gpx')).toBe(expected);
});

test('the longest title fits in 255 bytes', () => {
  expect(Buffer.byteLength(createExportFileName('𠮷'.repeat(80), 'gpx'))).toBeLessThanOrEqual(255);
});
