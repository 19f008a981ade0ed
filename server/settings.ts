import { isSupportedCountry, type CountryCode } from 'libphonenumber-js';
import { z } from 'zod';

const address = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `must be an address such as ${example}` });

const PORT_RULE = 'must be a port number';
const SENDER_RULE = 'must be the sender’s e-mail address';

const schema = z
  .object({
    DATABASE_URL: address(/^postgres(ql)?$/, 'postgres://user:password@host:5432/brimlog'),
    PORT: z.coerce.number(PORT_RULE).int(PORT_RULE).min(0, PORT_RULE).max(65535, PORT_RULE),
    STORAGE_DIR: z.string('must be a folder for photos and documents'),
    SMTP_URL: address(/^smtps?$/, 'smtps://user:password@host:465'),
    MAIL_FROM: z.string(SENDER_RULE).includes('@', SENDER_RULE),
    HOST: z.string().default('0.0.0.0'),
    TRUST_PROXY: z.string().optional(),
    LOG_LEVEL: z
      .enum(['silent', 'error', 'warn', 'info'], 'must be silent, error, warn or info')
      .default('info'),
    SMS_INTERFACE: z.enum(['webhook', 'kannel'], 'must be webhook or kannel').optional(),
    SMS_URL: address(/^https?$/, 'https://gateway.example/send').optional(),
    SMS_TOKEN: z.string().optional(),
    SMS_COUNTRY: z
      .custom<CountryCode>((code) => isSupportedCountry(String(code)), 'must be a country code such as AU')
      .optional(),
  })
  .refine((settings) => !settings.SMS_INTERFACE || settings.SMS_URL, {
    path: ['SMS_URL'],
    error: 'must be set when SMS_INTERFACE is',
  });

export type Settings = z.infer<typeof schema>;

export function readSettings(env: Record<string, string | undefined>): Settings {
  const given = Object.fromEntries(
    Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const { data, error } = schema.safeParse(given);
  if (error)
    throw new Error(error.issues.map((issue) => `${String(issue.path[0])} ${issue.message}.`).join('\n'));
  return data;
}

/** For a start-up step that fails: says which setting to look at. */
export const blame = (setting: keyof Settings) => (error: NodeJS.ErrnoException) => {
  throw new Error(`${setting} cannot be used: ${error.message || error.code}`, { cause: error });
};
