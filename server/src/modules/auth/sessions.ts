import { addDays } from 'date-fns';
import type { Context } from '../../context.ts';
import { runInTransaction } from '../../db/transaction.ts';
import { publishEvent, SESSION_ENDED_CHANNEL } from '../../realtime/events.ts';
import { getNow } from '../../time/calendar.ts';
import type { Actor } from '../employees/access.ts';
import { createStaffOnlyError, createUnauthorizedError } from './errors.ts';
import type { TokenPair } from './schemas.ts';
import { generateRefreshToken, hashRefreshToken, readSessionId, signAccessToken } from './tokens.ts';

export const SESSION_IDLE_DAYS = 90;

export async function createSession(context: Context, employeeId: string): Promise<TokenPair> {
  const { id: sessionId } = await context.database
    .insertInto('sessions')
    .values({ employeeId, expiresAt: getSessionExpiry(context) })
    .returning('id')
    .executeTakeFirstOrThrow();
  return issueTokens(context, { employeeId, sessionId, generation: 1 });
}

/** Reads the role and `active` on every call, so that a change applies at once. */
export async function authenticateAccessToken(context: Context, accessToken: string): Promise<Actor> {
  const sessionId = await readSessionId(context, accessToken);
  if (!sessionId) throw createUnauthorizedError();
  return context.database
    .selectFrom('sessions')
    .innerJoin('employees', 'employees.id', 'sessions.employeeId')
    .select(['employees.id', 'name', 'role', 'teamKey', 'sessions.id as sessionId'])
    .where('sessions.id', '=', sessionId)
    .where('expiresAt', '>', getNow(context))
    .where('active', '=', true)
    .executeTakeFirstOrThrow(createUnauthorizedError);
}

/**
 * Rotates the refresh token. A token stays valid until a token of a later generation is presented, because the
 * response that carried its successor may have been lost. Presenting it after that ends the session.
 */
export async function refreshSession(outerContext: Context, refreshToken: string): Promise<TokenPair> {
  const tokens = await runInTransaction(outerContext, async (context) => {
    const token = await selectRefreshToken(context, refreshToken)
      .forUpdate('sessions')
      .executeTakeFirstOrThrow(createUnauthorizedError);
    if (!token.active) throw createStaffOnlyError();
    if (token.expiresAt <= getNow(context)) throw createUnauthorizedError();
    if (token.generation < token.usedGeneration) {
      await endSessions(context, { id: token.sessionId });
      return null;
    }

    await context.database
      .updateTable('sessions')
      .set({ usedGeneration: token.generation, expiresAt: getSessionExpiry(context) })
      .where('id', '=', token.sessionId)
      .execute();
    // The other tokens of this generation went out in lost responses; presenting one is reuse.
    await context.database
      .updateTable('refreshTokens')
      .set({ generation: 0 })
      .where('sessionId', '=', token.sessionId)
      .where('generation', '=', token.generation)
      .where('tokenHash', '!=', token.tokenHash)
      .execute();
    return issueTokens(context, { ...token, generation: token.generation + 1 });
  });
  if (!tokens) throw createUnauthorizedError();
  return tokens;
}

export async function signOut(context: Context, refreshToken: string): Promise<void> {
  const token = await selectRefreshToken(context, refreshToken).executeTakeFirst();
  if (token) await endSessions(context, { id: token.sessionId });
}

/** Expires the sessions and closes their sockets. The rows stay, so a refresh can report a deactivation. */
export async function endSessions(context: Context, filter: { id: string } | { employeeId: string }): Promise<void> {
  const sessions = await context.database
    .updateTable('sessions')
    .set({ expiresAt: getNow(context) })
    .where((expression) => expression.and(filter))
    .returning('id')
    .execute();
  await publishEvent(
    context,
    SESSION_ENDED_CHANNEL,
    sessions.map(({ id }) => id),
  );
}

function selectRefreshToken({ database }: Context, refreshToken: string) {
  return database
    .selectFrom('refreshTokens')
    .innerJoin('sessions', 'sessions.id', 'refreshTokens.sessionId')
    .innerJoin('employees', 'employees.id', 'sessions.employeeId')
    .select(['tokenHash', 'sessionId', 'generation', 'usedGeneration', 'expiresAt', 'employeeId', 'active'])
    .where('tokenHash', '=', hashRefreshToken(refreshToken));
}

async function issueTokens(
  context: Context,
  { employeeId, sessionId, generation }: { employeeId: string; sessionId: string; generation: number },
): Promise<TokenPair> {
  const refreshToken = generateRefreshToken();
  await context.database
    .insertInto('refreshTokens')
    .values({ tokenHash: hashRefreshToken(refreshToken), sessionId, generation, createdAt: getNow(context) })
    .execute();
  return { accessToken: await signAccessToken(context, employeeId, sessionId), refreshToken };
}

function getSessionExpiry({ clock }: Context): string {
  return addDays(clock.now(), SESSION_IDLE_DAYS).toISOString();
}
