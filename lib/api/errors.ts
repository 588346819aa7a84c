import { isAxiosError } from 'axios';
import type { Schemas } from './types';

const CONNECTION_REQUIRED = 'Connection required';
const UNEXPECTED_ERROR = 'Something went wrong. Try again.';

/** `offline` and `timeout` got no response, so the server may or may not have applied the request. */
type ApiErrorKind = 'offline' | 'timeout' | 'response';

/** An error whose `message` is written for users. */
export class DisplayableError extends Error {}

export class ApiError extends DisplayableError {
  readonly kind: ApiErrorKind;
  /** 0 without a response. */
  readonly status: number;
  readonly code: string;
  readonly fieldErrors: Record<string, string>;

  constructor(kind: ApiErrorKind, status = 0, body: Partial<Schemas['ApiError']> = {}) {
    super(body.message ?? (kind === 'response' ? UNEXPECTED_ERROR : CONNECTION_REQUIRED));
    this.kind = kind;
    this.status = status;
    this.code = body.code ?? kind;
    this.fieldErrors = body.fieldErrors ?? {};
  }
}

/** Converts an axios failure. The result drops the request, whose headers hold the access token. */
export function toApiError(error: unknown): unknown {
  if (!isAxiosError<Partial<Schemas['ApiError']>>(error)) return error;
  if (error.response) {
    const { status, data: rawData } = error.response;
    const data = rawData instanceof ArrayBuffer ? parseBinaryBody(rawData) : rawData;
    return new ApiError('response', status, typeof data?.code === 'string' ? data : {});
  }
  return new ApiError(error.code === 'ERR_NETWORK' ? 'offline' : 'timeout');
}

/** The error body of a download arrives as bytes. Returns an empty object when it is not JSON. */
function parseBinaryBody(bytes: ArrayBuffer): Partial<Schemas['ApiError']> {
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    return {};
  }
}

export function isConnectionError(error: unknown): boolean {
  return error instanceof ApiError && error.kind !== 'response';
}

export function hasErrorStatus(error: unknown, ...statuses: number[]): error is ApiError {
  return error instanceof ApiError && statuses.includes(error.status);
}

export function getErrorMessage(error: unknown): string {
  return error instanceof DisplayableError ? error.message : UNEXPECTED_ERROR;
}
