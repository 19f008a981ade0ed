import { create as createHttp } from 'axios';
import { sum, throttle } from 'es-toolkit';
import { AppState } from 'react-native';

import type { Session } from '../../../domain/account';
import { createApi } from '../../api';
import type { Caller } from '../../api/client';
import { openRepository } from '../../db/repository';
import type { Device } from '../../device';
import { checkNetwork, noteUpload, useSyncStatus } from '../../store/syncStatus';
import { createFileCache } from '../photos/fileCache';
import { createSyncWorker, systemClock, type WorkerParts } from '../sync/worker';
import { refreshScreens } from './queryClient';

const REDRAW_INTERVAL = 250;

export type Workspace = Awaited<ReturnType<typeof openWorkspace>>;

export const apiAt = (baseURL: string, caller?: Caller) => createApi(createHttp({ baseURL }), caller);

/** One user's database, files and sync worker. Their id is unique to one organisation on one server. */
export async function openWorkspace(
  device: Device,
  session: Session,
  onSignedOut: WorkerParts['onSignedOut'],
) {
  const databaseName = `${session.user.id}.db`;
  const repo = await openRepository(await device.databases.open(databaseName), session, systemClock.now);
  const files = device.openFileStore(session.user.id);
  const connect = (caller?: Caller) => apiAt(device.serverUrl, { ...caller, token: session.token });
  const api = connect();
  const cache = createFileCache(repo, files, api);
  const worker = createSyncWorker({
    repo,
    files,
    connect,
    onSignedOut,
    clock: systemClock,
    isOnline: () => useSyncStatus.getState().online === true,
    onUpload: noteUpload,
  });

  async function sync() {
    await checkNetwork(device.network);
    await worker.sync();
    await cache.trim();
  }

  await checkNetwork(device.network);
  const appState = AppState.addEventListener('change', (state) => state === 'active' && void sync());
  const subscriptions = [
    () => appState.remove(),
    repo.onChange(throttle(refreshScreens, REDRAW_INTERVAL)),
    useSyncStatus.subscribe((now, before) => now.online && !before.online && void worker.networkReturned()),
  ];
  const meAtFirst = await repo.people.me();
  void cache.clearStrays();
  void sync();

  return {
    session,
    meAtFirst,
    repo,
    files,
    cache,
    api,
    sync,
    syncNow: worker.syncNow,
    countUnsent: async () => sum(Object.values(await repo.queue.countUnsent())),
    async close({ erase }: { erase: boolean }) {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      cache.close();
      await worker.stop();
      await repo.close();
      if (!erase) return;
      await device.databases.erase(databaseName);
      for (const name of await files.list()) await files.remove(name);
    },
  };
}
