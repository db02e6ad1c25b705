import { computeDaylight, findSunset } from '../../../src/lib/checks/sunset';
import { addCalendarDays } from '../../../src/lib/time/calendarDate';
import { fixtureGuideIndex } from '../../support/fixtureGuide';
import { createFixturePlan } from '../../support/fixturePlan';

const toRadians = (degrees) => (degrees * Math.PI) / 180;
const toDegrees = (radians) => (radians * 180) / Math.PI;
const sin = (degrees) => Math.sin(toRadians(degrees));
const cos = (degrees) => Math.cos(toRadians(degrees));
const tan = (degrees) => Math.tan(toRadians(degrees));

/** The equations of NOAA's solar calculator, evaluated at 19:00 in Bodrum. Returns minutes after midnight at UTC+3. */
function computeNoaaSunsetMinutes(date, { lat, lon }) {
  const julianDay = Date.parse(`${date}T16:00:00Z`) / 86_400_000 + 2440587.5;
  const century = (julianDay - 2451545) / 36525;
  const meanLongitude = 280.46646 + century * (36000.76983 + century * 0.0003032);
  const meanAnomaly = 357.52911 + century * (35999.05029 - 0.0001537 * century);
  const eccentricity = 0.016708634 - century * (0.000042037 + 0.0000001267 * century);
  const equationOfCenter =
    sin(meanAnomaly) * (1.914602 - century * (0.004817 + 0.000014 * century)) +
    sin(2 * meanAnomaly) * (0.019993 - 0.000101 * century) +
    sin(3 * meanAnomaly) * 0.000289;
  const lunarNode = 125.04 - 1934.136 * century;
  const apparentLongitude = meanLongitude + equationOfCenter - 0.00569 - 0.00478 * sin(lunarNode);
  const obliquity = 23 + (26 + (21.448 - 46.815 * century) / 60) / 60 + 0.00256 * cos(lunarNode);
  const declination = toDegrees(Math.asin(sin(obliquity) * sin(apparentLongitude)));
  const obliquityTerm = tan(obliquity / 2) ** 2;
  const equationOfTime = toDegrees(
    obliquityTerm * sin(2 * meanLongitude) -
      2 * eccentricity * sin(meanAnomaly) +
      4 * eccentricity * obliquityTerm * sin(meanAnomaly) * cos(2 * meanLongitude) -
      0.5 * obliquityTerm ** 2 * sin(4 * meanLongitude) -
      1.25 * eccentricity ** 2 * sin(2 * meanAnomaly),
  );
  const hourAngle = toDegrees(Math.acos(cos(90.833) / (cos(lat) * cos(declination)) - tan(lat) * tan(declination)));
  return 720 + 4 * (hourAngle - lon - equationOfTime) + 180;
}

test.each([
  { lat: 37.0383, lon: 27.4292 },
  { lat: 36.8, lon: 27 },
  { lat: 37.35, lon: 27.9 },
])('sunset at %j is within 2 minutes of the NOAA equations on every day of a year', (position) => {
  const errors = Array.from({ length: 365 }, (_, dayCount) => {
    const date = addCalendarDays('2027-01-01', dayCount);
    return Math.abs(computeDaylight(date, position).sunsetMinutes - computeNoaaSunsetMinutes(date, position));
  });
  expect(Math.max(...errors)).toBeLessThan(2);
});

describe('position among the stops', () => {
  // The sun sets at about 20:33. The castle takes 60 minutes and the leg to the mausoleum 15.
  const createPlan = (startTime) => createFixturePlan(['castle', 'mausoleum'], { date: '2027-07-10', startTime });

  test.each([
    ['before the first stop', '21:00', 0],
    ['during the first stop', '20:00', 1],
    ['on the leg', '19:25', 1],
    ['after the last stop', '09:00', 2],
  ])('%s', (_description, startTime, precedingStopCount) => {
    expect(findSunset(createPlan(startTime), fixtureGuideIndex)).toMatchObject({ precedingStopCount });
  });

  test('an unknown start area uses the default area', () => {
    const plan = createPlan('09:00');
    expect(findSunset({ ...plan, startAreaId: 'removed' }, fixtureGuideIndex)).toEqual(
      findSunset(plan, fixtureGuideIndex),
    );
  });

  test('an undated plan has no sunset', () => {
    expect(findSunset(createFixturePlan(), fixtureGuideIndex)).toBeUndefined();
  });
});
