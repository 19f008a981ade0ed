import { simpleParser } from 'mailparser';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';

export type MailCatcher = Awaited<ReturnType<typeof startMailCatcher>>;

type CodeListener = (address: string, code: string) => void;

/** Starts a loopback SMTP server that records the latest sign-in code sent to each address. */
export async function startMailCatcher() {
  const codesByAddress = new Map<string, string>();
  const listeners: CodeListener[] = [];

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ text = '' }) => {
        const code = /\b\d{8}\b/.exec(text)?.[0] ?? '';
        for (const { address } of envelope.rcptTo) {
          codesByAddress.set(address, code);
          listeners.forEach((listener) => listener(address, code));
        }
        callback();
      }, callback);
    },
  });
  const tcpServer = smtpServer.listen(0, '127.0.0.1');
  await once(tcpServer, 'listening');

  return {
    url: `smtp://127.0.0.1:${(tcpServer.address() as AddressInfo).port}`,
    addListener: (listener: CodeListener) => listeners.push(listener),
    getCode(address: string) {
      const code = codesByAddress.get(address);
      if (!code) throw new Error(`No sign-in code was mailed to address=${address}`);
      return code;
    },
    close: () => new Promise<void>((resolve) => smtpServer.close(resolve)),
  };
}
