import { createHttpGuideClient } from '../../../src/services/device/httpGuideClient';

afterEach(() => jest.restoreAllMocks());

test('a request names only the file and omits cookies', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response('{}'));
  const client = createHttpGuideClient('https://media.example/guide');
  await client.streamFile('manifest.json', { signal: new AbortController().signal, onChunk: () => {} });
  expect(fetchSpy).toHaveBeenCalledWith(
    'https://media.example/guide/manifest.json',
    expect.objectContaining({ credentials: 'omit' }),
  );
});
