// Renders the launcher icons and the splash mark from assets/icons/source/. Run with `npm run icons:build`.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';
import sharp, { type Sharp } from 'sharp';

import { runCommand } from '../guide/command';

const OUTPUT_DIRECTORY = 'assets/icons';
const SOURCE_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'source');
const CANVAS_SIZE = 1024;
const ICON_MARK_SIZE = 940;
// At this size the mark fits Android's safe zone, a circle of 66 dp on the 108 dp canvas.
const ADAPTIVE_MARK_SIZE = 660;

function renderSource(fileName: string, size: number): Buffer {
  const svg = readFileSync(path.join(SOURCE_DIRECTORY, fileName));
  return new Resvg(svg, { fitTo: { mode: 'width', value: size }, font: { loadSystemFonts: false } }).render().asPng();
}

function createTransparentCanvas(): Sharp {
  return sharp({ create: { width: CANVAS_SIZE, height: CANVAS_SIZE, channels: 4, background: 'transparent' } });
}

async function renderIcons(): Promise<void> {
  const background = renderSource('background.svg', CANVAS_SIZE);
  const iconMark = renderSource('mark.svg', ICON_MARK_SIZE);
  const adaptiveMark = renderSource('mark.svg', ADAPTIVE_MARK_SIZE);
  // linear(0, 255) sets the RGB channels to white and preserves the alpha channel.
  const monochromeMark = await sharp(adaptiveMark).linear(0, 255).toBuffer();

  const imagesByFileName: Record<string, Sharp> = {
    // The App Store rejects an icon with an alpha channel.
    'icon.png': sharp(background)
      .composite([{ input: iconMark }])
      .removeAlpha(),
    'adaptive-background.png': sharp(background),
    'adaptive-foreground.png': createTransparentCanvas().composite([{ input: adaptiveMark }]),
    'adaptive-monochrome.png': createTransparentCanvas().composite([{ input: monochromeMark }]),
    'splash.png': sharp(renderSource('mark.svg', CANVAS_SIZE)),
  };

  for (const [fileName, image] of Object.entries(imagesByFileName)) {
    const outputPath = path.join(OUTPUT_DIRECTORY, fileName);
    await image.png({ compressionLevel: 9 }).toFile(outputPath);
    console.log(`Wrote ${outputPath}`);
  }
}

runCommand(renderIcons);
