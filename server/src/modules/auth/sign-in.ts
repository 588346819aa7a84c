import { addMinutes } from 'date-fns';
import type { Context } from '../../context.ts';
import { runInTransaction } from '../../db/transaction.ts';
import { createFieldError, createUnavailableError } from '../../http/errors.ts';
import { getNow } from '../../time/calendar.ts';
import { createStaffOnlyError } from './errors.ts';
import { consumeRateLimit } from './rate-limiters.ts';
import type { TokenPair } from './schemas.ts';
import { createSession } from './sessions.ts';
import { generateSignInCode, hashSignInCode } from './tokens.ts';

const CODE_LIFETIME_MINUTES = 10;
const MAX_FAILURES_PER_CODE = 5;

export async function sendSignInCode(context: Context, email: string, ipAddress: string): Promise<void> {
  await consumeRateLimit(context.rateLimiters.requestsPerAddress, ipAddress);
  const employeeId = await getActiveEmployeeId(context, email);
  await consumeRateLimit(context.rateLimiters.codesPerEmployee, employeeId);

  const code = generateSignInCode();
  const values = {
    codeHash: hashSignInCode(context, employeeId, code),
    expiresAt: addMinutes(context.clock.now(), CODE_LIFETIME_MINUTES).toISOString(),
    failureCount: 0,
  };
  await context.database
    .insertInto('signInCodes')
    .values({ employeeId, ...values })
    .onConflict((conflict) => conflict.column('employeeId').doUpdateSet(values))
    .execute();

  try {
    await context.mailer.send({
      to: email,
      subject: `${code} is your Ridgecap code`,
      text: `Your Ridgecap sign-in code is ${code}.\n\nIt works once, for ${CODE_LIFETIME_MINUTES} minutes. If you did not ask for it, ignore this e-mail.\n`,
    });
  } catch (error) {
    context.logger.error({ err: error }, 'Sign-in e-mail failed');
    await context.rateLimiters.codesPerEmployee.reward(employeeId);
    throw createUnavailableError('mail_unavailable', 'We could not send the e-mail. Try again in a moment.');
  }
}

export async function verifySignInCode(
  context: Context,
  { email, code }: { email: string; code: string },
  ipAddress: string,
): Promise<TokenPair> {
  await consumeRateLimit(context.rateLimiters.requestsPerAddress, ipAddress);
  const employeeId = await getActiveEmployeeId(context, email);
  // The attempt counts as a failure until it succeeds, so concurrent guesses cannot pass the limit.
  await consumeRateLimit(context.rateLimiters.failuresPerEmployee, employeeId);

  const result = await runInTransaction(context, (context) => redeemCode(context, employeeId, code));
  if (result === 'expired') throw createFieldError('code', 'This code has expired. Ask for a new one.', 'code_expired');
  if (result === 'incorrect')
    throw createFieldError('code', 'That code is not right. Check your e-mail and try again.', 'code_incorrect');

  await context.rateLimiters.failuresPerEmployee.reward(employeeId);
  return result;
}

/** Returns a failure instead of throwing it, so that the transaction commits the failure count. */
async function redeemCode(
  context: Context,
  employeeId: string,
  code: string,
): Promise<TokenPair | 'expired' | 'incorrect'> {
  const { database } = context;
  const storedCode = await database
    .selectFrom('signInCodes')
    .selectAll()
    .where('employeeId', '=', employeeId)
    .forUpdate()
    .executeTakeFirst();
  if (!storedCode || storedCode.expiresAt <= getNow(context) || storedCode.failureCount >= MAX_FAILURES_PER_CODE) {
    return 'expired';
  }
  if (storedCode.codeHash !== hashSignInCode(context, employeeId, code)) {
    await database
      .updateTable('signInCodes')
      .set({ failureCount: storedCode.failureCount + 1 })
      .where('employeeId', '=', employeeId)
      .execute();
    return 'incorrect';
  }
  await database.deleteFrom('signInCodes').where('employeeId', '=', employeeId).execute();
  return createSession(context, employeeId);
}

async function getActiveEmployeeId({ database }: Context, email: string): Promise<string> {
  const { id } = await database
    .selectFrom('employees')
    .select('id')
    .where('email', '=', email)
    .where('active', '=', true)
    .executeTakeFirstOrThrow(createStaffOnlyError);
  return id;
}
