import path from 'node:path';

import { renderAsync } from '@resvg/resvg-js';
import { XMLSerializer } from '@xmldom/xmldom';
import sharp, { type Sharp } from 'sharp';

import type { ContentReader } from '../content/contentReader';
import { computeSha256 } from '../files';
import type { CatalogEntry, Picture } from './picture';
import { readSvg, type SvgFile } from './readSvg';

const SCENE_WIDTH = 1200;
const SCENE_HEIGHT = 800;
const SCENE_VIEW_BOX = `0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}`;

type SymbolLibrary = {
  /** The children of every symbol file's root, serialized. */
  childrenXml: string;
  filesById: ReadonlyMap<string, string>;
  sha256: string;
  /** False when a symbol file is malformed, so that its ids are unknown. */
  isComplete: boolean;
};

export function readScenes(reader: ContentReader): CatalogEntry[] {
  const library = readSymbolLibrary(reader);
  return reader.listFiles('artwork/scenes', ['.svg']).map((file) => {
    const key = path.parse(file).name;
    return { key, file, picture: readScene(reader, file, key, library) };
  });
}

function readSymbolLibrary(reader: ContentReader): SymbolLibrary {
  const files = reader.listFiles('artwork/symbols', ['.svg']);
  const svgFiles = files.flatMap((file) => readSvg(reader, file) ?? []);
  const filesById = new Map<string, string>();
  for (const svgFile of svgFiles) registerIds(reader, svgFile, filesById);

  const isComplete = svgFiles.length === files.length;
  if (isComplete) svgFiles.forEach((svgFile) => checkReferencedIds(reader, svgFile, filesById));
  const childrenXml = svgFiles.map(serializeChildren).join('');
  return { childrenXml, filesById, isComplete, sha256: computeSha256(svgFiles.map(({ text }) => text).join('')) };
}

function readScene(reader: ContentReader, file: string, key: string, library: SymbolLibrary): Picture | undefined {
  const scene = readSvg(reader, file);
  if (!scene) return undefined;

  const viewBox = scene.root.getAttribute('viewBox') ?? '';
  if (viewBox !== SCENE_VIEW_BOX) {
    reader.reportError(file, ['viewBox'], `Expected "${SCENE_VIEW_BOX}", but received "${viewBox}"`);
  }
  const filesById = new Map(library.filesById);
  registerIds(reader, scene, filesById);
  if (library.isComplete) checkReferencedIds(reader, scene, filesById);

  return {
    file,
    photoRef: { key, bundled: true, width: SCENE_WIDTH, height: SCENE_HEIGHT, kind: 'illustration' },
    sourceSha256: computeSha256(library.sha256 + scene.text),
    loadImage: () => rasterizeScene(scene, library),
  };
}

function registerIds(reader: ContentReader, { file, definedIds }: SvgFile, filesById: Map<string, string>): void {
  for (const id of definedIds) {
    const definingFile = filesById.get(id);
    if (definingFile) reader.reportError(file, [], `Duplicate id "${id}": ${definingFile} already defines it`);
    else filesById.set(id, file);
  }
}

function checkReferencedIds(reader: ContentReader, svgFile: SvgFile, filesById: ReadonlyMap<string, string>): void {
  for (const id of svgFile.referencedIds) {
    if (filesById.has(id)) continue;
    reader.reportError(svgFile.file, [], `Unknown symbol "#${id}": not defined in this file or in artwork/symbols/`);
  }
}

async function rasterizeScene(scene: SvgFile, library: SymbolLibrary): Promise<Sharp> {
  const svg = insertSymbols(scene, library);
  const { pixels, width, height } = await renderAsync(svg, {
    background: 'white',
    fitTo: { mode: 'width', value: SCENE_WIDTH },
    font: { loadSystemFonts: false },
  });
  return sharp(pixels, { raw: { width, height, channels: 4 } }).removeAlpha();
}

/** The symbols precede the scene's children, so that the scene's own style sheet overrides theirs. */
function insertSymbols(scene: SvgFile, library: SymbolLibrary): string {
  const serializer = new XMLSerializer();
  const rootAttributes = [...scene.root.attributes].map((attribute) => serializer.serializeToString(attribute));
  return `<svg ${rootAttributes.join(' ')}>${library.childrenXml}${serializeChildren(scene)}</svg>`;
}

function serializeChildren({ root }: SvgFile): string {
  const serializer = new XMLSerializer();
  return [...root.childNodes].map((child) => serializer.serializeToString(child)).join('');
}
