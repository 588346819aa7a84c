import type { Request } from 'express';
import type { Context, RequestContext } from '../context.ts';
import { authenticateAccessToken } from '../modules/auth/sessions.ts';
import { hasRole, type Role } from '../modules/employees/access.ts';
import { createForbiddenError } from './errors.ts';

export async function authorizeRequest(
  context: Context,
  request: Request,
  requiredRole: Role,
): Promise<RequestContext> {
  const accessToken = request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
  const actor = await authenticateAccessToken(context, accessToken);
  if (!hasRole(actor, requiredRole)) throw createForbiddenError();
  return { ...context, actor };
}
