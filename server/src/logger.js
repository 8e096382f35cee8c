import pino from 'pino';

// Only these properties are logged. A pg error also carries the failing row, which is user data.
const serializeError = ({ name, code, message, stack }) => ({ name, code, message, stack });

/** Writes JSON lines to standard output, or to `destination`. */
export function createLogger(options, destination) {
  const defaults = {
    timestamp: pino.stdTimeFunctions.isoTime,
    serializers: { err: serializeError },
  };
  return pino({ ...defaults, ...options }, destination);
}
