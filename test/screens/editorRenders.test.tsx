import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFixturePlace, fixtureGuide } from '../support/fixtureGuide';
import { createFixturePlan } from '../support/fixturePlan';
import { enterText, pressControl } from '../support/interactions';
import { addNote, launchEditor } from '../support/planInteractions';

/** Every text, input, picture and coastline drawing records its renders here. */
const mockRenders: { component: string; label?: string }[] = [];

function mockRenderRecorder(modulePath: string, exportName: string) {
  const actualModule = jest.requireActual(modulePath);
  const RecordingComponent = (props: { label?: string }) => {
    mockRenders.push({ component: exportName, label: props.label });
    return require('react').createElement(actualModule[exportName], props);
  };
  return { ...actualModule, [exportName]: RecordingComponent };
}

jest.mock('expo-image', () => mockRenderRecorder('expo-image', 'Image'));
jest.mock('../../src/ui/AppText', () => mockRenderRecorder('../../src/ui/AppText', 'AppText'));
jest.mock('../../src/ui/AppTextInput', () => mockRenderRecorder('../../src/ui/AppTextInput', 'AppTextInput'));
jest.mock('../../src/features/common/CoastlineDrawing', () =>
  mockRenderRecorder('../../src/features/common/CoastlineDrawing', 'CoastlineDrawing'),
);

const getRenderedComponents = () => new Set(mockRenders.map((render) => render.component));

async function launchEditorWithPictures() {
  const photos = [{ key: 'hero', bundled: true, width: 1200, height: 800 }];
  const guide = {
    ...fixtureGuide,
    places: fixtureGuide.places.map((place) => createFixturePlace({ ...place, photos })),
  };
  await launchEditor(createFixturePlan(), { guide });
  await act(async () =>
    fireEvent(screen.getByLabelText(/^Drawing of the stops/), 'layout', { nativeEvent: { layout: { width: 358 } } }),
  );
  expect([...getRenderedComponents()]).toEqual(expect.arrayContaining(['Image', 'CoastlineDrawing']));
  await addNote(1, 'First');
  await addNote(2, 'Second');
  mockRenders.length = 0;
}

test('typing in a note re-renders only that note and its counter', async () => {
  await launchEditorWithPictures();
  await enterText(/^Note for stop 2/, 'Second note');
  expect(mockRenders).toEqual([
    { component: 'AppTextInput', label: 'Note for stop 2, Mausoleum' },
    { component: 'AppText' },
  ]);
});

test('a duration step re-renders no picture or map', async () => {
  await launchEditorWithPictures();
  await pressControl(/^5 minutes more at stop 1/);
  expect(getRenderedComponents()).toEqual(new Set(['AppText', 'AppTextInput']));
});
