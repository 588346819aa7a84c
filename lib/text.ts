const MAX_FILE_NAME_BYTES = 255;

/** `1 job`, `3 jobs` */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Joins the parts that are present: `LAD-014 · Access`. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function getInitials(name: string): string {
  const words = name.trim().split(/\s+/);
  const outerWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  return outerWords.map((word = '') => [...word][0]?.toUpperCase()).join('');
}

/** Replaces the characters that a file system forbids or reads as a path, and shortens a name that it would refuse. */
export function toSafeFileName(fileName: string): string {
  // expo-file-system leaves `[`, `]` and `^` unescaped in a URI, which java.net.URI rejects on Android.
  const safeName = fileName.replace(/[/\\:*?"<>|%#[\]^\n\r\t]/g, '-').replace(/^\.+/, '') || 'file';
  const extension = /\.\w{1,10}$/.exec(safeName)?.[0] ?? '';
  const stemCharacters = [...safeName.slice(0, safeName.length - extension.length)];
  while (new TextEncoder().encode(stemCharacters.join('') + extension).length > MAX_FILE_NAME_BYTES)
    stemCharacters.pop();
  return stemCharacters.join('') + extension;
}
