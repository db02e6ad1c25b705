import { DOMParser, type Element, onWarningStopParsing, ParseError } from '@xmldom/xmldom';

import type { ContentReader } from '../content/contentReader';

const SVG_NAMESPACE = 'http://www.w3.org/2000/svg';

/** The renderer loads no fonts and no other files, so that the output is the same on every machine. */
const UNSUPPORTED_TAG_NAMES = ['text', 'image', 'foreignObject'];

export type SvgFile = {
  file: string;
  text: string;
  root: Element;
  /** The `id` of each element, including duplicates. */
  definedIds: string[];
  /** The targets of `href="#id"` and `url(#id)`. */
  referencedIds: Set<string>;
};

/** Returns the parsed file, or undefined after reporting that it is malformed. */
export function readSvg(reader: ContentReader, file: string): SvgFile | undefined {
  const text = reader.readText(file);
  if (text === undefined) return undefined;
  const root = parseRootElement(reader, file, text);
  if (!root) return undefined;
  if (root.localName !== 'svg' || root.namespaceURI !== SVG_NAMESPACE) {
    reader.reportError(file, [], `Expected the root element <svg xmlns="${SVG_NAMESPACE}">`);
    return undefined;
  }

  const elements = [root, ...root.getElementsByTagName('*')];
  for (const { tagName, lineNumber } of elements.filter(({ tagName }) => UNSUPPORTED_TAG_NAMES.includes(tagName))) {
    reader.reportError(file, [], `<${tagName}> at line ${lineNumber} is not rendered; draw it with shapes`);
  }
  return {
    file,
    text,
    root,
    definedIds: elements.flatMap((element) => element.getAttribute('id') ?? []),
    referencedIds: new Set(elements.flatMap(listReferencedIds)),
  };
}

function parseRootElement(reader: ContentReader, file: string, text: string): Element | undefined {
  try {
    const parser = new DOMParser({ onError: onWarningStopParsing });
    return parser.parseFromString(text, 'text/xml').documentElement ?? undefined;
  } catch (error) {
    if (!(error instanceof ParseError)) throw error;
    const cause = error.message.replace(/^Reporting \w+ "(.*)" caused .*$/s, '$1');
    reader.reportError(file, [], `Malformed SVG near line ${error.locator?.lineNumber || 1}: ${cause}`);
    return undefined;
  }
}

function listReferencedIds(element: Element): string[] {
  const attributes = [...element.attributes];
  const hrefs = attributes.filter(({ localName }) => localName === 'href').map(({ value }) => value.replace(/^#/, ''));
  const styleSheet = element.tagName === 'style' ? element.textContent : '';
  const styles = [styleSheet, ...attributes.map(({ value }) => value)].join(' ');
  const urls = [...styles.matchAll(/url\(\s*['"]?#([^'")\s]+)/g)].flatMap((match) => match[1] ?? []);
  return [...hrefs, ...urls];
}
