import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';
import { scrypt } from 'node:crypto';
import { promisify } from 'node:util';
import { RateLimiterPostgres } from 'rate-limiter-flexible';

import type { Credentials } from '../../domain/account';
import { MINUTE } from '../../domain/limits';
import { Refusal } from '../../domain/refusal';
import type { Queries } from '../db/connect';
import { signInCodes } from '../db/schema';
import { throttle } from '../http/throttle';
import type { Services } from '../http/types';
import { isEmail, readContact } from './contact';
import { newSignInCode } from './secrets';

const LIFE_MINUTES = 10;
const MAX_TRIES = 5;
const GUESSES = ['wrong_code', 'wrong_invite'];

// Eight digits are few enough to try them all against a fast hash.
const hashCode = async (code: string, contact: string) =>
  (await promisify<string, string, number, Buffer>(scrypt)(code, contact, 32)).toString('hex');

const wrongCode = () =>
  new Refusal(401, {
    code: 'wrong_code',
    field: 'code',
    message: 'That code is wrong or no longer valid. Check it, or ask for a new one.',
  });

export function createCodes({ db, settings, sendMail, sendText }: Services) {
  const allowance = (keyPrefix: string, points: number) =>
    new RateLimiterPostgres({
      storeClient: db.$client,
      storeType: 'pool',
      tableName: 'throttles',
      tableCreated: true,
      duration: LIFE_MINUTES * 60,
      keyPrefix,
      points,
    });
  // Only unused codes and wrong guesses count, so a whole depot can sign in from one address.
  const unusedByContact = throttle('codes were asked for', allowance('contact', 5));
  const unusedByAddress = throttle('codes were asked for', allowance('address', 200));
  const wrongByAddress = throttle('wrong codes', allowance('guess', 100));

  return {
    async send(typed: string, address: string, log: FastifyBaseLogger) {
      const contact = readContact(typed, settings);
      await unusedByAddress.spend(address);
      await unusedByContact.spend(contact);

      const code = newSignInCode();
      const expiresAt = new Date(Date.now() + LIFE_MINUTES * MINUTE).toISOString();
      const row = { contact, codeHash: await hashCode(code, contact), tries: 0, expiresAt };
      await db.delete(signInCodes).where(lt(signInCodes.expiresAt, sql`now()`));
      await db.insert(signInCodes).values(row).onConflictDoUpdate({ target: signInCodes.contact, set: row });

      const deliver = !isEmail(contact) && sendText ? sendText : sendMail;
      try {
        await deliver(
          contact,
          `Your Brimlog sign-in code is ${code}. It works once, for ${LIFE_MINUTES} minutes.`,
        );
      } catch (error) {
        // The full error can quote the message, or the gateway's address with its password.
        const { code: reason, name } = error as NodeJS.ErrnoException;
        log.error(
          { reason: reason ?? name },
          `sending by ${isEmail(contact) ? 'SMTP_URL' : 'SMS_URL'} failed`,
        );
        await Promise.all([unusedByContact.refund(contact), unusedByAddress.refund(address)]);
        await db.delete(signInCodes).where(eq(signInCodes.codeHash, row.codeHash));
        throw new Refusal(503, {
          code: 'not_delivered',
          message: 'The code could not be sent. Try again in a moment.',
        });
      }
    },

    /** Runs `admit` for a right code. The code is used up only if `admit` succeeds. */
    async redeem<T>(
      given: Credentials,
      address: string,
      admit: (tx: Queries, contact: string) => Promise<T>,
    ) {
      const contact = readContact(given.contact, settings);
      await wrongByAddress.refuseIfSpent(address);
      const codeHash = await hashCode(given.code, contact);
      const theirs = eq(signInCodes.contact, contact);

      // The row stays locked until a wrong try is counted, so guesses sent together get no extra tries.
      const outcome = await db.transaction(async (tx) => {
        const [live] = await tx
          .select()
          .from(signInCodes)
          .where(and(theirs, gt(signInCodes.expiresAt, sql`now()`), lt(signInCodes.tries, MAX_TRIES)))
          .for('update');
        try {
          if (live?.codeHash !== codeHash) throw wrongCode();
          const admitted = await admit(tx, contact);
          await tx.delete(signInCodes).where(theirs);
          return admitted;
        } catch (error) {
          if (!(error instanceof Refusal && GUESSES.includes(error.body.code))) throw error;
          await tx
            .update(signInCodes)
            .set({ tries: sql`tries + 1` })
            .where(theirs);
          return error;
        }
      });

      if (outcome instanceof Refusal) {
        await wrongByAddress.spend(address);
        throw outcome;
      }
      await Promise.all([unusedByContact.reset(contact), unusedByAddress.refund(address)]);
      return outcome;
    },
  };
}
