/** Logs one line per request. Headers, query strings and bodies hold secrets and are left out. */
export function logRequests(logger) {
  return (request, response, next) => {
    const startTime = performance.now();
    const { method, path, ip } = request;
    response.once('close', () => {
      const { user, errorCode } = response.locals;
      const durationMs = Math.round(performance.now() - startTime);
      const entry = { method, path, ip, userId: user?.id, errorCode, durationMs };
      if (response.writableEnded) logger.info({ ...entry, status: response.statusCode }, 'request');
      else logger.info(entry, 'request aborted');
    });
    next();
  };
}
