import type { Executor } from '../../database/client.ts';

export const rebuildSearchIndex: (transaction: Executor) => Promise<void> = async () => {};
