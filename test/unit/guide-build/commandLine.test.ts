import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import {
  createContentDirectory,
  createTemporaryDirectory,
  removeTemporaryDirectories,
} from '../../support/contentDirectory';

afterEach(removeTemporaryDirectories);

function runBuild(contentDirectory, outputDirectory, ...otherArguments) {
  const options = ['--content-directory', contentDirectory, '--output-directory', outputDirectory, ...otherArguments];
  return spawnSync('npm', ['run', '--silent', 'guide:build', '--', ...options], { encoding: 'utf8' });
}

it('writes the bundle to --output-directory', () => {
  const outputDirectory = createTemporaryDirectory();

  const { status } = runBuild(createContentDirectory(), outputDirectory);

  expect(status).toBe(0);
  expect(existsSync(path.join(outputDirectory, 'manifest.json'))).toBe(true);
});

it('prints the errors and exits with 1', () => {
  const result = runBuild(createContentDirectory({ 'places/pier.yaml': '' }), createTemporaryDirectory());

  expect(result).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('places/pier.yaml: The file is empty\n\n1 error. Nothing was written.'),
  });
});

it('rejects an unknown option', () => {
  const result = runBuild(createContentDirectory(), createTemporaryDirectory(), '--force');

  expect(result).toMatchObject({ status: 1, stderr: expect.stringContaining("Unknown option '--force'") });
});
