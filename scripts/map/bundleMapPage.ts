import { readFileSync } from 'node:fs';
import path from 'node:path';

import { type BuildOptions, buildSync } from 'esbuild';

import { CATEGORY_ICONS } from '../../src/features/common/icons';

const DEVICE_DIRECTORY = path.resolve(__dirname, '../../src/services/device');

export const MAP_PAGE_MODULE_PATH = path.join(DEVICE_DIRECTORY, 'mapPageHtml.ts');

/** Returns the source of the module that exports the page. `createMapPage` fills in its `{{placeholders}}`. */
export function bundleMapPage(): string {
  const script = bundleFile('main.ts', { define: { CATEGORY_ICON_SVGS: JSON.stringify(readCategoryIcons()) } });
  const html = [
    '<!doctype html><html lang="{{language}}"><head><meta charset="utf-8">',
    '<meta name="viewport" content="width=device-width,initial-scale=1,maximum-scale=1,viewport-fit=cover">',
    `<style>${bundleFile('page.css')}</style></head>`,
    `<body data-script-url="{{scriptUrl}}"><div id="map"></div><script>${script}</script></body></html>`,
  ].join('');
  return [
    '// Generated from mapPage/ by `npm run map:build`. Do not edit. Contains Material icons (Apache-2.0).',
    `export const MAP_PAGE_HTML: string = ${JSON.stringify(html)};`,
    '',
  ].join('\n');
}

function bundleFile(fileName: string, options: BuildOptions = {}): string {
  const { outputFiles } = buildSync({
    ...options,
    entryPoints: [path.join(DEVICE_DIRECTORY, 'mapPage', fileName)],
    bundle: true,
    minify: true,
    target: ['safari16', 'chrome90'],
    write: false,
  });
  return outputFiles[0]!.text.trim();
}

function readCategoryIcons(): Record<string, string> {
  return Object.fromEntries(
    Object.entries(CATEGORY_ICONS).map(([category, iconName]) => [
      category,
      readFileSync(require.resolve(`@material-design-icons/svg/filled/${iconName.replaceAll('-', '_')}.svg`), 'utf8'),
    ]),
  );
}
