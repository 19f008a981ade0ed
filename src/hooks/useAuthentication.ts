import { useMutation, useQuery } from '@tanstack/react-query';

import type { Session } from '../../domain/account';
import type { Api } from '../api';
import { apiAt } from '../services/workspace/open';
import { useSignIn } from '../store/signIn';
import { useIsOffline } from '../store/syncStatus';
import { useDevice } from './useDevice';

const useAccountsApi = () => apiAt(useDevice().serverUrl).accounts;

export function useIsSmsEnabled() {
  const { methods } = useAccountsApi();
  return (
    useQuery({ queryKey: ['signInMethods'], queryFn: methods, enabled: !useIsOffline(), retry: 3 }).data
      ?.sms ?? false
  );
}

export const useSendCode = () => useMutation({ mutationFn: useAccountsApi().sendCode });

/** Runs a request that returns a session and stores the session, which switches to the signed-in navigator. */
export function useCreateSession() {
  const { serverUrl } = useDevice();
  const accountsApi = useAccountsApi();
  return useMutation({
    mutationFn: (requestSession: (api: Api['accounts']) => Promise<Session>) => requestSession(accountsApi),
    onSuccess: (session) => useSignIn.setState({ session, serverUrl, ended: null }),
  });
}
