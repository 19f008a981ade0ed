import { noop } from 'es-toolkit';

import type { Session } from '../../../domain/account';
import type { Refusal } from '../../../domain/refusal';
import type { Device } from '../../device';
import { sessionWith, useSignIn } from '../../store/signIn';
import { openWorkspace, type Workspace } from './open';
import { queryClient } from './queryClient';

// The screens and the background task share one JavaScript runtime, and through this one workspace and worker.
let current: Promise<Workspace> | null = null;
let closed: Promise<unknown> = Promise.resolve();

function leave(workspace: Workspace, options: { erase: boolean }) {
  current = null;
  const closing = workspace.close(options).finally(() => queryClient.removeQueries({ type: 'inactive' }));
  closed = closing.catch(noop);
  return closing;
}

/** The server ended the session. The queue stays on the phone for when this user returns. */
async function suspend(workspace: Workspace, refusal: Refusal) {
  const { contact } = workspace.session;
  const ended = {
    contact,
    deactivated: refusal.body.code === 'deactivated',
    unsent: await workspace.countUnsent(),
  };
  useSignIn.setState({ session: null, ended });
  await leave(workspace, { erase: false });
}

export function workspaceFor(device: Device, session: Session): Promise<Workspace> {
  const onSignedOut = (refusal: Refusal) => void current?.then((workspace) => suspend(workspace, refusal));
  return (current ??= closed
    .then(() => openWorkspace(device, session, onSignedOut))
    .catch((error: unknown) => {
      current = null;
      throw error;
    }));
}

/** Erases this user's data from the phone, unsent work included. */
export async function signOut(workspace: Workspace) {
  workspace.api.accounts.signOut().catch(noop);
  useSignIn.setState({ session: null, ended: null });
  await leave(workspace, { erase: true });
}

export async function syncInBackground(device: Device) {
  await useSignIn.loaded;
  const session = sessionWith(device.serverUrl)(useSignIn.getState());
  if (session) await (await workspaceFor(device, session)).sync();
}
