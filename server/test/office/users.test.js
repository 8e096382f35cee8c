import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { verifyPassword } from '../../src/security/passwords.js';
import {
  createUser,
  disableUser,
  enableUser,
  listUsers,
  resetPassword,
} from '../../src/services/office/users.js';
import { createEmail, PASSWORD, setUpOfficeFactory } from './support/office.js';

const createOffice = setUpOfficeFactory();

async function hasPassword({ query, user }, password) {
  const [row] = await query('SELECT password_hash FROM users WHERE id = $1', user.id);
  return verifyPassword(row.password_hash, password);
}

const listSessions = ({ query }, user) => query('SELECT FROM sessions WHERE user_id = $1', user.id);

describe('createUser', () => {
  const createUserWith = ({ context, organisationId }, overrides) =>
    createUser(context, {
      organisationId,
      email: createEmail(),
      name: 'Demo Colleague',
      password: PASSWORD,
      ...overrides,
    });

  it('stores a hash of the password', async () => {
    expect(await hasPassword(await createOffice(), PASSWORD)).toBe(true);
  });

  it('refuses an email that differs from an existing one only in case', async () => {
    const office = await createOffice();
    const email = ` ${office.user.email.toUpperCase()} `;
    await expect(createUserWith(office, { email })).rejects.toThrow('already exists');
  });

  it.each([
    [{ email: 'inspector' }, 'email must be an email address, received "inspector"'],
    [{ name: ' ' }, 'name must not be empty'],
    [{ password: 'short' }, 'password must be at least 8 characters'],
    [{ organisationId: '42' }, '--organisation-id must be a UUID, received "42"'],
    [{ organisationId: randomUUID() }, 'No organisation has the id'],
  ])('names the cause for %j', async (overrides, expectedMessage) => {
    await expect(createUserWith(await createOffice(), overrides)).rejects.toThrow(expectedMessage);
  });
});

describe('resetPassword', () => {
  it('replaces the password', async () => {
    const office = await createOffice();
    await resetPassword(office.context, { email: office.user.email, password: 'another password' });
    expect(await hasPassword(office, 'another password')).toBe(true);
  });
});

describe.each([
  ['resetPassword', resetPassword],
  ['disableUser', disableUser],
])('%s', (_, changeUser) => {
  it("revokes that user's tokens and no others", async () => {
    const office = await createOffice();
    const colleague = await office.addUser();
    await office.addSession();
    await office.addSession({ user_id: colleague.id });
    await changeUser(office.context, { email: office.user.email, password: PASSWORD });
    expect(await listSessions(office, office.user)).toHaveLength(0);
    expect(await listSessions(office, colleague)).toHaveLength(1);
  });
});

describe('listUsers', () => {
  it('shows a disabled user as disabled', async () => {
    const { context, organisationId, user } = await createOffice();
    await disableUser(context, user);
    expect(await listUsers(context, { organisationId })).toMatchObject([{ state: 'disabled' }]);
  });

  it('shows a user who was enabled again as active', async () => {
    const { context, organisationId, user } = await createOffice();
    await disableUser(context, user);
    await enableUser(context, user);
    expect(await listUsers(context, { organisationId })).toMatchObject([{ state: 'active' }]);
  });
});
