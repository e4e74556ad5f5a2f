import type { ServerServices } from '@cycling/server/context';
import { createDevServer } from '../../dev/server/createDevServer';
import { type AccountClient, signInAccount } from './serverClient';
import { REQUIRED_VARIABLES } from './serverProcess';

type SeededAccount = Pick<AccountClient, 'userId' | 'sessionToken'>;

/**
 * Signs accounts in through a short-lived dev server, so that a production process on the same
 * database accepts their tokens. `prepareAccount` runs once for each.
 */
export async function seedAccounts(
  options: { readonly databaseUrl: string } & Partial<ServerServices>,
  accountCount: number,
  prepareAccount: (account: AccountClient) => Promise<unknown>,
): Promise<SeededAccount[]> {
  const server = await createDevServer({
    ...options,
    serverSecret: REQUIRED_VARIABLES.SERVER_SECRET,
    trustedProxies: ['127.0.0.1'],
  });
  try {
    const url = await server.listen({ host: '127.0.0.1', port: 0 });
    const accounts = await Promise.all(
      Array.from({ length: accountCount }, () => signInAccount(url)),
    );
    await Promise.all(accounts.map(prepareAccount));
    return accounts;
  } finally {
    await server.close();
  }
}
