/** At 4 bytes a code point, the name stays below the 255 bytes that file systems allow. */
const MAX_BASE_NAME_LENGTH = 60;
const DEFAULT_BASE_NAME = 'Meltem';

const WORD = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu;

export type ExportFile = { fileName: string; mimeType: string; text: string };

/** Returns the words of `title` joined by hyphens, which is safe in a path and in a file URI. */
export function createExportFileName(title: string, extension: string): string {
  const baseName = title.match(WORD)?.join('-') ?? DEFAULT_BASE_NAME;
  return `${Array.from(baseName).slice(0, MAX_BASE_NAME_LENGTH).join('')}.${extension}`;
}
