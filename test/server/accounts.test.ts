import { range } from 'es-toolkit';
import { expect, onTestFinished } from 'vitest';

import { DAY } from '../../domain/limits';
import { test } from '../support/fixtures';
import { createHttpClient, requireSuccess } from '../support/http';
import { buildEmailAddress } from '../support/records';
import { startTestServer, type TestServer } from '../support/server';

const ORGANISATION = { name: 'New Haulage', displayName: 'Founder', timeZone: 'Australia/Darwin' };

async function requestCode({ anonymous, mail }: TestServer, contact = buildEmailAddress()) {
  requireSuccess(await anonymous.post('/auth/codes', { contact }));
  return { contact, code: mail.getCode(contact) };
}

const postSession = (server: TestServer, body: object) => server.anonymous.post('/auth/session', body);

const buildWrongCode = (code: string) => (code === '00000000' ? '11111111' : '00000000');

test('a new organisation is empty and its founder is a supervisor', async ({ server }) => {
  const response = await server.anonymous.post('/organisations', {
    ...(await requestCode(server)),
    ...ORGANISATION,
  });
  expect(response).toMatchObject({ status: 201, body: { user: { role: 'supervisor' } } });
  expect((await createHttpClient(server.url, response.body.token).get('/changes')).body).toMatchObject({
    assets: [],
    entries: [],
    alerts: [],
  });
});

test('an invite code typed with spaces in lower case joins as an operator', async ({
  server,
  supervisor,
}) => {
  const inviteCode = supervisor.session.organisation.inviteCode!.toLowerCase().replace(/..../, ' $& ');
  const { body } = await postSession(server, {
    ...(await requestCode(server)),
    inviteCode,
    displayName: 'Driver',
  });
  expect(body.user).toMatchObject({ role: 'operator', orgId: supervisor.session.user.orgId });
});

test('an operator never receives the invite code', async ({ server, operator, supervisor }) => {
  const responses = [
    await postSession(server, await requestCode(server, operator.session.contact)),
    await operator.get('/changes'),
  ];
  expect(JSON.stringify(responses.map(requireSuccess))).not.toContain(
    supervisor.session.organisation.inviteCode,
  );
});

test('a code request does not reveal whether the contact is known', async ({ server, operator }) => {
  for (const contact of [operator.session.contact, buildEmailAddress()]) {
    const { status, body } = await server.anonymous.post('/auth/codes', { contact });
    expect({ status, body }).toEqual({ status: 202, body: {} });
  }
});

test('an e-mail address is trimmed and compared without case', async ({ server, operator }) => {
  const { contact, code } = await requestCode(server, operator.session.contact);
  expect((await postSession(server, { contact: ` ${contact.toUpperCase()} `, code })).body.user.id).toBe(
    operator.id,
  );
});

test('a code works once, even for concurrent requests', async ({ server, operator }) => {
  const credentials = await requestCode(server, operator.session.contact);
  const responses = await Promise.all(range(3).map(() => postSession(server, credentials)));
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 401, 401]);
});

test('an expired code is rejected', async ({ server, operator }) => {
  const credentials = await requestCode(server, operator.session.contact);
  await server.database.queryRows(`update sign_in_codes set expires_at = expires_at - interval '10 minutes'`);
  expect((await postSession(server, credentials)).status).toBe(401);
});

test.for([
  [4, 200],
  [5, 401],
])(
  'after %d wrong tries the right code gets %d',
  async ([tryCount, expectedStatus], { server, operator }) => {
    const { contact, code } = await requestCode(server, operator.session.contact);
    await Promise.all(
      range(tryCount).map(() => postSession(server, { contact, code: buildWrongCode(code) })),
    );
    expect((await postSession(server, { contact, code })).status).toBe(expectedStatus);
  },
);

test('five wrong invite codes invalidate the sign-in code', async ({ server, supervisor }) => {
  const body = { ...(await requestCode(server)), displayName: 'Guesser' };
  await Promise.all(range(5).map(() => postSession(server, { ...body, inviteCode: '00000000' })));
  expect(
    (await postSession(server, { ...body, inviteCode: supervisor.session.organisation.inviteCode })).status,
  ).toBe(401);
});

test('the sixth unused code for a contact is throttled', async ({ server }) => {
  const contact = buildEmailAddress();
  await Promise.all(range(5).map(() => requestCode(server, contact)));
  const response = await server.anonymous.post('/auth/codes', { contact });
  expect(response.status).toBe(429);
  expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(0);
});

test('an address is throttled after 100 wrong guesses across contacts', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.stop());
  const guessCode = () => postSession(server, { contact: buildEmailAddress(), code: '00000000' });
  await Promise.all(range(100).map(guessCode));
  expect((await guessCode()).status).toBe(429);
});

test('40 staff can join concurrently from one address', async ({ server, supervisor }) => {
  const { inviteCode } = supervisor.session.organisation;
  const joinOrganisation = async () =>
    postSession(server, { ...(await requestCode(server)), inviteCode, displayName: 'Driver' });
  const responses = await Promise.all(range(40).map(joinOrganisation));
  expect(responses.filter(({ status }) => status === 200)).toHaveLength(40);
});

test('codes and tokens are not stored in plain text', async ({ server, operator }) => {
  const { code } = await requestCode(server);
  const storedText = JSON.stringify([
    await server.database.queryRows('table sign_in_codes'),
    await server.database.queryRows('table sessions'),
  ]);
  expect(storedText).not.toContain(code);
  expect(storedText).not.toContain(operator.session.token);
});

test('using a token extends it to 90 days', async ({ server, operator }) => {
  await server.database.queryRows(`update sessions set expires_at = now() + interval '1 day'`);
  await operator.get('/assets');
  const [session] = await server.database.queryRows('select expires_at from sessions where user_id = $1', [
    operator.id,
  ]);
  expect((session.expires_at - Date.now()) / DAY).toBeCloseTo(90);
});

test('an expired token gets 401', async ({ server, operator }) => {
  await server.database.queryRows(`update sessions set expires_at = now() - interval '1 second'`);
  expect((await operator.get('/assets')).status).toBe(401);
});

test('signing out revokes the token', async ({ operator }) => {
  await operator.delete('/auth/session');
  expect((await operator.get('/assets')).status).toBe(401);
});

test('a replaced invite code stops working', async ({ server, supervisor }) => {
  await supervisor.post('/organisation/invite-code');
  const { inviteCode } = supervisor.session.organisation;
  expect(
    (await postSession(server, { ...(await requestCode(server)), inviteCode, displayName: 'Driver' })).body
      .code,
  ).toBe('wrong_invite');
});

test.for([{ role: 'operator' }, { active: false }])(
  'the last supervisor cannot be changed to %j',
  async (change, { supervisor }) => {
    expect((await supervisor.patch(`/users/${supervisor.id}`, change)).body.code).toBe('last_supervisor');
  },
);

test('two supervisors cannot deactivate each other concurrently', async ({ supervisor, fleet }) => {
  const second = await fleet.addMember('Night Supervisor', 'supervisor');
  const responses = await Promise.all([
    supervisor.patch(`/users/${second.id}`, { active: false }),
    second.patch(`/users/${supervisor.id}`, { active: false }),
  ]);
  expect(responses.filter(({ status }) => status === 200)).toHaveLength(1);
});
