import { readFile, stat } from 'node:fs/promises';
import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import JSON5 from 'json5';
import { InputError } from './InputError.js';

const MAX_FILE_MEGABYTES = 10;
const REPLACEMENT_CHARACTER = '\uFFFD';

/** Reads a JSON file in UTF-8, or in the Unicode encoding that its byte order mark names. */
export async function readTemplateFile(filePath) {
  if ((await stat(filePath)).size > MAX_FILE_MEGABYTES * 2 ** 20) {
    throw new InputError(`${filePath} exceeds the limit of ${MAX_FILE_MEGABYTES} MB.`);
  }
  const text = legacyHookDecode(await readFile(filePath), 'utf-8');
  if (text.includes(REPLACEMENT_CHARACTER) || text.includes('\0')) {
    throw new InputError(`${filePath} is not UTF-8 text. Save it with the encoding UTF-8.`);
  }
  try {
    // Unlike JSON.parse, JSON5 reports the line of an error and accepts trailing commas.
    return JSON5.parse(text);
  } catch (cause) {
    const reason = cause.message.replace(/^JSON5: | at \d+:\d+$/g, '');
    const position = `line ${cause.lineNumber}, column ${cause.columnNumber}`;
    throw new InputError(`${filePath} is not valid JSON: ${reason} at ${position}.`, { cause });
  }
}
