import { readFile } from 'node:fs/promises';
import { getErrorCode, getRootCause, OperatorError } from '../../../lib/errors.ts';

export interface TextOptions {
  /** A WHATWG label, such as `windows-1250`. The default is UTF-8. */
  encoding?: string;
}

export function createDecoder({ encoding = 'utf-8' }: TextOptions) {
  return new TextDecoder(encoding, { fatal: true });
}

/** Describes a failure to read the file `fileName`, which was expected to be `formatName`. */
export function toFileError(error: unknown, fileName: string, formatName: string) {
  if (error instanceof OperatorError) return error;
  const cause = getRootCause(error);
  const reason = cause instanceof Error ? cause.message : String(cause);
  if (getErrorCode(error)?.startsWith('ERR_ENCODING')) {
    return new OperatorError(
      `${fileName} cannot be decoded (${reason}). If it is ${formatName}, pass its encoding, such as --encoding windows-1250 or --encoding utf-16le.`,
    );
  }
  return new OperatorError(`${fileName} is truncated or is not ${formatName} (${reason}).`);
}

export async function readText(filePath: string, options: TextOptions) {
  return createDecoder(options).decode(await readFile(filePath));
}
