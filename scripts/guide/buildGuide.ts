import { MANIFEST_FILE_NAME } from '../../src/lib/guide/manifest';
import { type ContentError, throwIfErrors } from './errors';
import { type FileMap, writeFiles } from './files';
import { findStaleFiles, listBundledFiles, writeBuiltInGuide } from './output/builtInGuide';
import { createRelease, findVersionErrors, type Release } from './output/release';
import type { Picture } from './pictures/picture';
import { renderPictures } from './pictures/renderPictures';
import { validateContent, type ValidatedContent } from './validateContent';

export const BUNDLED_PICTURE_LIMIT_BYTES = 5_000_000;

export type BuildOptions = {
  contentDirectory: string;
  outputDirectory: string;
  /** The app's built-in guide is refreshed only when this is set. */
  builtInDirectory?: string;
  /** Every picture is rendered anew unless this is set. */
  cacheDirectory?: string;
};

export type BuildResult = ValidatedContent & Release & { bundledPictureBytes: number };

/** Builds the upload bundle. Throws a `GuideBuildError` before the first output file is written. */
export async function buildGuide(options: BuildOptions): Promise<BuildResult> {
  const { contentDirectory, outputDirectory, builtInDirectory, cacheDirectory } = options;
  const validated = await validateContent(contentDirectory);
  const release = createRelease(validated);
  const pictureFiles = await renderPictures(validated.pictures, cacheDirectory);
  const bundledPictureBytes = sumBundledBytes(validated.pictures, pictureFiles);
  throwIfErrors([
    ...findVersionErrors(release, outputDirectory),
    ...(builtInDirectory ? findVersionErrors(release, builtInDirectory) : []),
    ...findSizeErrors(bundledPictureBytes),
  ]);

  // The manifest is last, so that it never names a file that is not there yet.
  writeFiles(
    outputDirectory,
    new Map([...pictureFiles, [release.guidePath, release.guideBytes], [MANIFEST_FILE_NAME, release.manifestBytes]]),
  );
  if (builtInDirectory) writeBuiltInGuide(builtInDirectory, validated, release, pictureFiles);
  return { ...validated, ...release, bundledPictureBytes };
}

/** Returns the paths in `builtInDirectory` that do not match the content. Renders and writes nothing. */
export async function checkBuiltInGuide(contentDirectory: string, builtInDirectory: string): Promise<string[]> {
  const validated = await validateContent(contentDirectory);
  return findStaleFiles(builtInDirectory, validated, createRelease(validated));
}

function sumBundledBytes(pictures: readonly Picture[], pictureFiles: FileMap): number {
  return listBundledFiles(pictures).reduce(
    (total, { filePath }) => total + (pictureFiles.get(filePath)?.length ?? 0),
    0,
  );
}

function findSizeErrors(bundledPictureBytes: number): ContentError[] {
  if (bundledPictureBytes < BUNDLED_PICTURE_LIMIT_BYTES) return [];
  const message =
    `Bundled pictures total ${bundledPictureBytes} bytes; expected less than ${BUNDLED_PICTURE_LIMIT_BYTES}. ` +
    'Set bundled: false on photographs, or simplify scenes';
  return [{ file: 'pictures/', message }];
}
