import { defineRoute } from '../../http/route.ts';
import { refreshTokenSchema, requestCodeSchema, tokenPairSchema, verifyCodeSchema } from './schemas.ts';
import { refreshSession, signOut } from './sessions.ts';
import { sendSignInCode, verifySignInCode } from './sign-in.ts';

export const authRoutes = [
  defineRoute({
    method: 'post',
    path: '/auth/request',
    operationId: 'requestSignInCode',
    summary: 'E-mail a one-time code to an active employee',
    access: 'public',
    body: requestCodeSchema,
    handle: ({ context, body, ipAddress }) => sendSignInCode(context, body.email, ipAddress),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/verify',
    operationId: 'verifySignInCode',
    summary: 'Exchange a code for tokens',
    access: 'public',
    body: verifyCodeSchema,
    response: tokenPairSchema,
    handle: ({ context, body, ipAddress }) => verifySignInCode(context, body, ipAddress),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/refresh',
    operationId: 'refreshSession',
    summary: 'Exchange a refresh token for new tokens',
    access: 'public',
    body: refreshTokenSchema,
    response: tokenPairSchema,
    handle: ({ context, body }) => refreshSession(context, body.refreshToken),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/sign-out',
    operationId: 'signOut',
    summary: 'End the session of a refresh token',
    access: 'public',
    body: refreshTokenSchema,
    handle: ({ context, body }) => signOut(context, body.refreshToken),
  }),
];
