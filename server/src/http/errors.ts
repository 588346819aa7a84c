import { z } from 'zod';

export const errorSchema = z
  .object({
    code: z.string(),
    message: z.string().describe('Text to show to the user.'),
    fieldErrors: z.record(z.string(), z.string()).optional().describe('One message for each invalid field.'),
  })
  .meta({ id: 'ApiError' });

/** An error response. Users see `message` and `fieldErrors`. */
export class ApiError extends Error {
  readonly status: number;
  readonly body: z.output<typeof errorSchema>;

  constructor(status: number, body: z.output<typeof errorSchema>) {
    super(body.message);
    this.status = status;
    this.body = body;
  }
}

export function createForbiddenError(message = 'Your role does not allow this.'): ApiError {
  return new ApiError(403, { code: 'forbidden', message });
}

/** Also used for a record that the caller may not see. */
export function createNotFoundError(recordName: string): ApiError {
  return new ApiError(404, { code: 'not_found', message: `This ${recordName} was not found.` });
}

export function createConflictError(code: string, message: string): ApiError {
  return new ApiError(409, { code, message });
}

export function createFieldError(fieldName: string, message: string, code = 'invalid_input'): ApiError {
  return new ApiError(422, { code, message, fieldErrors: { [fieldName]: message } });
}

export function createUnavailableError(code: string, message: string): ApiError {
  return new ApiError(503, { code, message });
}
