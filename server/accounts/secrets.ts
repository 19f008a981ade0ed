import { createHash, randomBytes, randomInt } from 'node:crypto';

import { LIMITS } from '../../domain/limits';

const draw = (alphabet: string, length: number) =>
  Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');

export const newSignInCode = () => draw('0123456789', LIMITS.signInCodeLength);

/** Without the characters that get mistaken for each other. */
export const newInviteCode = () => draw('ABCDEFGHJKMNPQRSTUVWXYZ23456789', LIMITS.inviteCodeLength);

export const newToken = () => randomBytes(32).toString('base64url');

export const hashToken = (token: string) => createHash('sha256').update(token).digest('hex');
