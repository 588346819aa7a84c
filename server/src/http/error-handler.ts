import type { ErrorRequestHandler } from 'express';
import pg from 'pg';
import { ApiError, createUnavailableError } from './errors.ts';

const FOREIGN_KEY_VIOLATION = '23503';

export const handleError: ErrorRequestHandler = (error: unknown, request, response, next) => {
  // The phone cancelled a download, which is routine on a weak signal.
  if (response.destroyed && getErrorCode(error) === 'ERR_STREAM_PREMATURE_CLOSE') return;
  if (response.headersSent) {
    next(error);
    return;
  }
  const apiError = toApiError(error);
  if (apiError.status >= 500 && apiError !== error) request.log.error({ err: error }, 'Request failed');
  response.status(apiError.status).json(apiError.body);
};

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof pg.DatabaseError && error.code === FOREIGN_KEY_VIOLATION) {
    return new ApiError(422, { code: 'invalid_reference', message: 'Something you selected no longer exists.' });
  }
  if (hasClientErrorStatus(error)) {
    const message = error.status === 413 ? 'This is too long to send.' : 'The request could not be read.';
    return new ApiError(422, { code: 'invalid_request', message });
  }
  if (isTransientError(error)) {
    return createUnavailableError('service_unavailable', 'The server is busy. Try again in a moment.');
  }
  return new ApiError(500, { code: 'internal_error', message: 'Something went wrong on our side. Try again.' });
}

/** Express and its body parser set `status` on the errors that the request caused. */
function hasClientErrorStatus(error: unknown): error is { status: number } {
  return error instanceof Error && 'status' in error && typeof error.status === 'number' && error.status < 500;
}

function isTransientError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  // SQLSTATE class 08 is a connection exception, 40 a deadlock or serialization failure, 53 an exhausted resource
  // and 57P a shutdown. pg's own errors have no code.
  return (
    /^(08|40|53|57P|ECONN|EPIPE|ETIMEDOUT)/.test(getErrorCode(error)) ||
    /Connection terminated|not queryable|trying to connect/.test(error.message)
  );
}

function getErrorCode(error: unknown): string {
  return error instanceof Error && 'code' in error ? String(error.code) : '';
}
