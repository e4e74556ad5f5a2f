import { createXmlError, parseAttributes, scanXml } from './scanXml';

const MAX_ELEMENT_COUNT = 100_000;

/** Element and attribute names are in lower case and have no namespace prefix. */
export interface XmlElement {
  readonly name: string;
  readonly attributes: Readonly<Record<string, string>>;
  readonly children: XmlElement[];
  /** Trimmed, with entities and CDATA resolved. */
  text: string;
}

/** The root element of a small, complete document. Ride files go through `scanXml`. */
export function parseXml(xml: string): XmlElement {
  const document: XmlElement = { name: '', attributes: {}, children: [], text: '' };
  const openElements = [document];
  let elementCount = 0;
  const isComplete = scanXml(xml, {
    openElement: (name, attributeText) => {
      if (++elementCount > MAX_ELEMENT_COUNT) {
        throw createXmlError(`elementCount must be at most ${MAX_ELEMENT_COUNT}`);
      }
      const element = { name, attributes: parseAttributes(attributeText), children: [], text: '' };
      openElements.at(-1)!.children.push(element);
      openElements.push(element);
    },
    closeElement: (_name, text) => {
      openElements.pop()!.text = text;
    },
  });
  const [root] = document.children;
  if (!isComplete || !root) throw createXmlError('xml has no complete root element');
  return root;
}

export function findChild(element: XmlElement, name: string): XmlElement | undefined {
  return element.children.find((child) => child.name === name);
}
