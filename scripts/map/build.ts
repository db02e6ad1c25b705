import { writeFileSync } from 'node:fs';

import { bundleMapPage, MAP_PAGE_MODULE_PATH } from './bundleMapPage';

writeFileSync(MAP_PAGE_MODULE_PATH, bundleMapPage());
console.log('Wrote src/services/device/mapPageHtml.ts.');
