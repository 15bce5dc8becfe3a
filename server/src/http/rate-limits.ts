import rateLimit from '@fastify/rate-limit';
import { tidyEmail } from '@lookbook/core/email';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { Refusal } from '../refusal';

export const DEFAULT_RATES = {
  failedSignInsPerMinute: 10,
  signUpsPerHour: 60,
  callsPerMinute: 6000,
};

export type Rates = typeof DEFAULT_RATES;

type Count = (request: FastifyRequest, reply?: FastifyReply) => Promise<void>;

export interface RateLimits {
  /** Per account, or per address before sign-in. */
  countCall: Count;
  countSignUp: Count;
  /** Runs a check of a password or code, which counts against the limit unless it succeeds. */
  guardSecret<Result>(reply: FastifyReply, check: () => Promise<Result>): Promise<Result>;
}

const MINUTE_MS = 60_000;
const KEYS_REMEMBERED = 50_000;

const callerOf = (request: FastifyRequest) => request.account?.id ?? request.ip;

function guessedAccountOf(request: FastifyRequest) {
  const { email } = request.body as { email?: string };
  // Every spelling of an address shares one count.
  return `${request.account?.id ?? tidyEmail(email ?? '')} ${request.ip}`;
}

export async function createRateLimits(app: FastifyInstance, rates: Rates): Promise<RateLimits> {
  await app.register(rateLimit, { global: false });

  function limiter(options: Parameters<typeof app.createRateLimit>[0], limit: string) {
    const settings = { cache: KEYS_REMEMBERED, ...options };
    const apply = app.createRateLimit(settings);
    const count: Count = async (request, reply) => {
      const result = await apply(request);
      if (result.isAllowed || !result.isExceeded) return;
      void reply?.header('retry-after', result.ttlInSeconds);
      const wait = `Try again in ${result.ttlInSeconds} seconds.`;
      throw new Refusal(429, 'too_fast', `The limit is ${result.max} ${limit}. ${wait}`);
    };
    return { count, refund: (request: FastifyRequest) => apply(request, { refund: true }) };
  }

  const calls = limiter(
    { max: rates.callsPerMinute, timeWindow: MINUTE_MS, keyGenerator: callerOf },
    'calls a minute',
  );
  const signUps = limiter(
    { max: rates.signUpsPerHour, timeWindow: 60 * MINUTE_MS },
    'sign-ups an hour',
  );
  const guesses = limiter(
    { max: rates.failedSignInsPerMinute, timeWindow: MINUTE_MS, keyGenerator: guessedAccountOf },
    'failed attempts a minute',
  );

  return {
    countCall: calls.count,
    countSignUp: signUps.count,
    // Counted first and refunded, so that simultaneous guesses cannot slip past the limit.
    async guardSecret(reply, check) {
      await guesses.count(reply.request, reply);
      const result = await check();
      await guesses.refund(reply.request);
      return result;
    },
  };
}
