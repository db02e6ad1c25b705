import { screen } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';

import { createPlanLink, MAX_MESSAGE_LENGTH } from '../../../src/lib/share/planLink';
import { createFixturePlan } from '../../support/fixturePlan';
import { enterText, pressControl, selectTab } from '../../support/interactions';
import { launchApp } from '../../support/launchApp';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

const FIELD_LABEL = 'Message or link';
const UNREADABLE_MESSAGE = "This plan link can't be read";
const { url } = createPlanLink(createFixturePlan());
const chatMessage = `[10/07, 08:02] Ada: Old town\n1. Bodrum Castle\n${url}\n[10/07, 08:03] Ada: See you there!`;

async function submitText(text) {
  await enterText(FIELD_LABEL, text);
  await pressControl('Preview');
}

async function pasteText(text) {
  jest.mocked(getStringAsync).mockResolvedValueOnce(text);
  await pressControl('Paste');
}

beforeEach(async () => {
  await launchApp();
  await selectTab('Plans');
  await pressControl('Import');
});

test('a link inside a chat message opens the preview', async () => {
  await submitText(chatMessage);
  expect(screen.getByRole('heading', { name: 'Old town' })).toBeOnTheScreen();
});

test('Paste opens the preview of a copied message', async () => {
  await pasteText(chatMessage);
  expect(screen.getByRole('heading', { name: 'Old town' })).toBeOnTheScreen();
});

test('saving an imported plan closes Import too', async () => {
  await pasteText(chatMessage);
  await pressControl('Save copy');
  expect(screen.getByRole('button', { name: /^Old town/ })).toBeOnTheScreen();
});

test('a cut link is refused and stays in the field', async () => {
  await submitText(url.slice(0, -20));
  expect(screen.getByText(UNREADABLE_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue(url.slice(0, -20));
});

test('clearing the field removes the error', async () => {
  await submitText('See you at nine');
  await pressControl('Clear');
  expect(screen.queryByText(UNREADABLE_MESSAGE)).toBeNull();
});

test('an empty field asks for a message', async () => {
  await pressControl('Preview');
  expect(screen.getByText('Paste a message or link first')).toBeOnTheScreen();
});

test('an empty clipboard is reported and keeps the typed text', async () => {
  await enterText(FIELD_LABEL, 'Typed');
  await pasteText('');
  expect(screen.getByText(/Nothing to paste/)).toBeOnTheScreen();
  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('Typed');
});

test('an oversized clipboard is refused without filling the field', async () => {
  await pasteText('a'.repeat(MAX_MESSAGE_LENGTH) + url);
  expect(screen.getByText(UNREADABLE_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('');
});
