import { randomInt, timingSafeEqual } from 'node:crypto';
import type { ServerContext } from '../context';
import { offsetNow } from '../database/time';
import type { Mail } from '../mail/mailSender';

const CODE_LIFETIME_MIN = 10;
const MAX_ATTEMPT_COUNT = 5;

/** Replaces any earlier code of `email`. */
export async function createSignInCode(
  { database, keyring }: ServerContext,
  email: string,
): Promise<string> {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const values = {
    codeHash: keyring.hashText(`${code}:${email}`),
    attemptCount: 0,
    expiresAt: offsetNow(CODE_LIFETIME_MIN * 60),
  };
  await database
    .insertInto('signInCodes')
    .values({ emailHash: keyring.hashText(email), ...values })
    .onConflict((conflict) => conflict.column('emailHash').doUpdateSet(values))
    .execute();
  return code;
}

export async function deleteSignInCode(
  { database, keyring }: ServerContext,
  email: string,
): Promise<void> {
  await database
    .deleteFrom('signInCodes')
    .where('emailHash', '=', keyring.hashText(email))
    .execute();
}

/** `context.database` must be a transaction: its row lock serializes concurrent attempts. */
export async function consumeSignInCode(
  context: ServerContext,
  email: string,
  code: string,
): Promise<boolean> {
  const { database, keyring } = context;
  const row = await database
    .updateTable('signInCodes')
    .set((builder) => ({ attemptCount: builder('attemptCount', '+', 1) }))
    .where('emailHash', '=', keyring.hashText(email))
    .where('attemptCount', '<', MAX_ATTEMPT_COUNT)
    .where('expiresAt', '>', offsetNow(0))
    .returning('codeHash')
    .executeTakeFirst();
  const codeHash = Buffer.from(keyring.hashText(`${code}:${email}`));
  if (!row || !timingSafeEqual(Buffer.from(row.codeHash), codeHash)) return false;
  await deleteSignInCode(context, email);
  return true;
}

export function createSignInMail(email: string, code: string): Mail {
  return {
    to: email,
    subject: `${code} is your Cycling Training Tracker code`,
    text: [
      `Your sign-in code is ${code}.`,
      `It works once and expires in ${CODE_LIFETIME_MIN} minutes.`,
      'If you did not ask for it, you can ignore this e-mail.',
    ].join('\n\n'),
  };
}
