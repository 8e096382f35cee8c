import { hash, verify } from '@node-rs/argon2';

// Keyboards differ in how they encode accented letters.
const normalizePassword = (password) => password.normalize('NFKC');

/** Uses Argon2id with the library's defaults: 19 MiB, 2 iterations. */
export function hashPassword(password) {
  return hash(normalizePassword(password));
}

/** Takes equally long when `passwordHash` is absent, so timing does not reveal accounts. */
export async function verifyPassword(passwordHash, password) {
  if (passwordHash) return verify(passwordHash, normalizePassword(password));
  await hashPassword(password);
  return false;
}
