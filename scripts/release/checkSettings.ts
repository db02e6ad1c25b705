// Checks the build-time settings of the project in the working directory. Run with `npm run release:check`.
import { loadProjectEnv } from '@expo/env';

import { findSettingErrors } from './settings';

loadProjectEnv(process.cwd(), { mode: 'production', silent: true });

const errors = findSettingErrors(process.env);
if (errors.length > 0) {
  console.error([...errors, '', 'Set them in .env or in the environment; .env.example describes each.'].join('\n'));
  process.exitCode = 1;
} else {
  console.log('The release settings are present and well-formed. No service was contacted.');
}
