import { UserFacingError } from '@cycling/core/errors';

import { unescapeXml } from './escapeXml';

const MAX_DEPTH = 64;
/** More than a ride file within the size limit holds. */
const MAX_TAG_COUNT = 10_000_000;
const MAX_TAG_LENGTH = 20_000;
const MAX_TEXT_LENGTH = 100_000;

const EXCLAMATION_MARK = 33;
const SLASH = 47;
const QUESTION_MARK = 63;

/** Names are in lower case and have no namespace prefix: `<ns3:Watts>` is `watts`. */
export interface XmlHandler {
  /** `attributeText` is the input of `parseAttributes`. The root's `parentName` is empty. */
  openElement(name: string, attributeText: string, parentName: string): void;
  /** `text` is the trimmed text after the element's last child. */
  closeElement(name: string, text: string, parentName: string): void;
}

function normalizeName(qualifiedName: string): string {
  return qualifiedName.slice(qualifiedName.indexOf(':') + 1).toLowerCase();
}

/** Attribute values by lower-case name, without namespace prefixes. */
export function parseAttributes(attributeText: string): Record<string, string> {
  const attributes: Record<string, string> = Object.create(null);
  const pattern = /([^\s="']+)(?:\s*=\s*(?:"([^"]*)"|'([^']*)'))?/g;
  for (let match = pattern.exec(attributeText); match; match = pattern.exec(attributeText)) {
    const value = match[2] ?? match[3];
    if (value !== undefined) attributes[normalizeName(match[1]!)] = unescapeXml(value);
  }
  return attributes;
}

export function createXmlError(message: string): UserFacingError {
  return new UserFacingError(message, 'The file is damaged: its XML cannot be read.');
}

/** The end of a comment, CDATA section, processing instruction or declaration; −1 if it has none. */
function findMarkupEnd(xml: string, offset: number): number {
  const terminator = xml.startsWith('<!--', offset)
    ? '-->'
    : xml.startsWith('<![CDATA[', offset)
      ? ']]>'
      : '>';
  const terminatorOffset = xml.indexOf(terminator, offset);
  return terminatorOffset < 0 ? -1 : terminatorOffset + terminator.length;
}

/**
 * Reports the elements of `xml` in one pass and builds no tree, so memory does not grow with the
 * document. Returns false when the text ends before its root element does.
 */
export function scanXml(xml: string, handler: XmlHandler): boolean {
  const tagPattern = new RegExp(
    `</?([^\\s<>/"']+)([\\s/](?:[^<>"']|"[^"]*"|'[^']*'){0,${MAX_TAG_LENGTH}})?>`,
    'y',
  );
  const parentNames: string[] = [];
  let currentName = '';
  let cdataText = '';
  let textOffset = 0;
  let tagCount = 0;
  const readText = (endOffset: number): string =>
    cdataText +
    unescapeXml(xml.slice(textOffset, Math.min(endOffset, textOffset + MAX_TEXT_LENGTH)));

  for (let offset = xml.indexOf('<'); offset >= 0; offset = xml.indexOf('<', textOffset)) {
    if (++tagCount > MAX_TAG_COUNT)
      throw createXmlError(`tagCount must be at most ${MAX_TAG_COUNT}`);
    const marker = xml.charCodeAt(offset + 1);
    if (marker === EXCLAMATION_MARK || marker === QUESTION_MARK) {
      const endOffset = findMarkupEnd(xml, offset);
      if (endOffset < 0) return false;
      if (cdataText.length < MAX_TEXT_LENGTH) {
        const isCdata = xml.startsWith('<![CDATA[', offset);
        cdataText = readText(offset) + (isCdata ? xml.slice(offset + 9, endOffset - 3) : '');
      }
      textOffset = endOffset;
      continue;
    }

    tagPattern.lastIndex = offset;
    const tag = tagPattern.exec(xml);
    if (!tag && !xml.includes('>', offset)) return false;
    if (!tag || tag[0].length > MAX_TAG_LENGTH)
      throw createXmlError(`malformed tag at offset ${offset}`);
    const name = normalizeName(tag[1]!);
    const isEndTag = marker === SLASH;
    if (!isEndTag) {
      if (parentNames.push(currentName) > MAX_DEPTH) {
        throw createXmlError(`element depth must be at most ${MAX_DEPTH}`);
      }
      handler.openElement(name, tag[2] ?? '', currentName);
      currentName = name;
    }
    if (isEndTag || xml.charCodeAt(tagPattern.lastIndex - 2) === SLASH) {
      if (name !== currentName) {
        throw createXmlError(`expected </${currentName}> at offset ${offset}, received </${name}>`);
      }
      currentName = parentNames.pop() ?? '';
      handler.closeElement(name, isEndTag ? readText(offset).trim() : '', currentName);
      if (parentNames.length === 0) return true;
    }
    cdataText = '';
    textOffset = tagPattern.lastIndex;
  }
  return false;
}
