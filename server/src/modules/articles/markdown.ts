const MEDIA_PATH_PATTERN = /(?<![\w./])\/media\/([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})/g;
const EXCERPT_LENGTH = 160;

/** How much of a body `buildExcerpt` reads. */
export const EXCERPT_SOURCE_LENGTH = 1000;

/** The ids of this server's media that `body` refers to, without duplicates. */
export function listMediaIds(body: string): string[] {
  return [...new Set(Array.from(body.matchAll(MEDIA_PATH_PATTERN), ([, id = '']) => id))];
}

/** The start of `body` as one line of plain text, without its headings and images. */
export function buildExcerpt(body: string): string {
  const text = body
    .slice(0, EXCERPT_SOURCE_LENGTH)
    .replaceAll(/!\[[^\]]*\]\([^)]*\)/g, '')
    .replaceAll(/\[([^\]]*)\]\([^)]*\)/g, '$1')
    .replaceAll(/^(#{1,6} |\||---).*$/gm, '')
    .replaceAll(/^ *([>*-]|\d+\.) /gm, '')
    .replaceAll(/[*`]|~~/g, '')
    .replaceAll(/\s+/g, ' ')
    .trim();
  return text.length > EXCERPT_LENGTH ? `${text.slice(0, EXCERPT_LENGTH).toWellFormed().replace(/ \S*$/, '')}…` : text;
}
