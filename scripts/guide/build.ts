import { parseArgs } from 'node:util';

import { buildGuide, type BuildOptions } from './buildGuide';
import { DEFAULT_DIRECTORIES, runCommand } from './command';
import { formatReport } from './report';

const USAGE = `Usage: npm run guide:build -- [--content-directory DIR] [--output-directory DIR]

Validates the content (default: content) and writes the upload bundle (default: dist/guide).
With neither option, it also refreshes the app's built-in guide in assets/guide. See docs/content.md.`;

function resolveOptions(contentDirectory?: string, outputDirectory?: string): BuildOptions {
  if (contentDirectory === undefined && outputDirectory === undefined) return DEFAULT_DIRECTORIES;
  if (contentDirectory === '' || outputDirectory === '') throw new Error(`DIR must not be empty.\n${USAGE}`);
  return {
    contentDirectory: contentDirectory ?? DEFAULT_DIRECTORIES.contentDirectory,
    outputDirectory: outputDirectory ?? DEFAULT_DIRECTORIES.outputDirectory,
    cacheDirectory: DEFAULT_DIRECTORIES.cacheDirectory,
  };
}

runCommand(async () => {
  const { values } = parseArgs({
    options: {
      'content-directory': { type: 'string' },
      'output-directory': { type: 'string' },
      help: { type: 'boolean', short: 'h' },
    },
  });
  if (values.help) {
    console.log(USAGE);
    return;
  }
  const options = resolveOptions(values['content-directory'], values['output-directory']);
  const result = await buildGuide(options);
  console.log(formatReport(result, new Date().toISOString().slice(0, 10)));
  console.log(`Wrote the upload bundle to ${options.outputDirectory}`);
  if (options.builtInDirectory) console.log(`Refreshed the built-in guide in ${options.builtInDirectory}`);
});
