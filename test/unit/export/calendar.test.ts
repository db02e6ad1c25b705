import * as fc from 'fast-check';
import ICAL from 'ical.js';

import { createCalendarFile } from '../../../src/lib/export/calendar';
import { createGuideIndex } from '../../../src/lib/guide/guideIndex';
import { moveStop, updateStop } from '../../../src/lib/plan/editPlan';
import { fixtureGuide, fixtureGuideIndex } from '../../support/fixtureGuide';
import { createFixturePlan } from '../../support/fixturePlan';
import { userTextArbitrary } from './userText';

const plan = createFixturePlan(['castle', 'mausoleum', 'castle'], { date: '2027-07-10' });

function readEvents(source, guideIndex = fixtureGuideIndex) {
  const calendar = ICAL.Component.fromString(createCalendarFile(source, guideIndex, 'de').text);
  return calendar.getAllSubcomponents('vevent').map((component) => new ICAL.Event(component));
}

const readDescription = (note, title = 'Day') =>
  readEvents({ ...updateStop(plan, plan.stops[0].id, { note }), title })[0].description;

test('09:00 in Bodrum is written in UTC, whatever the device zone', () => {
  expect(createCalendarFile(plan, fixtureGuideIndex, 'en').text).toContain('\r\nDTSTART:20270710T060000Z\r\n');
});

test('each stop is an event for the length of its visit', () => {
  expect(readEvents(plan).map((event) => [event.summary, `${event.startDate}`, `${event.endDate}`])).toEqual([
    ['Burg von Bodrum', '2027-07-10T06:00:00Z', '2027-07-10T07:00:00Z'],
    ['Mausoleum', '2027-07-10T07:15:00Z', '2027-07-10T08:15:00Z'],
    ['Burg von Bodrum', '2027-07-10T08:30:00Z', '2027-07-10T09:30:00Z'],
  ]);
});

test('a stop after midnight is on the next day in Bodrum', () => {
  expect(`${readEvents({ ...plan, startTime: '23:30' })[1].startDate}`).toBe('2027-07-10T21:45:00Z');
});

test('the location is the Turkish name with its coordinates', () => {
  const [event] = readEvents(plan);
  expect([event.location, event.component.getFirstPropertyValue('geo')]).toEqual(['Bodrum Kalesi', [37.0317, 27.4286]]);
});

test('a place that is no longer listed is exported from its snapshot', () => {
  expect(readEvents(plan, createGuideIndex({ ...fixtureGuide, places: [] }))[0].summary).toBe('Burg von Bodrum');
});

describe('UIDs', () => {
  const readUids = (source) => readEvents(source).map((event) => event.uid);

  test('follow their stops through edits', () => {
    const [first, second, third] = readUids(plan);
    expect(readUids({ ...moveStop(plan, 2, 0, fixtureGuideIndex), date: '2027-07-12' })).toEqual([
      third,
      first,
      second,
    ]);
  });

  test('differ between stops and between copies of a plan', () => {
    expect(new Set([...readUids(plan), ...readUids({ ...plan, id: 'copy' })]).size).toBe(6);
  });
});

describe('user text', () => {
  test('markup and line breaks stay text', () => {
    expect(readDescription('</script>\nFisch; Brot, Wein', 'Meer & Burg <3')).toBe(
      'Meer & Burg <3\n\n</script>\nFisch; Brot, Wein',
    );
  });

  test('any printable note is read back unchanged', () => {
    fc.assert(
      fc.property(userTextArbitrary, (note) => {
        expect(readDescription(note)).toBe(`Day\n\n${note}`);
      }),
      { seed: 6 },
    );
  });

  test('no line exceeds 75 octets or splits a surrogate pair', () => {
    fc.assert(
      fc.property(userTextArbitrary, (note) => {
        const { text } = createCalendarFile(updateStop(plan, plan.stops[0].id, { note }), fixtureGuideIndex, 'ru');
        expect(text.split('\r\n').filter((line) => Buffer.byteLength(line) > 75 || !line.isWellFormed())).toEqual([]);
      }),
      { seed: 6 },
    );
  });

  test("whitespace around a draft's title is dropped", () => {
    expect(readDescription('Note', ' Day ')).toBe('Day\n\nNote');
  });

  test('a carriage return becomes a line feed and control characters are removed', () => {
    expect(readDescription('a\rb\r\nc\u0000\u001b')).toBe('Day\n\na\nb\nc');
  });
});

test('an undated plan is refused', () => {
  expect(() => createCalendarFile(createFixturePlan(), fixtureGuideIndex, 'en')).toThrow('plan.date');
});
