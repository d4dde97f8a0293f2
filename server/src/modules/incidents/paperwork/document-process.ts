import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import pLimit from 'p-limit';
import { ApiError } from '../../../lib/errors.ts';
import { forkModule } from '../../../lib/fork-module.ts';
import type { DocumentRequest } from './document-process-entry.ts';

const RENDER_TIMEOUT_MS = 60_000;
const MAX_QUEUED_DOCUMENT_COUNT = 16;
const BUSY_RETRY_SECONDS = 10;

/** One process at a time leaves the other cores to alarms. */
const renderQueue = pLimit(1);

async function runDocumentProcess(request: DocumentRequest) {
  const child = forkModule(new URL('document-process-entry', import.meta.url), [], {
    // JSON, the default, would turn dates into strings.
    serialization: 'advanced',
    stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
    timeout: RENDER_TIMEOUT_MS,
  });
  if (!child.stdout) throw new Error('The document process has no stdout.');
  child.send(request);
  const [content, [exitCode, signal]] = await Promise.all([
    buffer(child.stdout),
    once(child, 'close'),
  ]);
  if (exitCode !== 0) throw new Error(`The document process ended with ${signal ?? exitCode}.`);
  return content;
}

/** Renders in a child process: a document takes hundreds of milliseconds of synchronous work. */
export function renderDocument(request: DocumentRequest) {
  if (renderQueue.pendingCount >= MAX_QUEUED_DOCUMENT_COUNT) {
    throw new ApiError(
      503,
      'SERVICE_UNAVAILABLE',
      'The document queue is full.',
      BUSY_RETRY_SECONDS,
    );
  }
  return renderQueue(runDocumentProcess, request);
}
