// Exports the production entry for both platforms, then checks its modules and size. Run with `npm run export:check`.
import { runCommand } from '../guide/command';
import { formatMegabytes } from '../guide/report';
import { exportApp, findExportErrors, PLATFORMS, readPlatformExport } from './appExport';

const OUTPUT_DIRECTORY = 'dist/export';

runCommand(async () => {
  exportApp(PLATFORMS, OUTPUT_DIRECTORY);
  const errors: string[] = [];
  for (const platform of PLATFORMS) {
    const platformExport = readPlatformExport(OUTPUT_DIRECTORY, platform);
    const { bytecodeBytes, totalBytes, modulePaths } = platformExport;
    console.log(
      `${platform}: ${modulePaths.length} modules, bytecode ${formatMegabytes(bytecodeBytes)}, ` +
        `${formatMegabytes(totalBytes)} in all`,
    );
    errors.push(...findExportErrors(platform, platformExport));
  }
  if (errors.length > 0) throw new Error(errors.join('\n'));
});
