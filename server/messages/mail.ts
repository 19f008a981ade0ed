import { createTransport } from 'nodemailer';

import { SECOND } from '../../domain/limits';
import type { Send } from '../http/types';
import type { Settings } from '../settings';

export function createMailer({ SMTP_URL, MAIL_FROM }: Settings): Send {
  // Someone is waiting at the sign-in screen, and nodemailer's own limits run to minutes.
  const url = new URL(SMTP_URL);
  for (const limit of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    url.searchParams.set(limit, String(10 * SECOND));
  }
  const transport = createTransport(url.href);
  return async (address, text) => {
    await transport.sendMail({
      from: MAIL_FROM,
      to: { name: '', address },
      subject: 'Your Brimlog sign-in code',
      text,
    });
  };
}
