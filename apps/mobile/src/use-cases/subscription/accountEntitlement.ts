import { accountResponseSchema } from '@cycling/api/account';
import type { Entitlement } from '../../services/entitlement';
import { ApiError } from '../apiClient';
import type { RiderContext } from '../riderContext';

/** Sending the same purchase again cannot change these answers. */
const FINAL_ERROR_CODES = ['invalid_purchase', 'not_found', 'purchase_in_use'];

/** The purchase that any of the account's phones has reported. */
export async function fetchAccountEntitlement(
  { api }: RiderContext,
  signal: AbortSignal,
): Promise<Entitlement> {
  const account = accountResponseSchema.parse(
    await api.sendRequest('GET', '/v1/account', { signal }),
  );
  return { ...account.entitlement, purchase: null };
}

/** Returns a function that reports each state of a purchase to the server once per launch. */
export function createPurchaseReporter({
  api,
}: RiderContext): (entitlement: Entitlement, signal: AbortSignal) => Promise<void> {
  let reportedJson: string | null = null;
  return async (entitlement, signal) => {
    const json = JSON.stringify(entitlement);
    if (!entitlement.purchase || json === reportedJson) return;
    try {
      await api.sendRequest('PUT', '/v1/account/purchase', { body: entitlement.purchase, signal });
      reportedJson = json;
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      if (FINAL_ERROR_CODES.includes(error.code ?? '')) reportedJson = json;
    }
  };
}
