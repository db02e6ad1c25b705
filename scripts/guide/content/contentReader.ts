import { isUtf8 } from 'node:buffer';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { type ContentError, type FieldPath, formatFieldPath, getErrorMessage } from '../errors';
import { listFileNames } from '../files';

/** Hidden files, file manager metadata, editor backups and READMEs. */
const IGNORED_FILE_NAME_PATTERN = /^\.|~$|^(Thumbs\.db|desktop\.ini|README\.md)$/i;

/** Reads the files of one content directory and collects their errors. Every `file` is relative to it. */
export class ContentReader {
  readonly errors: ContentError[] = [];
  private readonly contentDirectory: string;
  private readonly listedDirectories = new Set<string>();

  constructor(contentDirectory: string) {
    this.contentDirectory = contentDirectory;
  }

  reportError(file: string, fieldPath: FieldPath, message: string): void {
    this.errors.push({ file, field: formatFieldPath(fieldPath) || undefined, message });
  }

  /** Returns the files with one of `extensions`, in any case. Any other file is an error, not silently left out. */
  listFiles(directory: string, extensions: readonly string[]): string[] {
    this.listedDirectories.add(directory);
    const files: string[] = [];
    for (const fileName of listFileNames(path.join(this.contentDirectory, directory))) {
      if (IGNORED_FILE_NAME_PATTERN.test(fileName)) continue;
      const file = `${directory}/${fileName}`;
      if (hasExtension(file, extensions)) files.push(file);
      else this.reportError(file, [], `Unexpected file: ${directory}/ holds only ${extensions.join(', ')} files`);
    }
    return files;
  }

  /**
   * Reports each file with one of `extensions`, other than `settingsFile`, that is at the top level or in a top-level
   * directory that `listFiles` was not called for. Call it after all content is read.
   */
  checkMisplacedFiles(extensions: readonly string[], settingsFile: string): void {
    const files = readdirSync(this.contentDirectory, { withFileTypes: true })
      .filter(({ name }) => !IGNORED_FILE_NAME_PATTERN.test(name) && !this.listedDirectories.has(name))
      .flatMap((entry) =>
        entry.isDirectory()
          ? listFileNames(path.join(this.contentDirectory, entry.name)).map((fileName) => `${entry.name}/${fileName}`)
          : entry.name,
      );
    const directories = [...this.listedDirectories].map((directory) => `${directory}/`).join(', ');
    for (const file of files) {
      if (file === settingsFile || !hasExtension(file, extensions)) continue;
      this.reportError(file, [], `Unexpected file: move it to one of ${directories}`);
    }
  }

  readBytes(file: string): Buffer | undefined {
    try {
      return readFileSync(path.join(this.contentDirectory, file));
    } catch (error) {
      this.reportError(file, [], `Cannot read the file: ${getErrorMessage(error)}`);
      return undefined;
    }
  }

  /** Returns the text without a BOM and with LF line endings. */
  readText(file: string): string | undefined {
    const bytes = this.readBytes(file);
    if (!bytes) return undefined;
    if (!isUtf8(bytes)) {
      this.reportError(file, [], 'The file is not valid UTF-8; save it with the UTF-8 encoding');
      return undefined;
    }
    return new TextDecoder().decode(bytes).replace(/\r\n?/g, '\n');
  }
}

export function hasExtension(file: string, extensions: readonly string[]): boolean {
  return extensions.includes(path.extname(file).toLowerCase());
}
