import { execFile } from 'node:child_process';
import { Readable } from 'node:stream';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { describe, expect, it } from 'vitest';
import { createProgram } from '../../src/cli/createProgram.js';
import { runAdminCommand } from '../../src/cli/runAdminCommand.js';
import { verifyPassword } from '../../src/security/passwords.js';
import { createPdf, writeTemporaryFile } from './support/files.js';
import { createEmail, setUpOfficeFactory } from './support/office.js';

const createOffice = setUpOfficeFactory();
const MAIN_PATH = fileURLToPath(new URL('../../src/cli/main.js', import.meta.url));
const ID_LINE = /^[0-9a-f-]{36}\n$/;

const getEnvironment = (office) => ({
  DATABASE_URL: office?.databaseUrl,
  MEDIA_DIRECTORY: office?.mediaDirectory,
});

/** `commandLine` is split at spaces. */
async function runAdmin(office, commandLine, input = '') {
  const output = { stdout: '', stderr: '' };
  const createSink = (name) => ({ write: (text) => (output[name] += text) });
  const streams = {
    stdin: Readable.from([Buffer.from(input)]),
    stdout: createSink('stdout'),
    stderr: createSink('stderr'),
  };
  const environment = getEnvironment(office);
  const exitCode = await runAdminCommand(commandLine.split(' '), { environment, streams });
  return { exitCode, ...output };
}

describe('--help', () => {
  const commandNames = createProgram({}).commands.map((command) => command.name());

  it.each(commandNames)('shows an example for %s without a database', async (name) => {
    const { exitCode, stdout } = await runAdmin(null, `${name} --help`);
    expect(exitCode).toBe(0);
    expect(stdout).toContain(`Example:\n  npm run admin -- ${name}`);
  });
});

describe('creating', () => {
  it('prints each new id alone, for use in the next command', async () => {
    const office = await createOffice();
    async function create(commandLine, input) {
      const result = await runAdmin(office, commandLine, input);
      expect(result).toEqual({ exitCode: 0, stdout: expect.stringMatching(ID_LINE), stderr: '' });
      return result.stdout.trim();
    }
    const email = createEmail();
    const templatePath = await writeTemporaryFile('t.json', '{"name": "Survey", "fields": []}');
    const organisation = `--organisation-id ${await create('create-organisation --name Acme')}`;
    await create(`create-user ${organisation} --email ${email} --name Demo`, 'long password\n');
    const templateId = await create(`import-template ${organisation} ${templatePath}`);
    await create(
      `create-assignment --assignee-email ${email} --template-id ${templateId} --site A --building B`,
    );
  });

  it('prints only the id when the process imports a PDF', async () => {
    const office = await createOffice();
    const filePath = await writeTemporaryFile('plan.pdf', await createPdf());
    const args = ['add-floor-plan', '--assignment-id', office.assignmentId, '--level', '1'];
    const { stdout } = await promisify(execFile)(process.execPath, [MAIN_PATH, ...args, filePath], {
      env: { ...process.env, ...getEnvironment(office) },
    });
    expect(stdout).toMatch(ID_LINE);
  });

  it('reads a password from standard input without its line ending', async () => {
    const office = await createOffice();
    await runAdmin(office, `reset-password --email ${office.user.email}`, ' long password \r\n');
    const [user] = await office.query('SELECT * FROM users WHERE id = $1', office.user.id);
    expect(await verifyPassword(user.password_hash, ' long password ')).toBe(true);
  });
});

describe('listing', () => {
  it('prints a table', async () => {
    const office = await createOffice();
    const { stdout } = await runAdmin(
      office,
      `list-users --organisation-id ${office.organisationId}`,
    );
    expect(stdout).toMatch(/^ID +EMAIL +NAME +STATE +ORGANISATION\n.* Demo Inspector +active /);
  });

  it('prints JSON with --json', async () => {
    const office = await createOffice();
    const commandLine = `list-assignments --assignee-email ${office.user.email} --json`;
    const { stdout } = await runAdmin(office, commandLine);
    expect(JSON.parse(stdout)).toMatchObject([{ id: office.assignmentId }]);
  });

  it("shows the ids of an assignment's plans and observations", async () => {
    const office = await createOffice();
    const [plan, observation] = [await office.addPlan(), await office.addObservation()];
    const { stdout } = await runAdmin(
      office,
      `show-assignment --assignment-id ${office.assignmentId}`,
    );
    expect(stdout).toContain(plan.id);
    expect(stdout).toContain(observation.id);
  });

  it("removes escape characters from an inspector's text", async () => {
    const office = await createOffice();
    await office.addObservation({ title: 'Door\u001b[2J' });
    const { stdout } = await runAdmin(
      office,
      `show-assignment --assignment-id ${office.assignmentId}`,
    );
    expect(stdout).toContain('Door [2J');
  });

  it('prints a revision with its note and labelled answers', async () => {
    const office = await createOffice();
    const { id } = await office.addObservation({ note: 'Loose', template_values: { gap: 12 } });
    await runAdmin(office, `delete-observation --observation-id ${id}`);
    const { stdout } = await runAdmin(office, `list-revisions --observation-id ${id}`);
    expect(stdout).toMatch(/Note +Loose\n[^]*Gap \(mm\) +12\n/);
  });
});

it('removes the due date with --no-due-date', async () => {
  const office = await createOffice();
  const { id } = await office.addAssignment({ dueDate: '2027-03-23' });
  await runAdmin(office, `update-assignment --assignment-id ${id} --no-due-date`);
  const rows = await office.query('SELECT due_date FROM assignments WHERE id = $1', id);
  expect(rows).toEqual([{ due_date: null }]);
});

describe('failure', () => {
  it.each([
    ['create-organisation', "required option '--name <text>' not specified"],
    ['show-assignment --assignment-id 7', '--assignment-id must be a UUID, received "7"'],
    ['import-template missing.json', 'No such file or directory: missing.json'],
  ])('of %s exits with 1 and names the cause in one line', async (commandLine, expectedCause) => {
    const expected = { exitCode: 1, stdout: '', stderr: `error: ${expectedCause}\n` };
    expect(await runAdmin(await createOffice(), commandLine)).toEqual(expected);
  });

  it('names DATABASE_URL when the database is unreachable', async () => {
    const office = await createOffice();
    const databaseUrl = `postgresql:///floornote?host=${office.mediaDirectory}`;
    const { stderr } = await runAdmin({ ...office, databaseUrl }, 'list-users');
    expect(stderr).toContain('Cannot connect to DATABASE_URL');
  });
});
