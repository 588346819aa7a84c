import type { Schemas } from '../api/types';

/** The first sentence of the comments, or else the client's name. */
export function getCalloutTitle({ comments, clientName }: Pick<Schemas['Callout'], 'comments' | 'clientName'>): string {
  return comments.trim().split(/\.(?:\s|$)|\n/)[0] || clientName;
}
