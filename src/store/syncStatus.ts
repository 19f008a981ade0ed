import { omit } from 'es-toolkit';
import { create } from 'zustand';

import type { Network } from '../device/network';

interface SyncStatus {
  /** Null until the system has said. */
  online: boolean | null;
  /** How much of each upload under way has gone, from 0 to 1, by attachment. */
  uploads: Record<string, number>;
}

export const useSyncStatus = create<SyncStatus>(() => ({ online: null, uploads: {} }));

export const useIsOffline = () => useSyncStatus((status) => status.online === false);

export const checkNetwork = async (network: Network) =>
  useSyncStatus.setState({ online: await network.isOnline() });

export const watchNetwork = (network: Network) =>
  network.watch((online) => useSyncStatus.setState({ online }));

export const noteUpload = (id: string, fraction: number | null) =>
  useSyncStatus.setState(({ uploads }) => ({
    uploads: fraction === null ? omit(uploads, [id]) : { ...uploads, [id]: fraction },
  }));
