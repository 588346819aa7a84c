import { ApiError } from '../../http/errors.ts';

export function createStaffOnlyError(): ApiError {
  return new ApiError(403, { code: 'staff_only', message: 'Access reserved to company staff' });
}

export function createUnauthorizedError(): ApiError {
  return new ApiError(401, { code: 'unauthorized', message: 'Your session has ended. Sign in again.' });
}
