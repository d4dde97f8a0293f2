import { intakeMessageSchema } from './schemas.ts';

function decodeBody(body: Buffer, contentType: string) {
  const charset = contentType.match(/charset="?([\w-]+)/i)?.[1] ?? 'utf-8';
  try {
    return new TextDecoder(charset, { fatal: true }).decode(body);
  } catch {
    // Terminals that do not send UTF-8 run on Polish Windows.
    return new TextDecoder('windows-1250').decode(body);
  }
}

function parseFields(text: string, contentType: string): unknown {
  if (/urlencoded/i.test(contentType)) return Object.fromEntries(new URLSearchParams(text));
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** A body without any known field, malformed JSON included, is the alarm's text. */
export function parseIntakeBody(body: Buffer, contentType = '') {
  const text = decodeBody(body, contentType);
  const fields = parseFields(text, contentType);
  const { data: message } = intakeMessageSchema.safeParse(fields);
  const isEmptyObject = text.trim() === '{}';
  const hasKnownField = Object.values(message ?? {}).some((value) => value !== undefined);
  return hasKnownField || isEmptyObject ? fields : { text };
}
