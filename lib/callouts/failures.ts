import { ApiError, DisplayableError, getErrorMessage } from '../api/errors';
import type { LocalCallout } from './local-callout';

/** These 4xx statuses concern the session or the connection, not the callout. */
const TRANSIENT_STATUSES = [401, 408, 429];

/** A problem with one photo that only the callout's author can fix. */
export class RejectedPhotoError extends DisplayableError {
  constructor(photoIndex: number, reason: string) {
    super(`Photo ${photoIndex + 1}: ${reason}`);
  }
}

export function isRejection(error: unknown): boolean {
  if (error instanceof RejectedPhotoError) return true;
  return (
    error instanceof ApiError && error.status >= 400 && error.status < 500 && !TRANSIENT_STATUSES.includes(error.status)
  );
}

/** The state of a callout after an attempt to send it threw `error`. */
export function getStateAfterError(error: unknown): Pick<LocalCallout, 'syncState' | 'failure'> {
  const kind = error instanceof ApiError ? error.kind : undefined;
  if (kind === 'offline') return { syncState: 'pending', failure: null };
  const message = kind === 'timeout' ? 'The signal was too weak to finish sending.' : getErrorMessage(error);
  return { syncState: 'failed', failure: { message, isRejected: isRejection(error) } };
}
