export type FieldPath = readonly (string | number)[];

/** One problem that the editor has to fix. Content files are named relative to the content directory. */
export type ContentError = { file: string; field?: string; message: string };

/** Carries every problem that was found, sorted by file. */
export class GuideBuildError extends Error {
  readonly errors: ContentError[];

  constructor(errors: readonly ContentError[]) {
    const sortedErrors = [...errors].sort((first, second) => first.file.localeCompare(second.file, 'en'));
    super(sortedErrors.map(formatError).join('\n'));
    this.name = 'GuideBuildError';
    this.errors = sortedErrors;
  }
}

export function throwIfErrors(errors: readonly ContentError[]): void {
  if (errors.length > 0) throw new GuideBuildError(errors);
}

/** Formats `['guidance', 0, 'text']` as `guidance[0].text`. */
export function formatFieldPath(fieldPath: FieldPath): string {
  return fieldPath
    .map((key) => (typeof key === 'number' ? `[${key}]` : `.${key}`))
    .join('')
    .replace(/^\./, '');
}

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

function formatError({ file, field, message }: ContentError): string {
  return [file, field, message].filter(Boolean).join(': ');
}
