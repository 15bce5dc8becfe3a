import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import * as z from 'zod';
import type { AboutOptions } from '../about/settings';
import type { Account } from '../accounts/sessions';
import type { Context } from '../context';
import type { ForecastSource } from '../forecast/sources';
import type { PlatformSignInOptions } from '../platform-sign-in/settings';
import type { RateLimits } from './rate-limits';

declare module 'fastify' {
  interface FastifyInstance {
    limits: RateLimits;
  }
  interface FastifyRequest {
    /** The caller. Not set on a public route. */
    account: Account;
  }
  interface FastifyContextConfig {
    /** Open to callers who are not signed in. */
    public?: boolean;
    /** Left out of the account's calls a minute. */
    uncounted?: boolean;
  }
}

export const API_PREFIX = '/api/v1';

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export interface FeatureOptions extends AboutOptions, PlatformSignInOptions {
  /** Takes the place of the imported forecasts. */
  forecasts?: ForecastSource;
}

/** A feature's calls. Paths are relative to the API's prefix. */
export type Routes = (api: Api, context: Context, options: FeatureOptions) => void;

export const PUBLIC = { public: true };
export const NO_CONTENT = { 204: z.undefined().describe('Done.') };
