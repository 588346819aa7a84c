import { strFromU8, strToU8, type Unzipped } from 'fflate';

// read-excel-file exposes no number formats, and a phone or reference often has its leading zeros only in one.

/** Quoted text, an escaped character, or any other single character of a format code. */
const FORMAT_TOKEN_PATTERN = /"[^"]*"|\\.|./g;
const MASK_TOKEN_PATTERN = /^([0# ()+-]$|["\\].)/;
const INTEGER_CELL_PATTERN = /<c ([^>]*)><v>(\d+)<\/v><\/c>/g;

/** The tokens of a format with only digit placeholders and literals, such as `00000` or `0#" "##" "##`. */
type DigitMask = string[];

export function isSheetPath(path: string): boolean {
  return /^xl\/worksheets\/[^/]+\.xml$/.test(path);
}

/** The sheets of `files`, with each integer that has a digit mask replaced by the text that it displays. */
export function applyDigitMasks(files: Unzipped): Unzipped {
  const masks = listDigitMasks(strFromU8(files['xl/styles.xml'] ?? new Uint8Array()));
  if (!masks.some(Boolean)) return {};

  function replaceCell(cellXml: string, attributes: string, digits: string): string {
    const mask = masks[Number(readAttribute(attributes, 's'))];
    if (!mask || (readAttribute(attributes, 't') ?? 'n') !== 'n') return cellXml;
    return `<c ${attributes.replace('t="n"', '')} t="str"><v>${formatDigits(digits, mask)}</v></c>`;
  }

  const sheets = Object.entries(files).filter(([path]) => isSheetPath(path));
  return Object.fromEntries(
    sheets.map(([path, bytes]) => [path, strToU8(strFromU8(bytes).replaceAll(INTEGER_CELL_PATTERN, replaceCell))]),
  );
}

/** By style index. */
function listDigitMasks(stylesXml: string): (DigitMask | undefined)[] {
  const masksByFormatId = new Map(
    listTags(stylesXml, 'numFmts', 'numFmt').map((tag) => [
      readAttribute(tag, 'numFmtId'),
      parseDigitMask(readAttribute(tag, 'formatCode') ?? ''),
    ]),
  );
  return listTags(stylesXml, 'cellXfs', 'xf').map((tag) => masksByFormatId.get(readAttribute(tag, 'numFmtId')));
}

/** `formatCode` is XML-escaped, and its literals stay so. */
function parseDigitMask(formatCode: string): DigitMask | undefined {
  const tokens = formatCode.replaceAll('&quot;', '"').match(FORMAT_TOKEN_PATTERN) ?? [];
  return tokens.some(isPlaceholder) && tokens.every((token) => MASK_TOKEN_PATTERN.test(token)) ? tokens : undefined;
}

/** Fills the placeholders from the right. The first one takes the digits that remain. */
function formatDigits(digits: string, mask: DigitMask): string {
  const remainingDigits = [...digits];
  const firstPlaceholderIndex = mask.findIndex(isPlaceholder);
  return mask.reduceRight((text, token, index) => {
    if (!isPlaceholder(token)) return token.replaceAll(/^\\|"/g, '') + text;
    const filledText = remainingDigits.splice(index === firstPlaceholderIndex ? 0 : -1).join('');
    return (filledText || token.replace('#', '')) + text;
  }, '');
}

function isPlaceholder(token: string): boolean {
  return token === '0' || token === '#';
}

/** The opening `tagName` tags inside the element `parentName`. */
function listTags(xml: string, parentName: string, tagName: string): string[] {
  const parentXml = xml.match(new RegExp(`<${parentName}[ >].*?</${parentName}>`, 's'))?.[0] ?? '';
  return parentXml.match(new RegExp(`<${tagName}\\b[^>]*>`, 'g')) ?? [];
}

function readAttribute(tag: string, name: string): string | undefined {
  return tag.match(new RegExp(`\\b${name}="([^"]*)"`))?.[1];
}
