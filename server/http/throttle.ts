import { RateLimiterRes, type RateLimiterAbstract } from 'rate-limiter-flexible';

import { MINUTE, SECOND } from '../../domain/limits';
import { Refusal } from '../../domain/refusal';

function tooMany(what: string, { msBeforeNext }: RateLimiterRes) {
  const minutes = Math.ceil(msBeforeNext / MINUTE);
  const message = `Too many ${what}. Try again in ${minutes > 1 ? `${minutes} minutes` : 'a minute'}.`;
  return new Refusal(429, { code: 'throttled', message }, Math.ceil(msBeforeNext / SECOND));
}

export const throttle = (what: string, limiter: RateLimiterAbstract) => ({
  async spend(key: string) {
    await limiter.consume(key).catch((reason: unknown) => {
      throw reason instanceof RateLimiterRes ? tooMany(what, reason) : reason;
    });
  },
  async refuseIfSpent(key: string) {
    const usage = await limiter.get(key);
    if (usage?.remainingPoints === 0) throw tooMany(what, usage);
  },
  refund: (key: string) => limiter.reward(key),
  reset: (key: string) => limiter.delete(key),
});
