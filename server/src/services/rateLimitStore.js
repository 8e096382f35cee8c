import {
  decrementHitCount,
  deleteHitCount,
  incrementHitCount,
} from '../repositories/rateLimits.js';

export const ACCOUNT_KEY_PREFIX = 'account:';

export function clearSignInFailures(database, email) {
  return deleteHitCount(database, ACCOUNT_KEY_PREFIX + email);
}

/** An express-rate-limit store in PostgreSQL, so that all server processes share its counts. */
export function createRateLimitStore(pool, { prefix, windowMs }) {
  return {
    prefix,
    increment: (key) => incrementHitCount(pool, prefix + key, windowMs),
    decrement: (key) => decrementHitCount(pool, prefix + key),
    resetKey: (key) => deleteHitCount(pool, prefix + key),
  };
}
