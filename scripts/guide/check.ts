import { checkBuiltInGuide } from './buildGuide';
import { DEFAULT_DIRECTORIES, runCommand } from './command';

runCommand(async () => {
  const { contentDirectory, builtInDirectory } = DEFAULT_DIRECTORIES;
  const stalePaths = await checkBuiltInGuide(contentDirectory, builtInDirectory);
  if (stalePaths.length > 0) {
    throw new Error(`assets/guide is stale; run "npm run guide:build". Stale files:\n  ${stalePaths.join('\n  ')}`);
  }
  console.log('assets/guide matches content/.');
});
