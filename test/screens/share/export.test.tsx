import { screen } from '@testing-library/react-native';

import { createFixturePlan } from '../../support/fixturePlan';
import { pressControl } from '../../support/interactions';
import { addNote, launchEditor } from '../../support/planInteractions';

const plan = createFixturePlan(undefined, { title: 'Meer & Burg <3', date: '2027-07-10' });

async function openMenu(exportedPlan) {
  const { services } = await launchEditor(exportedPlan);
  await pressControl('More');
  return services.shareSheet;
}

test('the calendar file reaches the share sheet with times in UTC', async () => {
  const shareSheet = await openMenu(plan);
  await pressControl(/^Export to calendar/);
  expect(shareSheet.shareFile).toHaveBeenCalledWith({
    fileName: 'Meer-Burg-3.ics',
    mimeType: 'text/calendar',
    uniformTypeIdentifier: 'com.apple.ical.ics',
    content: expect.stringContaining('DTSTART:20270710T060000Z'),
  });
});

test('the GPX file reaches the share sheet with its markup escaped', async () => {
  const shareSheet = await openMenu(plan);
  await pressControl(/^Export GPX/);
  expect(shareSheet.shareFile).toHaveBeenCalledWith({
    fileName: 'Meer-Burg-3.gpx',
    mimeType: 'application/gpx+xml',
    uniformTypeIdentifier: 'com.topografix.gpx',
    content: expect.stringContaining('<name>Meer &amp; Burg &lt;3</name>'),
  });
});

test('the calendar export of an undated plan is disabled with its reason', async () => {
  await openMenu(createFixturePlan());
  expect(screen.getByRole('button', { name: 'Export to calendar, Set a date first' })).toBeDisabled();
});

test('the GPX export of a plan without stops is disabled with its reason', async () => {
  await openMenu(createFixturePlan([]));
  expect(screen.getByRole('button', { name: 'Export GPX, Add at least one stop' })).toBeDisabled();
});

test.each(['Export to calendar', 'Export GPX'])('%s is disabled for a draft with an oversized note', async (label) => {
  await launchEditor(plan);
  await addNote(2, 'a'.repeat(501));
  await pressControl('More');
  expect(screen.getByRole('button', { name: `${label}, Shorten the note at stop 2 to 500 characters` })).toBeDisabled();
});

test('a failed export is reported', async () => {
  const shareSheet = await openMenu(plan);
  shareSheet.shareFile.mockRejectedValueOnce(new Error('No space left on device'));
  await pressControl(/^Export GPX/);
  expect(screen.getByText(/Couldn't export the file/)).toBeOnTheScreen();
});
