import {
  createPlanLink,
  fitsQrCode,
  isPlanUrl,
  MAX_QR_CODE_BYTES,
  parsePlanLink,
} from '../../../src/lib/share/planLink';
import { createFixturePlan } from '../../support/fixturePlan';

test.each([
  'meltem://plan/WzEs',
  'meltem://plan/',
  'meltem://plan',
  'https://example.org/plan#cut',
  'https://example.org/meltem/plan/',
])('%s is a plan URL', (url) => {
  expect(isPlanUrl(url)).toBe(true);
});

test.each([
  'meltem://',
  'meltem://planets',
  'exp+meltem://expo-development-client/?url=http://localhost:8081/plan',
  'http://localhost:8081/',
  'https://example.org/?next=/plan',
])('%s is not a plan URL', (url) => {
  expect(isPlanUrl(url)).toBe(false);
});

test('a tracking query before the fragment is ignored', () => {
  const { url } = createPlanLink(createFixturePlan(), { baseUrl: 'https://example.org' });
  expect(parsePlanLink(url.replace('#', '?utm_source=chat#')).title).toBe('Old town');
});

test('the QR code limit is inclusive', () => {
  expect(fitsQrCode('a'.repeat(MAX_QR_CODE_BYTES))).toBe(true);
  expect(fitsQrCode('a'.repeat(MAX_QR_CODE_BYTES + 1))).toBe(false);
});
