import type { Connection } from '@cycling/api/connections';
import { uploadListSchema } from '@cycling/api/uploads';
import { findRide } from '../../storage/rides/rideRepository';
import { runTransaction } from '../../storage/store';
import type { UploadKey } from '../../storage/uploads/schema';
import {
  deleteUploadRow,
  listServerUploads,
  listUploads,
  saveUpload,
  updateUpload,
} from '../../storage/uploads/uploadRepository';
import { ApiError } from '../apiClient';
import type { RiderContext } from '../riderContext';
import { refreshConnections } from './connections';
import { failUpload, getUploadPath, sendUpload } from './sendUpload';

function findUpload<T extends UploadKey>(uploads: readonly T[], key: UploadKey): T | undefined {
  return uploads.find(({ rideId, platform }) => rideId === key.rideId && platform === key.platform);
}

/** Returns the keys that it cancelled. */
async function sendCancellations(
  { api, store }: RiderContext,
  keys: UploadKey[],
  signal: AbortSignal,
): Promise<UploadKey[]> {
  const cancelledKeys: UploadKey[] = [];
  for (const key of keys) {
    if (findUpload(await listUploads(store, key.rideId), key)) continue;
    await api.sendRequest('DELETE', getUploadPath(key), { signal }).catch((error: unknown) => {
      // The server cannot hold a file under a key that it refuses.
      if (!(error instanceof ApiError) || error.status !== 400) throw error;
    });
    cancelledKeys.push(key);
  }
  return cancelledKeys;
}

async function reconcileServerUploads(context: RiderContext, signal: AbortSignal): Promise<void> {
  const keys = await listServerUploads(context.store);
  if (keys.length === 0) return;
  const cancelledKeys = await sendCancellations(context, keys, signal);
  const { uploads } = uploadListSchema.parse(
    await context.api.sendRequest('GET', '/v1/uploads', { signal }),
  );

  await runTransaction(context.store, async (store) => {
    for (const key of keys) {
      const serverState = findUpload(uploads, key);
      const isPending = findUpload(await listUploads(store, key.rideId), key)?.status === 'pending';
      // The platform had the file before the cancellation arrived, and the rider should see that.
      if (serverState && cancelledKeys.includes(key) && (await findRide(store, key.rideId))) {
        await saveUpload(store, serverState, false);
      }
      if (serverState?.status === 'pending') continue;
      if (isPending && serverState) await updateUpload(store, serverState);
      if (isPending && !serverState) {
        await failUpload(
          { ...context, store },
          key,
          'It expired, or the platform was disconnected.',
        );
      }
      await deleteUploadRow(store, 'serverUpload', key);
    }
  });
}

async function sendQueuedUploads(
  context: RiderContext,
  connections: Connection[],
  signal: AbortSignal,
): Promise<void> {
  for (const upload of await listUploads(context.store)) {
    if (upload.status !== 'queued' || signal.aborted) continue;
    const connection = connections.find(({ platform }) => platform === upload.platform);
    // Queued offline under a setting that the rider has since turned off, perhaps on another device.
    if (upload.isAutomatic && connection?.autoUpload === false) {
      await deleteUploadRow(context.store, 'upload', upload);
    } else {
      await sendUpload(context, upload, signal).catch((error: unknown) => {
        // A server failure concerns every upload; any other must not block the queue.
        if (error instanceof ApiError) throw error;
        console.error(error);
      });
    }
  }
}

/** Reconciles the device's queue with the server's. Each step is idempotent. */
export async function syncUploads(context: RiderContext, signal: AbortSignal): Promise<void> {
  await reconcileServerUploads(context, signal);
  await sendQueuedUploads(context, await refreshConnections(context, signal), signal);
}
