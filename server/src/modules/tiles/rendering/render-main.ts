// The entry point of a render process. It exits when the parent's IPC channel closes.
import type { RenderRequest, RenderResponse } from './messages.ts';
import { renderMetatile } from './render-metatile.ts';

async function handleRequest(request: RenderRequest): Promise<RenderResponse> {
  try {
    return { images: await renderMetatile(request) };
  } catch (error) {
    // The later lines quote the SQL query, whose coordinates must stay out of the log.
    const [errorMessage = ''] = String(error).split('\n');
    return { errorMessage };
  }
}

process.on('message', async (request: RenderRequest) => {
  const response = await handleRequest(request);
  if (process.connected) process.send?.(response);
});
