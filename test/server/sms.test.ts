import { expect, onTestFinished, test } from 'vitest';

import { startTestServer } from '../support/server';
import { startSmsGateway } from '../support/smsGateway';

const PHONE_NUMBER = '+61491570156';

async function startSmsServer(smsInterface: string, path = '/send') {
  const gateway = await startSmsGateway();
  const server = await startTestServer({
    SMS_INTERFACE: smsInterface,
    SMS_URL: gateway.url + path,
    SMS_TOKEN: 'secret',
    SMS_COUNTRY: 'AU',
  });
  onTestFinished(async () => {
    gateway.close();
    await server.stop();
  });
  return { gateway, api: server.anonymous };
}

test('the webhook receives the number and text as JSON, with its token', async () => {
  const { gateway, api } = await startSmsServer('webhook');
  await api.post('/auth/codes', { contact: PHONE_NUMBER });
  expect(gateway.requests).toMatchObject([
    {
      method: 'POST',
      authorization: 'Bearer secret',
      params: { to: PHONE_NUMBER, text: expect.stringMatching(/\d{8}/) },
    },
  ]);
});

test('Kannel receives a sendsms GET with the configured account', async () => {
  const { gateway, api } = await startSmsServer(
    'kannel',
    '/cgi-bin/sendsms?username=brimlog&password=p%26ss',
  );
  await api.post('/auth/codes', { contact: PHONE_NUMBER });
  expect(gateway.requests).toMatchObject([
    {
      method: 'GET',
      params: {
        username: 'brimlog',
        password: 'p&ss',
        to: PHONE_NUMBER,
        text: expect.stringMatching(/\d{8}/),
      },
    },
  ]);
});

test('each common spelling of a number is normalised', async () => {
  const { gateway, api } = await startSmsServer('webhook');
  const spellings = [
    '0491 570 156',
    '(0491) 570-156',
    '+61 (0)491 570 156',
    '0011 61 491570156',
    '\u202a+61 491 570 156\u202c',
  ];
  for (const contact of spellings) await api.post('/auth/codes', { contact });
  expect(gateway.requests.map(({ params }) => params.to)).toEqual(spellings.map(() => PHONE_NUMBER));
});

test('a gateway error gives a retry message', async () => {
  const { gateway, api } = await startSmsServer('webhook');
  gateway.responseStatus = 503;
  expect(await api.post('/auth/codes', { contact: PHONE_NUMBER })).toMatchObject({
    status: 503,
    body: { code: 'not_delivered' },
  });
});

test('without an SMS interface a phone number is rejected', async () => {
  const { api } = await startSmsServer('');
  expect(await api.post('/auth/codes', { contact: PHONE_NUMBER })).toMatchObject({
    status: 422,
    body: { field: 'contact' },
  });
});
