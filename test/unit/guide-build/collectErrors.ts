import { GuideBuildError } from '../../../scripts/guide/errors';
import { buildTestGuide } from '../../support/contentDirectory';

/** Runs a build that must fail, and returns the error lines that the editor would read. */
export async function collectErrors(...buildArguments: Parameters<typeof buildTestGuide>) {
  try {
    await buildTestGuide(...buildArguments);
  } catch (error) {
    if (error instanceof GuideBuildError) return error.message.split('\n');
    throw error;
  }
  throw new Error('Expected the build to fail, but it succeeded');
}
