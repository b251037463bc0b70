import { normalizeFiscalText } from '@carreta/domain/ebilling/validation';

// These functions write XML in its canonical form (C14N 1.0), so that it is signed without being parsed.

/** Serialized XML. A falsy value stands for an optional element that is left out. */
export type XmlChild = string | false | null | undefined;

/** Attributes are written unescaped, in the given order. C14N expects namespaces first, then sorted names. */
export function writeElement(
  name: string,
  children: readonly XmlChild[],
  attributes: Record<string, string> = {},
): string {
  const attributeText = Object.entries(attributes)
    .map(([attribute, value]) => ` ${attribute}="${value}"`)
    .join('');
  return `<${name}${attributeText}>${children.filter(Boolean).join('')}</${name}>`;
}

export function writeText(name: string, value: string | number): string {
  const text = normalizeFiscalText(String(value));
  return `<${name}>${text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;')}</${name}>`;
}

export interface XmlDocument {
  rootName: string;
  namespace: string;
  children: XmlChild[];
}
