import { isUtf8 } from 'node:buffer';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { type ContentError, type FieldPath, formatFieldPath, getErrorMessage } from '../errors';
import { listFileNames } from '../files';

/** Hidden files, file manager metadata, editor backups and READMEs. */
const IGNORED_FILE_NAME_PATTERN = /^\.|~$|^(Thumbs\.db|desktop\.ini|README\.md)$/i;

/** Reads the files of one content directory and collects their errors. Every `file` is relative to it. */
export class ContentReader {
  readonly errors: ContentError[] = [];
  private readonly contentDirectory: string;

  constructor(contentDirectory: string) {
    this.contentDirectory = contentDirectory;
  }

  reportError(file: string, fieldPath: FieldPath, message: string): void {
    this.errors.push({ file, field: formatFieldPath(fieldPath) || undefined, message });
  }

  /** Returns the files with one of `extensions`, in any case. Any other file is an error, not silently left out. */
  listFiles(directory: string, extensions: readonly string[]): string[] {
    const files: string[] = [];
    for (const fileName of listFileNames(path.join(this.contentDirectory, directory))) {
      if (IGNORED_FILE_NAME_PATTERN.test(fileName)) continue;
      const file = `${directory}/${fileName}`;
      if (hasExtension(file, extensions)) files.push(file);
      else this.reportError(file, [], `Unexpected file: ${directory}/ holds only ${extensions.join(', ')} files`);
    }
    return files;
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
