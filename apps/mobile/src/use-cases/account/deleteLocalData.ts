import { resetAccountRecords } from '../../storage/account/accountRepository';
import { runTransaction } from '../../storage/store';
import { listServerUploads, saveServerUpload } from '../../storage/uploads/uploadRepository';
import { truncateWriteAheadLog } from '../../storage/writeAheadLog';
import { deleteSpotifyTokens } from '../music/spotifyTokens';
import type { RiderContext } from '../riderContext';

/** Keeps only the keys of files on the server, which the upload queue then cancels. */
export async function deleteLocalData({ store, email, services }: RiderContext): Promise<void> {
  await runTransaction(store, async (transaction) => {
    const uploadKeys = await listServerUploads(transaction);
    await resetAccountRecords(transaction, email);
    for (const key of uploadKeys) await saveServerUpload(transaction, key);
  });
  await deleteSpotifyTokens(services);
  await truncateWriteAheadLog(store.db);
}
