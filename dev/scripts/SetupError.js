/** A problem with the developer's machine, reported in two lines: the cause, then the fix. */
export class SetupError extends Error {
  name = 'SetupError';

  constructor(cause, fix) {
    super(`${cause}\n${fix}`);
  }
}

/** Runs a script's `main`, and prints a SetupError without a stack trace. */
export async function runScript(main) {
  try {
    await main();
  } catch (error) {
    if (!(error instanceof SetupError)) throw error;
    console.error(error.message);
    process.exitCode = 1;
  }
}
