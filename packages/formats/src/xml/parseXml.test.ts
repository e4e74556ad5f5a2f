import { assertSurvivesMutation } from '@cycling/test/support/mutations';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { decodeText, encodeText } from '../text';
import { escapeXml } from './escapeXml';
import { findChild, parseXml } from './parseXml';

const DOCUMENT = `  <?xml version="1.0"?><!DOCTYPE a [<!ENTITY e "x">]>
<Root><!-- <b> --><ns:Step PowerLow ="0.3" note='a > b'/><name>A &amp; <![CDATA[<B>]]> &#x1F6B4;&e;</name></Root>`;

test('parseXml normalizes names, and resolves CDATA and references but no DTD entity', () => {
  const root = parseXml(DOCUMENT);
  expect(root.name).toBe('root');
  expect(findChild(root, 'step').attributes).toEqual({ powerlow: '0.3', note: 'a > b' });
  expect(findChild(root, 'name').text).toBe('A & <B> 🚴&e;');
});

test.each([
  ['text', 'no complete root'],
  ['<a><b>', 'no complete root'],
  ['<a></b>', 'expected </a>'],
  ['<a>1 < 2</a>', 'malformed tag'],
  ['<a>'.repeat(100), 'depth must be at most 64'],
  [`<a ${'b'.repeat(1_000_000)}>`, 'malformed tag'],
  [`<a>${'<b/>'.repeat(100_000)}</a>`, 'elementCount must be at most'],
])('parseXml refuses invalid document %#', (xml, expectedMessage) => {
  expect(() => parseXml(xml)).toThrow(expectedMessage);
});

test('escapeXml drops characters that XML forbids', () => {
  expect(escapeXml('a\u0000\u001B\uD800🚴')).toBe('a🚴');
});

test('any printable text survives escapeXml and parseXml', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: 'grapheme' })), (text) => {
      const root = parseXml(`<a b="${escapeXml(text)}">${escapeXml(text)}</a>`);
      expect([root.attributes.b, root.text]).toEqual([text, text.trim()]);
    }),
  );
});

test('mutated XML gives a result or a UserFacingError', () =>
  assertSurvivesMutation(encodeText(DOCUMENT), (bytes) => parseXml(decodeText(bytes))));
