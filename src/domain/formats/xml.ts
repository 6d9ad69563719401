import { parse, type TNode } from 'txml/txml';
import { Refusal } from '../../utils/refusal';
import type { Sliced } from '../../utils/sliced';

export type XmlElement = TNode;

/** A document whose many repeated elements were read one at a time and left out of its tree. */
export interface BulkXml<Item> {
  root: XmlElement;
  /** What was read from the repeated elements directly inside that one. */
  itemsIn(parent: XmlElement): Item[];
}

const CHARACTERS_PER_SLICE = 200_000;
const PLACEHOLDER = 'bulk-items';
// txml would otherwise treat GPX's `link` as HTML's, which has no children.
const NO_TAGS: string[] = [];

const plainName = (tagName: string): string => tagName.slice(tagName.indexOf(':') + 1).toLowerCase();

/** In lower case and without its namespace prefix. Every name that this module takes is spelt that way. */
export const nameOf = (element: XmlElement): string => plainName(element.tagName);

export function childrenOf(parent: XmlElement | undefined, name?: string): XmlElement[] {
  return (parent?.children ?? []).filter(
    (child): child is XmlElement => typeof child !== 'string' && (!name || nameOf(child) === name),
  );
}

/** The first element down that path of names. */
export function childOf(parent: XmlElement | undefined, ...path: string[]): XmlElement | undefined {
  return path.reduce<XmlElement | undefined>((element, name) => childrenOf(element, name)[0], parent);
}

export function textOf(element: XmlElement | undefined): string {
  if (!element) return '';
  const { children } = element;
  if (children.length === 1 && typeof children[0] === 'string') return children[0].trim();
  return children
    .filter((child) => typeof child === 'string')
    .join(' ')
    .trim();
}

/** Visits every element below that one, in the file's order. */
export function visitBelow<Target>(
  { children }: XmlElement,
  target: Target,
  visit: (target: Target, name: string, element: XmlElement) => void,
): void {
  for (let index = 0; index < children.length; index++) {
    const child = children[index];
    if (typeof child === 'string') continue;
    visit(target, plainName(child.tagName), child);
    if (child.children.length > 1 || typeof child.children[0] === 'object') visitBelow(child, target, visit);
  }
}

/** Finds start tags whose name fits a pattern, passing over comments and CDATA. */
function startTagFinder(text: string, namePattern: string): (from: number) => RegExpExecArray | null {
  const pattern = new RegExp(`<(?:(${namePattern})(?![^\\s/>])|!--|!\\[CDATA\\[)`, 'gi');
  return (from) => {
    for (let position = from; position >= 0;) {
      pattern.lastIndex = position;
      const match = pattern.exec(text);
      if (!match || match[1]) return match;
      position = text.indexOf(match[0] === '<!--' ? '-->' : ']]>', match.index);
    }
    return null;
  };
}

const rootTagIn = (text: string): RegExpExecArray | null => startTagFinder(text, '[a-z_][\\w.:-]*')(0);

/** Says what kind of document this is without parsing it. Empty if it has no element. */
export const rootNameOf = (text: string): string => plainName(rootTagIn(text)?.[1] ?? '');

/** txml accepts a cut-off file silently, and never returns from a `script` or `style` that stays open. */
function startOfWholeRoot(text: string): number {
  const root = rootTagIn(text);
  if (!root) throw new Refusal('files.damaged');
  const closesAt = text.lastIndexOf(`</${root[1]}`);
  const closes = closesAt >= 0 && /^\s*>/.test(text.slice(closesAt + root[1].length + 2));
  if (!closes && text[text.indexOf('>', root.index) - 1] !== '/') throw new Refusal('files.cutOff');
  for (const name of ['script', 'style']) {
    if (!text.includes(`<${name}`)) continue;
    const tail = text.slice(text.lastIndexOf(`</${name}>`) + 1);
    if (new RegExp(`<${name}(>|[\\s=/][^<>]*(<|[^/<>]>)|[\\s=]>)`).test(tail))
      throw new Refusal('files.damaged');
  }
  return root.index;
}

function elementAt(text: string, pos: number, decodeEntities = true): XmlElement & { pos: number } {
  const options = { pos, decodeEntities, parseNode: true, setPos: true, selfClosingTags: NO_TAGS };
  let element;
  try {
    // With `parseNode` txml gives one element, which its types do not say.
    element = parse(text, options) as unknown as XmlElement & { pos: number };
  } catch (cause) {
    throw new Refusal('files.damaged', {}, { cause });
  }
  if (element.pos <= pos) throw new Refusal('files.damaged');
  return element;
}

/** The root element. A document that is cut off or damaged is refused. */
export function parseXml(text: string): XmlElement {
  return elementAt(text, startOfWholeRoot(text));
}

/** Parses a document that is mostly elements of `bulkNames`, without ever holding a tree of them all. */
export function* parseBulkXml<Item>(
  text: string,
  bulkNames: readonly string[],
  read: (element: XmlElement) => Item,
): Sliced<BulkXml<Item>> {
  const findFrom = startTagFinder(text, `(?:[\\w.-]+:)?(?:${bulkNames.join('|')})`);
  const lastEntityAt = text.lastIndexOf('&');
  const runs: Item[][] = [];
  let run: Item[] = [];
  let outline = '';
  let position = startOfWholeRoot(text);
  let sliceEnd = CHARACTERS_PER_SLICE;
  for (let match = findFrom(position); match; match = findFrom(position)) {
    if (runs.length === 0 || text.indexOf('<', position) < match.index) {
      outline += `${text.slice(position, match.index)}<${PLACEHOLDER} run="${runs.length}"/>`;
      runs.push((run = []));
    }
    const element = elementAt(text, match.index, match.index < lastEntityAt);
    run.push(read(element));
    position = element.pos;
    if (position < sliceEnd) continue;
    sliceEnd = position + CHARACTERS_PER_SLICE;
    yield position / text.length;
  }
  return {
    root: elementAt(outline + text.slice(position), 0),
    itemsIn(parent) {
      const own = childrenOf(parent, PLACEHOLDER).map(({ attributes }) => runs[Number(attributes.run)] ?? []);
      return own.length === 1 ? own[0] : own.flat();
    },
  };
}

/** For an element's text or a quoted attribute. Characters that XML cannot hold are dropped. */
export function escapeXml(text: string): string {
  return text
    .replace(/[^\t\n\r\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu, '')
    .replace(/[<>&"']/g, (character) => `&#${character.charCodeAt(0)};`);
}
