import { ApiError } from '../errors.js';
import { authenticateToken } from '../services/sessions.js';

/** Sets `response.locals.user` and `response.locals.token`, or answers 401 or 403. */
export function authenticate(dependencies, { allowErasedAccount = false } = {}) {
  return async (request, response, next) => {
    const token = request.get('Authorization')?.match(/^Bearer +(\S+)$/i)?.[1];
    const { user, isErased } = await authenticateToken(dependencies, token);
    if (isErased && !allowErasedAccount) throw new ApiError('account_erased');
    Object.assign(response.locals, { user, token });
    next();
  };
}
