import { create as createHttpClient } from 'axios';

import type { Session } from '../../domain/account';
import { Refusal } from '../../domain/refusal';
import { createApi } from '../../src/api';
import type { MailCatcher } from './mailCatcher';

export const TEST_LOGINS = {
  supervisor: { contact: 'supervisor@brimlog.test', displayName: 'Yard Supervisor' },
  driver: { contact: 'driver@brimlog.test', displayName: 'Day Driver' },
  attendant: { contact: 'attendant@brimlog.test', displayName: 'Pump Attendant' },
};

export type Account = ReturnType<typeof connectAccount>;
export type Team = Record<keyof typeof TEST_LOGINS, Account>;

const connectApi = (baseURL: string, token?: string) =>
  createApi(createHttpClient({ baseURL, proxy: false }), { token });

const connectAccount = (serverUrl: string, session: Session) => ({
  session,
  api: connectApi(serverUrl, session.token),
});

/** Signs in as the test supervisor. On an empty database it first creates the team and calls `onTeamCreated`. */
export async function signInSupervisor(
  serverUrl: string,
  mail: MailCatcher,
  onTeamCreated: (team: Team) => Promise<void>,
) {
  const { accounts } = connectApi(serverUrl);

  async function requestCode(login: { contact: string; displayName: string }) {
    await accounts.sendCode(login.contact);
    return { ...login, code: mail.getCode(login.contact) };
  }

  const credentials = await requestCode(TEST_LOGINS.supervisor);
  try {
    return connectAccount(serverUrl, await accounts.signIn(credentials));
  } catch (error) {
    if (!(error instanceof Refusal && error.body.code === 'no_account')) throw error;
  }

  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const supervisor = connectAccount(
    serverUrl,
    await accounts.found({ ...credentials, name: 'Sample Haulage', timeZone }),
  );
  const { inviteCode } = supervisor.session.organisation;
  const joinTeam = async (role: keyof Team) =>
    connectAccount(
      serverUrl,
      await accounts.signIn({ ...(await requestCode(TEST_LOGINS[role])), inviteCode }),
    );
  await onTeamCreated({
    supervisor,
    driver: await joinTeam('driver'),
    attendant: await joinTeam('attendant'),
  });
  return supervisor;
}
