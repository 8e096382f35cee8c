import { ipKeyGenerator, rateLimit } from 'express-rate-limit';
import { ACCOUNT_KEY_PREFIX, createRateLimitStore } from '../services/rateLimitStore.js';

const WINDOW_MS = 15 * 60 * 1000;
const MAX_FAILURES_PER_ADDRESS = 100;
const MAX_FAILURES_PER_ACCOUNT = 10;

/** Counts failed sign-ins, and calls `handler` in place of the route once a limit is exceeded. */
export function limitSignInAttempts({ pool, logger }, handler) {
  const createLimiter = (prefix, limit, keyGenerator) =>
    rateLimit({
      windowMs: WINDOW_MS,
      limit,
      keyGenerator,
      handler,
      logger,
      store: createRateLimitStore(pool, { prefix, windowMs: WINDOW_MS }),
      skipSuccessfulRequests: true,
    });
  return [
    createLimiter('address:', MAX_FAILURES_PER_ADDRESS, ({ ip }) => ipKeyGenerator(ip)),
    createLimiter(ACCOUNT_KEY_PREFIX, MAX_FAILURES_PER_ACCOUNT, ({ res }) => res.locals.email),
  ];
}
