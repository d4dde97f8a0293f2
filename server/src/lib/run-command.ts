import { OperatorError } from './errors.ts';

/** Runs the body of a command-line entry point and exits with status 1 if it fails. */
export async function runCommand(command: () => Promise<unknown>) {
  try {
    await command();
  } catch (error) {
    console.error(error instanceof OperatorError ? error.message : error);
    process.exit(1);
  }
}
