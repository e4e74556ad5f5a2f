import type { AccountEntitlement, PurchaseRequest } from '@cycling/api/account';
import type { ServerContext } from '../context';
import type { Tables } from '../database/schema';
import { offsetNow, SECONDS_PER_DAY } from '../database/time';
import { HttpError } from '../http/errors';
import { selectBestEntitlement } from './purchaseVerifier';

type PurchaseRow = Tables['purchases'];

const FREE_ENTITLEMENT: AccountEntitlement = { status: 'free', expiresAtMs: null };
const MIN_CHECK_INTERVAL_SEC = 300;
const MAX_CHECK_INTERVAL_SEC = SECONDS_PER_DAY;

/** A purchase is checked again when its period ends, and daily so that a refund is noticed. */
function createStateColumns({
  status,
  expiresAtMs,
}: AccountEntitlement): Pick<PurchaseRow, 'status' | 'expiresAt' | 'nextCheckAt'> {
  const remainingSec = status === 'free' ? Infinity : ((expiresAtMs ?? 0) - Date.now()) / 1000;
  const intervalSec = Math.min(
    Math.max(remainingSec, MIN_CHECK_INTERVAL_SEC),
    MAX_CHECK_INTERVAL_SEC,
  );
  return {
    status,
    expiresAt: expiresAtMs === null ? null : new Date(expiresAtMs),
    nextCheckAt: new Date(Date.now() + intervalSec * 1000),
  };
}

/** Confirms the purchase with its store. It then belongs to `userId` until that account is deleted. */
export async function bindPurchase(
  { database, keyring, purchaseVerifiers }: ServerContext,
  userId: string,
  { store, reference }: PurchaseRequest,
): Promise<void> {
  const verifier = purchaseVerifiers[store];
  if (!verifier) throw new HttpError('not_found', `the server has no keys for the store ${store}`);
  const purchase = await verifier.verifyPurchase(reference);
  if (!purchase) throw new HttpError('invalid_purchase', `reference is unknown to ${store}`);
  const stateColumns = createStateColumns(purchase);
  await database
    .insertInto('purchases')
    .values({
      ...stateColumns,
      referenceHash: keyring.hashText(`${store}:${purchase.reference}`),
      encryptedReference: await keyring.encryptText(purchase.reference, userId),
      store,
      userId,
    })
    .onConflict((conflict) =>
      conflict
        .column('referenceHash')
        .doUpdateSet(stateColumns)
        .where('purchases.userId', '=', userId),
    )
    .returning('store')
    .executeTakeFirstOrThrow(
      () => new HttpError('purchase_in_use', 'reference is bound to another account'),
    );
}

async function recheckPurchase(
  { database, keyring, purchaseVerifiers }: ServerContext,
  { encryptedReference, referenceHash, store, userId }: PurchaseRow,
): Promise<void> {
  const reference = await keyring.decryptText(encryptedReference, userId);
  const purchase = reference ? await purchaseVerifiers[store]?.fetchPurchase(reference) : null;
  await database
    .updateTable('purchases')
    .set(createStateColumns(purchase ?? FREE_ENTITLEMENT))
    .where('referenceHash', '=', referenceHash)
    .execute();
}

/** While a store cannot answer, its last confirmed state stands. */
export async function getEntitlement(
  context: ServerContext,
  userId: string,
): Promise<AccountEntitlement> {
  const { database, logger } = context;
  const dueRows = await database
    .updateTable('purchases')
    .set({ nextCheckAt: offsetNow(MIN_CHECK_INTERVAL_SEC) })
    .where('userId', '=', userId)
    .where('nextCheckAt', '<=', offsetNow(0))
    .returningAll()
    .execute();
  for (const row of dueRows) {
    await recheckPurchase(context, row).catch((err: unknown) =>
      logger.warn({ err, store: row.store }, 'rechecking a purchase failed'),
    );
  }
  const rows = await database
    .selectFrom('purchases')
    .select(['status', 'expiresAt'])
    .where('userId', '=', userId)
    .where('status', '!=', 'free')
    .execute();
  const entitlements = rows.map(({ status, expiresAt }) => ({
    status,
    expiresAtMs: expiresAt?.getTime() ?? null,
  }));
  return selectBestEntitlement(entitlements) ?? FREE_ENTITLEMENT;
}
