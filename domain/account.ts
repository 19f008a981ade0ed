import { z } from 'zod';

import { flag, plainDigits, requiredText } from './fields';
import { LIMITS } from './limits';

export const roleSchema = z.enum(['operator', 'supervisor'], 'The role must be operator or supervisor.');
export type Role = z.infer<typeof roleSchema>;

export const userSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  displayName: z.string(),
  role: roleSchema,
  active: z.boolean(),
  version: z.number(),
});
export type User = z.infer<typeof userSchema>;

/** A user as supervisors see them. */
export const personSchema = userSchema.extend({ contact: z.string(), lastSyncAt: z.string().nullable() });
export type Person = z.infer<typeof personSchema>;

export const organisationSchema = z.object({
  id: z.string(),
  name: z.string(),
  timeZone: z.string(),
  inviteCode: z.string().optional(),
  createdAt: z.string(),
  version: z.number(),
});
export type Organisation = z.infer<typeof organisationSchema>;

export const sessionSchema = z.object({
  token: z.string(),
  expiresAt: z.string(),
  epoch: z.string(),
  contact: z.string(),
  user: userSchema,
  organisation: organisationSchema,
});
export type Session = z.infer<typeof sessionSchema>;

export const signInMethodsSchema = z.object({ email: z.boolean(), sms: z.boolean() });

/** Codes get read aloud and pasted, so spaces, dashes and case carry no meaning. */
const typedCode = (pattern: string, message: string) =>
  z
    .string(message)
    .overwrite((typed) => plainDigits(typed).replace(/[\s-]/g, '').toUpperCase())
    .regex(new RegExp(`^${pattern}$`), message);

function isTimeZone(timeZone: string) {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

export const codeRequestSchema = z.object({
  contact: requiredText('An e-mail address or phone number', 254),
});

export const credentialsSchema = codeRequestSchema.extend({
  code: typedCode(`\\d{${LIMITS.signInCodeLength}}`, `The code has ${LIMITS.signInCodeLength} digits.`),
});
export type Credentials = z.infer<typeof credentialsSchema>;

export const profileSchema = z.object({ displayName: requiredText('Your name', LIMITS.nameLength) });

export const joiningSchema = profileSchema.extend({
  inviteCode: typedCode(
    `[A-Z0-9]{${LIMITS.inviteCodeLength}}`,
    `An invite code has ${LIMITS.inviteCodeLength} letters and digits.`,
  ),
});

export const signInSchema = credentialsSchema.extend(joiningSchema.partial().shape);
export type SignIn = z.infer<typeof signInSchema>;

export const organisationNameSchema = z.object({
  name: requiredText('The organisation’s name', LIMITS.nameLength),
});

export const foundingSchema = credentialsSchema.extend({
  ...profileSchema.shape,
  ...organisationNameSchema.shape,
  timeZone: z.string('The time zone is required.').refine(isTimeZone, 'That time zone is not known.'),
});
export type Founding = z.infer<typeof foundingSchema>;

export const personChangeSchema = z
  .object({ role: roleSchema, active: flag('active') })
  .partial()
  .refine((change) => Object.keys(change).length > 0, 'Give a role, or whether the person is active.');
export type PersonChange = z.infer<typeof personChangeSchema>;

export const userAnswerSchema = z.object({ user: userSchema });
export const organisationAnswerSchema = z.object({ organisation: organisationSchema });
