import { createOrganisation, listOrganisations } from '../../services/office/organisations.js';
import {
  createUser,
  disableUser,
  enableUser,
  listUsers,
  resetPassword,
} from '../../services/office/users.js';
import { formatList } from '../output.js';
import { readPassword } from '../readPassword.js';

const USER_COLUMNS = {
  Id: 'id',
  Email: 'email',
  Name: 'displayName',
  State: 'state',
  Organisation: 'organisationName',
};

export function addUserCommands(addCommand) {
  addCommand('create-organisation', {
    description: 'Create an organisation and print its id',
    example: '--name "Northgate Surveys"',
    run: async (context, options) => (await createOrganisation(context, options)).id,
  }).requiredOption('--name <text>', 'the name, as printed on reports');

  addCommand('list-organisations', {
    description: 'List organisations',
    example: '--json',
    run: async (context, options) =>
      formatList(await listOrganisations(context), { Id: 'id', Name: 'name' }, options),
  }).option('--json', 'print JSON instead of a table');

  addCommand('create-user', {
    description: 'Create a user and print their id; reads the password from a prompt or stdin',
    example: '--organisation-id <id> --email inspector@example.com --name "Demo Inspector"',
    async run(context, options) {
      const password = await readPassword(context.streams);
      return (await createUser(context, { ...options, password })).id;
    },
  })
    .requiredOption('--organisation-id <id>', "the user's organisation")
    .requiredOption('--email <address>', 'the address to sign in with')
    .requiredOption('--name <text>', 'the name, as shown in the app and on reports');

  addCommand('list-users', {
    description: 'List users',
    example: '--organisation-id <id>',
    run: async (context, options) =>
      formatList(await listUsers(context, options), USER_COLUMNS, options),
  })
    .option('--organisation-id <id>', 'only this organisation')
    .option('--json', 'print JSON instead of a table');

  addCommand('reset-password', {
    description: "Set a password from a prompt or stdin, and revoke the user's tokens",
    example: '--email inspector@example.com',
    async run(context, { email }) {
      await resetPassword(context, { email, password: await readPassword(context.streams) });
      return 'Password reset. The user must sign in again.';
    },
  }).requiredOption('--email <address>', "the user's address");

  addCommand('disable-user', {
    description: "Block sign-in and revoke the user's tokens",
    example: '--email inspector@example.com',
    async run(context, options) {
      await disableUser(context, options);
      return 'User disabled.';
    },
  }).requiredOption('--email <address>', "the user's address");

  addCommand('enable-user', {
    description: 'Let a disabled user sign in again',
    example: '--email inspector@example.com',
    async run(context, options) {
      await enableUser(context, options);
      return 'User enabled.';
    },
  }).requiredOption('--email <address>', "the user's address");
}
