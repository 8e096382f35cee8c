import { createHash, randomBytes } from 'node:crypto';

/** Returns 256 random bits, for a token or a sign-in code. */
export const generateSecret = () => randomBytes(32).toString('base64url');

export const hashSecret = (secret) => createHash('sha256').update(secret).digest();
