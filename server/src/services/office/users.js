import { z } from 'zod';
import { withWriteTransaction } from '../../database/transactions.js';
import {
  deleteUserTokens,
  findUserByEmail,
  insertUser,
  selectUsers,
  updatePasswordHash,
  updateUserDisabled,
} from '../../repositories/office/users.js';
import { hashPassword } from '../../security/passwords.js';
import { clearSignInFailures } from '../rateLimitStore.js';
import { InputError } from './InputError.js';
import { createRequiredTextSchema, emailSchema, idSchema, parseInput } from './inputSchemas.js';
import { parseOrganisationFilter, requireOrganisation } from './organisations.js';

const passwordSchema = z
  .string('is required')
  .min(8, 'must be at least 8 characters')
  .max(256, 'must be at most 256 characters')
  .regex(/^\P{Control}*$/u, 'must be one line without control characters');

export async function requireUser(database, email) {
  const user = await findUserByEmail(database, email);
  if (!user) throw new InputError(`No user has the email ${email}.`);
  return user;
}

export async function createUser({ pool }, input) {
  const { password, ...properties } = parseInput(
    {
      organisationId: idSchema,
      email: emailSchema,
      name: createRequiredTextSchema(120),
      password: passwordSchema,
    },
    input,
  );
  await requireOrganisation(pool, properties.organisationId);
  const passwordHash = await hashPassword(password);
  const user = await insertUser(pool, { ...properties, passwordHash });
  if (!user) throw new InputError(`A user with the email ${properties.email} already exists.`);
  return user;
}

export async function listUsers({ pool }, input = {}) {
  return selectUsers(pool, await parseOrganisationFilter(pool, input));
}

export async function resetPassword({ pool }, input) {
  const { email, password } = parseInput({ email: emailSchema, password: passwordSchema }, input);
  const passwordHash = await hashPassword(password);
  await withWriteTransaction(pool, async (client) => {
    const user = await requireUser(client, email);
    await updatePasswordHash(client, user.id, passwordHash);
    await deleteUserTokens(client, user.id);
    await clearSignInFailures(client, email);
  });
}

export async function disableUser({ pool }, input) {
  const { email } = parseInput({ email: emailSchema }, input);
  await withWriteTransaction(pool, async (client) => {
    const user = await requireUser(client, email);
    await updateUserDisabled(client, user.id, true);
    await deleteUserTokens(client, user.id);
  });
}

export async function enableUser({ pool }, input) {
  const { email } = parseInput({ email: emailSchema }, input);
  const user = await requireUser(pool, email);
  await updateUserDisabled(pool, user.id, false);
}
