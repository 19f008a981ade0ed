import type { Session } from '../../domain/account';
import { persisted } from './persisted';

interface SignInState {
  session: Session | null;
  /** The server that gave the session. Its token is never sent to another. */
  serverUrl: string | null;
  /** Why the server ended the last session, for the sign-in screen to explain. */
  ended: { contact: string; deactivated: boolean; unsent: number } | null;
}

export const useSignIn = persisted<SignInState>('brimlog.signIn', {
  session: null,
  serverUrl: null,
  ended: null,
});

export const sessionWith = (serverUrl: string) => (state: SignInState) =>
  state.serverUrl === serverUrl ? state.session : null;
