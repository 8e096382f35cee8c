/** An operator's input was refused. The message names the cause and is printed without a stack. */
export class InputError extends Error {
  name = 'InputError';
}
