import type { GuideClient } from '../../lib/guide/updateServices';

/** Returns a client for the directory `guideBaseUrl`. On a phone the global `fetch` is Expo's, which streams. */
export function createHttpGuideClient(guideBaseUrl: string): GuideClient {
  return {
    async streamFile(name, { signal, onChunk }) {
      const response = await fetch(`${guideBaseUrl}/${name}`, {
        signal,
        // Expo's fetch stores and sends cookies by default.
        credentials: 'omit',
        // Both platforms keep an HTTP cache, and Expo's fetch ignores the `cache` option.
        headers: { 'Cache-Control': 'no-cache, no-store' },
      });
      if (!response.ok || !response.body) throw new Error(`"${name}" returned HTTP ${response.status}`);
      const reader = response.body.getReader();
      for (let result = await reader.read(); !result.done; result = await reader.read()) onChunk(result.value);
    },
  };
}
