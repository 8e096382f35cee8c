import { existsSync } from 'node:fs';
import { mkdtemp, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { InputError } from '../services/office/InputError.js';

/**
 * Lets writeOutput create a file or directory under a temporary name, then moves it to outputPath.
 * A failure leaves nothing behind, and an existing outputPath is never replaced.
 */
export async function writeOutputAtomically(outputPath, writeOutput) {
  const parentDirectory = path.dirname(path.resolve(outputPath));
  if (existsSync(outputPath)) {
    throw new InputError(`${outputPath} already exists. Choose another --output path.`);
  }
  if (!existsSync(parentDirectory)) {
    throw new InputError(`The output directory ${parentDirectory} does not exist.`);
  }
  const temporaryDirectory = await mkdtemp(path.join(parentDirectory, '.floornote-export-'));
  try {
    const temporaryPath = path.join(temporaryDirectory, 'output');
    await writeOutput(temporaryPath);
    // rename refuses a directory with content but replaces a file, so a file's name is claimed
    // exclusively first, in case another export finished in the meantime.
    if ((await stat(temporaryPath)).isFile()) await writeFile(outputPath, '', { flag: 'wx' });
    await rename(temporaryPath, outputPath);
  } finally {
    await rm(temporaryDirectory, { recursive: true, force: true });
  }
}
