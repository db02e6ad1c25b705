import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

export const PLATFORMS = ['android', 'ios'] as const;

export type Platform = (typeof PLATFORMS)[number];

export const MAX_ANDROID_BYTECODE_BYTES = 7_000_000;
export const MAX_ANDROID_TOTAL_BYTES = 15_000_000;

export type PlatformExport = {
  bytecodeBytes: number;
  /** The bytecode and its assets, without the source map. */
  totalBytes: number;
  /** The bundled modules, from the project root: `/src/shell/TabBar.tsx`. */
  modulePaths: string[];
};

type ExportMetadata = { fileMetadata: Record<Platform, { bundle: string; assets: { path: string }[] }> };

const DEVELOPMENT_MODULE_PATH = /^\/(dev|test|scripts)\//;

/** Writes the production bundles of `platforms` to `outputDirectory`, offline. Expo's progress is not printed. */
export function exportApp(platforms: readonly Platform[], outputDirectory: string): void {
  const platformArguments = platforms.flatMap((platform) => ['--platform', platform]);
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', ...platformArguments, '--source-maps', '--output-dir', outputDirectory],
    { env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' }, stdio: ['ignore', 'ignore', 'inherit'] },
  );
}

export function readPlatformExport(outputDirectory: string, platform: Platform): PlatformExport {
  const readText = (file: string): string => readFileSync(path.join(outputDirectory, file), 'utf8');
  const getByteCount = (file: string): number => statSync(path.join(outputDirectory, file)).size;

  const metadata: ExportMetadata = JSON.parse(readText('metadata.json'));
  const { bundle, assets } = metadata.fileMetadata[platform];
  // Assets are named by content hash, so equal files are stored once.
  const assetPaths = [...new Set(assets.map((asset) => asset.path))];
  return {
    bytecodeBytes: getByteCount(bundle),
    totalBytes: [bundle, ...assetPaths].reduce((total, file) => total + getByteCount(file), 0),
    modulePaths: JSON.parse(readText(`${bundle}.map`)).sources,
  };
}

/** Returns one message for each development module in the export and each size limit that it exceeds. */
export function findExportErrors(platform: Platform, platformExport: PlatformExport): string[] {
  const { bytecodeBytes, totalBytes, modulePaths } = platformExport;
  const errors = modulePaths
    .filter((modulePath) => DEVELOPMENT_MODULE_PATH.test(modulePath))
    .map((modulePath) => `The bundle holds the development module ${modulePath}`);
  // Without this, a change in the source map's path format would make the filter above pass any bundle.
  if (!modulePaths.includes('/index.ts')) errors.push('The source map does not list the entry point /index.ts');
  if (platform === 'android' && bytecodeBytes > MAX_ANDROID_BYTECODE_BYTES) {
    errors.push(`The bytecode has ${bytecodeBytes} bytes; the limit is ${MAX_ANDROID_BYTECODE_BYTES}`);
  }
  if (platform === 'android' && totalBytes > MAX_ANDROID_TOTAL_BYTES) {
    errors.push(`The export has ${totalBytes} bytes; the limit is ${MAX_ANDROID_TOTAL_BYTES}`);
  }
  return errors.map((error) => `${platform}: ${error}`);
}
