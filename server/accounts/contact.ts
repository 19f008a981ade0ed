import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { z } from 'zod';

import { plainDigits } from '../../domain/fields';
import { invalid } from '../../domain/refusal';
import type { Settings } from '../settings';

const emailSchema = z.email({ pattern: z.regexes.html5Email });

export const isEmail = (contact: string) => contact.includes('@');

/** The one spelling that an account is kept under: a lower-case address, or an E.164 number. */
export function readContact(typed: string, { SMS_INTERFACE, SMS_COUNTRY }: Settings): string {
  const contact = plainDigits(typed).trim().toLowerCase();
  if (isEmail(contact)) {
    if (emailSchema.safeParse(contact).success) return contact;
    throw invalid('That does not look like an e-mail address.', 'contact');
  }
  if (!SMS_INTERFACE)
    throw invalid('Enter an e-mail address. This server does not send text messages.', 'contact');

  const dialled = SMS_COUNTRY ? contact : contact.replace(/^00/, '+');
  const number = parsePhoneNumberFromString(dialled, SMS_COUNTRY);
  if (number?.isValid()) return number.number;
  throw invalid('That does not look like a phone number. Start it with + and the country code.', 'contact');
}
