import { runTransaction, type Store } from '../store';

/** The local user id of `email`. It stays the first id, even after the server issues another. */
export async function findOrCreateAccount(
  db: Store['db'],
  email: string,
  serverUserId: string,
): Promise<string> {
  const { userId } = await db
    .insertInto('account')
    .values({ userId: serverUserId, email })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returning('userId')
    .executeTakeFirstOrThrow();
  return userId;
}

export async function findAccountEmail({ db, userId }: Store): Promise<string | null> {
  const account = await db
    .selectFrom('account')
    .select('email')
    .where('userId', '=', userId)
    .executeTakeFirst();
  return account?.email ?? null;
}

/** Every table cascades from `account`, so this removes all of the rider's records. */
export async function deleteAccountRecords({ db, userId }: Store): Promise<void> {
  await db.deleteFrom('account').where('userId', '=', userId).execute();
}

export function resetAccountRecords(store: Store, email: string): Promise<void> {
  return runTransaction(store, async (transaction) => {
    await deleteAccountRecords(transaction);
    await findOrCreateAccount(transaction.db, email, store.userId);
  });
}
