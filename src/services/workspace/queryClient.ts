import { focusManager, MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { Refusal } from '../../../domain/refusal';
import { Unreachable } from '../../api/client';

/** Screens show a generic message for these errors. The `cause` of a query error omits the SQL parameters. */
function logUnexpectedError(error: Error) {
  if (!(error instanceof Refusal || error instanceof Unreachable)) console.error(error.cause ?? error);
}

// Polling stops while the app is off screen.
AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));

// By default react-query pauses while offline, which is when this app is needed most.
export const queryClient = new QueryClient({
  queryCache: new QueryCache({ onError: logUnexpectedError }),
  mutationCache: new MutationCache({ onError: logUnexpectedError }),
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
    mutations: { networkMode: 'always' },
  },
});

/** The first part of the key of every query that reads SQLite. */
export const STORED = 'stored';

export const refreshScreens = () => queryClient.invalidateQueries({ queryKey: [STORED] });
