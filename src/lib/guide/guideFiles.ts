import * as v from 'valibot';

import { downloadFile } from './downloadFile';
import { GUIDE_FILE_NAME, type Manifest, type ManifestFile, sumFileBytes } from './manifest';
import { findReferenceErrors } from './references';
import { type Guide, guideSchema } from './schema';
import type { GuideClient, GuideFileStore } from './updateServices';

/**
 * Downloads and verifies the files of `manifest` in that version's own directory, and resolves to the validated guide.
 * No other version is touched. `onProgress` receives the downloaded fraction, from 0 to 1.
 */
export async function downloadGuide(
  client: GuideClient,
  fileStore: GuideFileStore,
  manifest: Manifest,
  onProgress: (fraction: number) => void,
): Promise<Guide> {
  const guidePath = getStoredPath(manifest, getGuideFile(manifest));
  const totalBytes = sumFileBytes(manifest.files);
  let completedBytes = 0;
  for (const file of manifest.files) {
    const bytes = await downloadFile(client, file.name, {
      maxBytes: file.bytes,
      onProgress: (receivedBytes) => onProgress((completedBytes + receivedBytes) / totalBytes),
    });
    if (bytes.length !== file.bytes)
      throw new Error(`"${file.name}" has ${bytes.length} bytes; expected ${file.bytes}`);
    await fileStore.writeFile(getStoredPath(manifest, file), bytes);
    // Hashing the stored copy also detects a short write.
    await verifyStoredFile(fileStore, manifest, file);
    completedBytes += file.bytes;
  }
  return parseGuide(await fileStore.readText(guidePath));
}

/** Resolves to the guide that `downloadGuide` stored for `manifest`. Rejects if its file is missing or damaged. */
export async function readStoredGuide(fileStore: GuideFileStore, manifest: Manifest): Promise<Guide> {
  const guideFile = getGuideFile(manifest);
  await verifyStoredFile(fileStore, manifest, guideFile);
  // The hash shows that these are the bytes that downloadGuide validated.
  return JSON.parse(await fileStore.readText(getStoredPath(manifest, guideFile))) as Guide;
}

/** Deletes the directory of every version but `keptVersion`. Never rejects. */
export async function deleteOtherVersions(fileStore: GuideFileStore, keptVersion: number | undefined): Promise<void> {
  try {
    for (const name of await fileStore.listDirectories()) {
      if (Number(name) !== keptVersion) await fileStore.deleteDirectory(name);
    }
  } catch {
    // A leftover directory is never read, and the next update deletes it.
  }
}

function getStoredPath(manifest: Manifest, file: ManifestFile): string {
  return `${manifest.version}/${file.name}`;
}

function getGuideFile(manifest: Manifest): ManifestFile {
  const [guideFile, ...duplicates] = manifest.files.filter(({ name }) => name.split('/').pop() === GUIDE_FILE_NAME);
  if (!guideFile || duplicates.length > 0) throw new Error(`Expected exactly one ${GUIDE_FILE_NAME} in the manifest`);
  return guideFile;
}

async function verifyStoredFile(fileStore: GuideFileStore, manifest: Manifest, file: ManifestFile): Promise<void> {
  const sha256 = await fileStore.computeSha256(getStoredPath(manifest, file));
  if (sha256 !== file.sha256) throw new Error(`"${file.name}" has sha256 ${sha256}; expected ${file.sha256}`);
}

function parseGuide(text: string): Guide {
  const guide: unknown = JSON.parse(text);
  v.assert(guideSchema, guide);
  const [referenceError] = findReferenceErrors(guide);
  if (referenceError) throw new Error(`${referenceError.path.join('.')}: ${referenceError.message}`);
  return guide;
}
