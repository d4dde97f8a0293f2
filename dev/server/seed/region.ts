import type { App } from '../../../server/src/app.ts';
import { createBrigade } from '../factories.ts';

export async function seedRegion(app: App, regionFile?: string) {
  await createBrigade(app.database, { registryId: 'osm:node/1', officialName: regionFile });
}
