import type { GuideClient } from './updateServices';

/** The longest wait for the first or the next chunk. A slow download that keeps moving has no time limit. */
export const STALL_TIMEOUT_MILLISECONDS = 10_000;

type DownloadOptions = { maxBytes: number; onProgress?: (receivedBytes: number) => void };

/** Resolves to the bytes of the file `name`. Ends the request as soon as it stalls or exceeds `maxBytes`. */
export async function downloadFile(
  client: GuideClient,
  name: string,
  { maxBytes, onProgress }: DownloadOptions,
): Promise<Uint8Array> {
  const controller = new AbortController();
  const buffer = new Uint8Array(maxBytes);
  let receivedBytes = 0;
  let stallTimeoutId = startStallTimeout();

  function startStallTimeout(): ReturnType<typeof setTimeout> {
    return setTimeout(() => controller.abort(), STALL_TIMEOUT_MILLISECONDS);
  }

  function appendChunk(chunk: Uint8Array): void {
    if (receivedBytes + chunk.length > maxBytes) throw new Error(`"${name}" exceeds ${maxBytes} bytes`);
    buffer.set(chunk, receivedBytes);
    receivedBytes += chunk.length;
    clearTimeout(stallTimeoutId);
    stallTimeoutId = startStallTimeout();
    onProgress?.(receivedBytes);
  }

  // Expo's fetch on iOS neither rejects nor honours the signal if the connection fails before the first body read.
  const aborted = new Promise((_resolve, reject) => controller.signal.addEventListener('abort', reject));

  try {
    await Promise.race([client.streamFile(name, { signal: controller.signal, onChunk: appendChunk }), aborted]);
    return buffer.slice(0, receivedBytes);
  } catch (error) {
    if (controller.signal.aborted) throw new Error(`"${name}" stalled for ${STALL_TIMEOUT_MILLISECONDS} ms`);
    // Closes the connection, which otherwise keeps receiving the rest of a rejected body.
    controller.abort();
    throw error;
  } finally {
    clearTimeout(stallTimeoutId);
  }
}
