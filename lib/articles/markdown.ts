const MEDIA_PATH_PREFIX = '/media/';

export interface TextSelection {
  start: number;
  end: number;
}

export function toMediaUrl(mediaId: string): string {
  return MEDIA_PATH_PREFIX + mediaId;
}

export function toMediaId(mediaUrl: string): string {
  return mediaUrl.slice(MEDIA_PATH_PREFIX.length);
}

/** True for a path of our own server's media. No other image is loaded, so an article cannot track its readers. */
export function isOwnMediaUrl(url: string): boolean {
  return /^\/media\/[\da-f-]{36}$/.test(url);
}

export function isAllowedLink(url: string): boolean {
  return /^(https?:\/\/|mailto:|tel:)/i.test(url);
}

/** Makes the selection bold, or inserts a bold word to overwrite. */
export function applyBold(text: string, { start, end }: TextSelection): string {
  // Markdown ignores markers that touch a space on their inner side.
  const boldText = text.slice(start, end).replace(/\S(?:.*\S)?/g, '**$&**') || '**bold**';
  return text.slice(0, start) + boldText + text.slice(end);
}

/** Starts each selected line with `prefix`, in the place of its heading or list marker. */
export function applyLinePrefix(text: string, { start, end }: TextSelection, prefix: string): string {
  const lineStart = text.slice(0, start).lastIndexOf('\n') + 1;
  const lineEnd = `${text}\n`.indexOf('\n', Math.min(end, text.length));
  const lines = text.slice(lineStart, lineEnd).replace(/^(?:(?:#+|-|\d+\.) )?/gm, prefix);
  return text.slice(0, lineStart) + lines + text.slice(lineEnd);
}

/** Inserts an image as a paragraph of its own, after the selection. */
export function insertImage(text: string, { end }: TextSelection, mediaUrl: string): string {
  return [text.slice(0, end).trimEnd(), `![Picture](${mediaUrl})`, text.slice(end).trimStart()]
    .join('\n\n')
    .trimStart();
}
