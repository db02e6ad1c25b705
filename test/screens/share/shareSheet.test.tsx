import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { catalogues } from '../../../src/i18n/catalogues';
import { moveStop, updateStop } from '../../../src/lib/plan/editPlan';
import { parsePlanLink } from '../../../src/lib/share/planLink';
import { setDeviceLanguage } from '../../support/deviceLanguage';
import { fixtureGuideIndex } from '../../support/fixtureGuide';
import { createFixturePlan } from '../../support/fixturePlan';
import { pressControl, selectTab } from '../../support/interactions';
import { launchApp } from '../../support/launchApp';
import { launchEditor } from '../../support/planInteractions';
import { sendMessage } from '../../support/planSharing';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const basePlan = createFixturePlan(undefined, { date: '2027-07-10', returnTime: '17:00' });
const plan = updateStop(basePlan, basePlan.stops[2].id, { note: 'Bring water' });
const QR_CODE_LABEL = 'QR code of the plan link';

function createPlanWithNotes(stopCount, note) {
  const source = createFixturePlan(Array.from({ length: stopCount }, (_, index) => (index % 2 ? 'marina' : 'castle')));
  return { ...source, stops: source.stops.map((stop) => ({ ...stop, note })) };
}

async function openShareSheet(sharedPlan, options) {
  const app = await launchEditor(sharedPlan, options);
  await pressControl('Share');
  return app;
}

describe('message', () => {
  test('it stands alone, with the date in Bodrum, and ends with the link', async () => {
    const text = await sendMessage(await openShareSheet(plan));
    expect(text.split('\n')).toEqual([
      'Old town',
      'Sat 10 Jul 2027 · Walk · 3 stops',
      '',
      '1. Bodrum Castle, 09:00 – 10:00',
      '↓ approx. 15\u00a0min · 1.1\u00a0km',
      '',
      '2. Mausoleum, 10:15 – 11:15',
      '↓ approx. 6\u00a0min · 430\u00a0m',
      '',
      '3. Ancient Theatre, 11:21 – 12:21',
      'Bring water',
      '',
      'Back by 17:00',
      'Times are local to Bodrum.',
      '',
      'To open this in the Meltem app, copy the whole message and tap Import under Plans:',
      expect.stringMatching(/^meltem:\/\/plan\/[\w-]+$/),
    ]);
  });

  test('the preview shows the text that is sent', async () => {
    const text = await sendMessage(await openShareSheet(plan));
    expect(screen.getByText(text.slice(0, text.lastIndexOf('\n')))).toBeOnTheScreen();
  });

  test("it is in the sender's language", async () => {
    setDeviceLanguage('ru-RU');
    const { services } = await launchApp({ plans: [plan] });
    await selectTab(catalogues.ru.tabs.plans);
    await pressControl(/^Old town/);
    await pressControl('Поделиться');
    await pressControl(catalogues.ru.share.send);
    expect(services.shareSheet.shareText).toHaveBeenCalledWith(
      'Old town',
      expect.stringContaining('1. Замок Бодрума, 09:00'),
    );
  });

  test('a stop moved to the top is first in the text, with its note and no inbound leg', async () => {
    const text = await sendMessage(await openShareSheet(moveStop(plan, 2, 0, fixtureGuideIndex)));
    expect(text).toMatch(/\n\n1\. Ancient Theatre.*\nBring water\n↓.*\n\n2\. Bodrum Castle.*\n↓.*\n\n3\. Mausoleum/);
  });

  test('a share URL setting makes the link tappable', async () => {
    const text = await sendMessage(await openShareSheet(plan, { services: { shareBaseUrl: 'https://example.org' } }));
    expect(text).toMatch(/Tap to open this in the Meltem app:\nhttps:\/\/example\.org\/plan#[\w-]+$/);
  });
});

describe('notes', () => {
  test('switching them off removes them from the text and the link', async () => {
    const app = await openShareSheet(plan);
    await pressControl('Include notes', 'switch');
    const text = await sendMessage(app);
    expect(text).not.toContain('Bring water');
    expect(parsePlanLink(text).stops[2].note).toBe('');
  });

  test('switching them off shows no notice about their length', async () => {
    await openShareSheet(plan);
    await pressControl('Include notes', 'switch');
    expect(screen.queryByText(/too long for the link/)).toBeNull();
  });

  test('notes that do not fit the link are announced first and stay in the text', async () => {
    const note = '海'.repeat(500);
    const app = await openShareSheet(createPlanWithNotes(5, note));
    expect(screen.getByText(/The notes are too long for the link/)).toBeOnTheScreen();
    expect(await sendMessage(app)).toContain(note);
  });

  test('a message that a chat app may split has a notice', async () => {
    await openShareSheet(createPlanWithNotes(5, 'a'.repeat(400)));
    expect(screen.getByText(/Some chat apps split a message/)).toBeOnTheScreen();
  });
});

describe('QR code', () => {
  test('a short link has one', async () => {
    await openShareSheet(plan);
    expect(screen.getByLabelText(QR_CODE_LABEL)).toBeOnTheScreen();
  });

  test('a link that fits only without notes has one once they are off', async () => {
    await openShareSheet(createPlanWithNotes(3, 'a'.repeat(400)));
    expect(screen.getByText('Turn off notes to get a QR code.')).toBeOnTheScreen();
    await pressControl('Include notes', 'switch');
    expect(screen.getByLabelText(QR_CODE_LABEL)).toBeOnTheScreen();
  });

  test('a plan of 15 stops has an explanation instead', async () => {
    await openShareSheet(createPlanWithNotes(15, ''));
    expect(screen.getByText('This plan is too long for a QR code.')).toBeOnTheScreen();
    expect(screen.queryByLabelText(QR_CODE_LABEL)).toBeNull();
  });
});

describe('sending', () => {
  test('Copy link copies only the link', async () => {
    await openShareSheet(plan);
    await pressControl('Copy link');
    expect(setStringAsync).toHaveBeenLastCalledWith(expect.stringMatching(/^meltem:\/\/plan\/[\w-]+$/));
    expect(screen.getByText('Link copied')).toBeOnTheScreen();
  });

  test('a refused copy is reported', async () => {
    jest.mocked(setStringAsync).mockResolvedValueOnce(false);
    await openShareSheet(plan);
    await pressControl('Copy link');
    expect(screen.getByText(/Couldn't copy the link/)).toBeOnTheScreen();
  });

  test('a failure of the system sheet is reported', async () => {
    const { services } = await openShareSheet(plan);
    services.shareSheet.shareText.mockRejectedValueOnce(new Error('No activity'));
    await pressControl('Share');
    expect(screen.getByText(/Couldn't open sharing/)).toBeOnTheScreen();
  });
});
