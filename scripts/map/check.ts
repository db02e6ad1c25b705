import { readFileSync } from 'node:fs';

import { bundleMapPage, MAP_PAGE_MODULE_PATH } from './bundleMapPage';

if (readFileSync(MAP_PAGE_MODULE_PATH, 'utf8') === bundleMapPage()) {
  console.log('src/services/device/mapPageHtml.ts matches its sources.');
} else {
  console.error('src/services/device/mapPageHtml.ts is stale; run "npm run map:build".');
  process.exitCode = 1;
}
