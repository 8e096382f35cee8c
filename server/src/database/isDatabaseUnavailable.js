// SQLSTATE classes: connection, rollback (deadlock), resources, operator intervention. Then a lock
// timeout, an idle-transaction timeout, and a read-only server after a failover.
const SQLSTATE_PATTERN = /^(08...|40...|53...|57...|55P03|25P03|25006)$/;
const NETWORK_ERROR_CODES = new Set([
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
]);
// pg gives its own connection errors no code.
const DRIVER_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded|Query read timeout|Client has encountered a connection)/;

/** True if the same request can succeed once PostgreSQL is reachable or less busy. */
export function isDatabaseUnavailable({ code, syscall, message }) {
  return (
    SQLSTATE_PATTERN.test(code) ||
    NETWORK_ERROR_CODES.has(code) ||
    syscall === 'connect' ||
    DRIVER_MESSAGE_PATTERN.test(message)
  );
}
