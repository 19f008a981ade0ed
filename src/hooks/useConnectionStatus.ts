import { useIsOffline } from '../store/syncStatus';
import { useFacts } from './useSync';

export function useConnectionStatus() {
  const isOffline = useIsOffline();
  const lastSyncFailed = useFacts()?.lastSyncFailed;
  if (isOffline) return 'offline';
  return lastSyncFailed ? 'unreachable' : 'connected';
}
