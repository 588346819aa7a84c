import { createHash, createHmac, hkdfSync, randomBytes, randomInt, type webcrypto } from 'node:crypto';
import { errors, jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import type { Context } from '../../context.ts';

const ACCESS_TOKEN_LIFETIME_SECONDS = 15 * 60;

interface AccessTokenClaims {
  sid: string;
  exp: number;
}

export interface SigningKeys {
  accessToken: webcrypto.CryptoKey;
  signInCode: Buffer;
  /** The claims of tokens whose signature `accessToken` has verified. Verification is a tenth of a request's CPU time. */
  verifiedClaims: LRUCache<string, AccessTokenClaims>;
}

export async function deriveSigningKeys(secret: string): Promise<SigningKeys> {
  const deriveKey = (purpose: string) => Buffer.from(hkdfSync('sha256', secret, '', purpose, 32));
  const algorithm = { name: 'HMAC', hash: 'SHA-256' };
  return {
    accessToken: await crypto.subtle.importKey('raw', deriveKey('access-token'), algorithm, false, ['sign', 'verify']),
    signInCode: deriveKey('sign-in-code'),
    verifiedClaims: new LRUCache({ max: 5000 }),
  };
}

export function signAccessToken(
  { clock, signingKeys }: Context,
  employeeId: string,
  sessionId: string,
): Promise<string> {
  const issuedAt = Math.floor(clock.now().getTime() / 1000);
  return new SignJWT({ sid: sessionId })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(employeeId)
    .setIssuedAt(issuedAt)
    .setExpirationTime(issuedAt + ACCESS_TOKEN_LIFETIME_SECONDS)
    .sign(signingKeys.accessToken);
}

/** Returns null for an invalid or expired token. */
export async function readSessionId({ clock, signingKeys }: Context, accessToken: string): Promise<string | null> {
  const claims = signingKeys.verifiedClaims.get(accessToken);
  if (claims) return clock.now().getTime() < claims.exp * 1000 ? claims.sid : null;
  try {
    const options = { algorithms: ['HS256'], currentDate: clock.now() };
    const { payload } = await jwtVerify<AccessTokenClaims>(accessToken, signingKeys.accessToken, options);
    signingKeys.verifiedClaims.set(accessToken, payload);
    return payload.sid;
  } catch (error) {
    if (error instanceof errors.JOSEError) return null;
    throw error;
  }
}

export function generateRefreshToken(): string {
  return randomBytes(32).toString('base64url');
}

export function hashRefreshToken(refreshToken: string): string {
  return createHash('sha256').update(refreshToken).digest('hex');
}

export function generateSignInCode(): string {
  return String(randomInt(1_000_000)).padStart(6, '0');
}

export function hashSignInCode({ signingKeys }: Context, employeeId: string, code: string): string {
  return createHmac('sha256', signingKeys.signInCode).update(`${employeeId}:${code}`).digest('hex');
}
