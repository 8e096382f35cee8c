import { text } from 'node:stream/consumers';
import promptPassword from '@inquirer/password';
import { InputError } from '../services/office/InputError.js';

/** Prompts twice without echo in a terminal; otherwise reads one line from standard input. */
export async function readPassword({ stdin, stderr }) {
  if (!stdin.isTTY) return (await text(stdin)).replace(/[\r\n]+$/, '');

  const streams = { input: stdin, output: stderr };
  const password = await promptPassword({ message: 'Password:' }, streams);
  if (password !== (await promptPassword({ message: 'Repeat the password:' }, streams))) {
    throw new InputError('The two passwords differ.');
  }
  return password;
}
