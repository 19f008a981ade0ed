import { SECOND } from '../../domain/limits';
import type { Send } from '../http/types';
import type { Settings } from '../settings';

async function call(url: URL | string, init?: RequestInit) {
  const response = await fetch(url, { ...init, redirect: 'error', signal: AbortSignal.timeout(10 * SECOND) });
  await response.body?.cancel();
  if (!response.ok)
    throw Object.assign(new Error('The gateway refused the text.'), { code: response.status });
}

export function createTexter({ SMS_INTERFACE, SMS_URL, SMS_TOKEN }: Settings): Send | null {
  if (!SMS_INTERFACE || !SMS_URL) return null;

  const webhook: Send = (to, text) =>
    call(SMS_URL, {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        ...(SMS_TOKEN && { authorization: `Bearer ${SMS_TOKEN}` }),
      },
      body: JSON.stringify({ to, text }),
    });

  // Kannel's sendsms takes a GET, with the account in the same query, and answers 202 for sent or queued.
  const kannel: Send = (to, text) => {
    const url = new URL(SMS_URL);
    url.searchParams.set('to', to);
    url.searchParams.set('text', text);
    return call(url);
  };

  return { webhook, kannel }[SMS_INTERFACE];
}
