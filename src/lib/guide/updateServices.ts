type StreamOptions = { signal: AbortSignal; onChunk: (chunk: Uint8Array) => void };

/** The media storage. Size limits and timeouts are enforced by the caller, through `StreamOptions`. */
export type GuideClient = {
  /**
   * Passes the file `name`, relative to the manifest, to `onChunk` as it arrives.
   * Rejects when the request fails, `signal` aborts or `onChunk` throws.
   */
  streamFile: (name: string, options: StreamOptions) => Promise<void>;
};

/** The app's directory for downloaded guides. Paths are relative to it, with `/` as the separator. */
export type GuideFileStore = {
  /** Creates the parent directories and replaces an existing file. A failure may leave a partial file. */
  writeFile: (path: string, bytes: Uint8Array) => Promise<void>;
  readText: (path: string) => Promise<string>;
  /** Resolves to the file's SHA-256 in lowercase hexadecimal. */
  computeSha256: (path: string) => Promise<string>;
  /** Resolves to the names of the top-level directories. */
  listDirectories: () => Promise<string[]>;
  deleteDirectory: (name: string) => Promise<void>;
};
