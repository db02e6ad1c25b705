import path from 'node:path';

import { getErrorMessage, GuideBuildError } from './errors';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

export const DEFAULT_DIRECTORIES = {
  contentDirectory: path.join(PROJECT_DIRECTORY, 'content'),
  outputDirectory: path.join(PROJECT_DIRECTORY, 'dist/guide'),
  builtInDirectory: path.join(PROJECT_DIRECTORY, 'assets/guide'),
  cacheDirectory: path.join(PROJECT_DIRECTORY, 'node_modules/.cache/guide-pictures'),
};

/** Runs `command`. A failure is printed without a stack trace and sets the exit code to 1. */
export function runCommand(command: () => Promise<void>): void {
  command().catch((error: unknown) => {
    console.error(getErrorMessage(error));
    if (error instanceof GuideBuildError) {
      console.error(`\n${error.errors.length} ${error.errors.length === 1 ? 'error' : 'errors'}. Nothing was written.`);
    }
    process.exitCode = 1;
  });
}
