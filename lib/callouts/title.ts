import type { Schemas } from '../api/types';

const MAX_TITLE_LENGTH = 80;

/** The first sentence of the comments, shortened if needed, or else the client's name. */
export function getCalloutTitle({ comments, clientName }: Pick<Schemas['Callout'], 'comments' | 'clientName'>): string {
  const characters = [...(comments.trim().split(/\.(?:\s|$)|\n/)[0] ?? '')];
  if (characters.length > MAX_TITLE_LENGTH) return `${characters.slice(0, MAX_TITLE_LENGTH).join('').trimEnd()}…`;
  return characters.join('') || clientName;
}
