import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import type { RenderRequest } from '../../src/modules/tiles/rendering/messages.ts';
import { RenderPool } from '../../src/modules/tiles/rendering/render-pool.ts';
import { fillPolygon } from '../../src/modules/tiles/style/symbolizers.ts';
import { TileStore } from '../../src/modules/tiles/tile-store.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();

const requestTile = (tilePath: string) => server.request(null, 'GET', `/tiles/labels/${tilePath}`);
const getHealth = async () => (await server.request(null, 'GET', '/health')).json();

describe('render pool', () => {
  const request: RenderRequest = {
    style: {
      layers: [
        {
          source: { query: 'select !bbox! as geom' },
          rules: [{ symbolizers: [fillPolygon('red')] }],
        },
      ],
    },
    metatile: { z: 5, x: 17, y: 10, side: 1 },
    scale: 1,
    format: 'png8',
  };
  const expectedImages = [expect.any(Buffer)];
  let pool: RenderPool;

  beforeAll(async () => {
    pool = new RenderPool(server.app.config.DATABASE_URL, { processCount: 1, maxQueueLength: 2 });
    await pool.render(request);
  });
  afterAll(() => pool.stop());

  test('a render succeeds although its process is killed', async () => {
    const [processId] = pool.processIds;

    const render = pool.render(request);
    process.kill(processId, 'SIGKILL');

    expect(await render).toEqual(expectedImages);
  });

  test('a render succeeds after the database has dropped the connection', async () => {
    await pool.render(request);
    await server.database.execute(sql`
      select pg_terminate_backend(pid, 5000) from pg_stat_activity
      where datname = current_database() and application_name = 'zastep-tiles'`);

    expect(await pool.render(request)).toEqual(expectedImages);
  });

  test('renders beyond the queue length are refused', async () => {
    const results = await Promise.allSettled(Array.from({ length: 5 }, () => pool.render(request)));

    expect(results.at(0)).toMatchObject({ status: 'fulfilled' });
    expect(results.at(-1)).toMatchObject({ reason: { code: 'RENDER_QUEUE_FULL' } });
  });

  test('cancelled renders leave their positions in the queue to a new one', async () => {
    let isCancelled = false;
    const earlierRenders = Promise.allSettled(
      Array.from({ length: 3 }, () => pool.render(request, () => isCancelled)),
    );

    isCancelled = true;

    expect(await pool.render(request)).toEqual(expectedImages);
    expect(await earlierRenders).toMatchObject([
      { status: 'fulfilled' },
      { reason: { code: 'RENDER_CANCELLED' } },
      { reason: { code: 'RENDER_CANCELLED' } },
    ]);
  });
});

describe('tile store', () => {
  function createStore() {
    const store = new TileStore(server.app.config, server.database, expect.unreachable);
    onTestFinished(() => store.stop());
    return store;
  }

  test('concurrent requests within a metatile share one render', async () => {
    const store = createStore();
    const render = vi.spyOn(store.renderPool, 'render');

    await Promise.all([0, 1, 0, 1].map((x) => store.getTile('labels', { z: 12, x, y: 0 })));

    expect(render).toHaveBeenCalledOnce();
  });

  test('a shared render is not cancelled while one request still waits for it', async () => {
    const store = createStore();
    const tile = { z: 12, x: 0, y: 100 };
    const otherMetatiles = [0, 2, 4, 6].map((x) => ({ z: 12, x, y: 102 }));
    const render = vi.spyOn(store.renderPool, 'render');
    const otherImages = Promise.all(otherMetatiles.map((other) => store.getTile('labels', other)));
    await vi.waitFor(() => expect(render).toHaveBeenCalledTimes(otherMetatiles.length), 10_000);

    const [, result] = await Promise.allSettled([
      store.getTile('labels', tile, () => true),
      store.getTile('labels', tile),
      otherImages,
    ]);

    expect(result.status).toBe('fulfilled');
  });

  test('a second instance reads a tile from disk without rendering', async () => {
    const renderedImage = (await requestTile('6/35/21')).rawPayload;
    const store = createStore();

    const image = await store.getTile('labels', { z: 6, x: 35, y: 21 });

    expect(image).toEqual(renderedImage);
    expect(store.renderPool.processIds).toEqual([]);
  });
});

describe('server', () => {
  test('a tile from before the first import must be revalidated', async () => {
    expect((await requestTile('6/35/21')).headers['cache-control']).toBe('no-cache');
  });

  test('the render of an aborted request is cancelled', async () => {
    const render = vi.spyOn(RenderPool.prototype, 'render');
    onTestFinished(() => render.mockRestore());
    // A render that stays pending, as it does in a long queue.
    render.mockReturnValueOnce(new Promise(() => undefined));
    const client = new AbortController();
    const response = fetch(`${server.url}/tiles/labels/13/0/0`, { signal: client.signal });
    await vi.waitFor(() => expect(render).toHaveBeenCalled(), 10_000);
    const [[, isCancelled]] = render.mock.calls;
    expect(isCancelled?.()).toBe(false);

    client.abort();

    await expect(response).rejects.toThrow('aborted');
    await vi.waitFor(() => expect(isCancelled?.()).toBe(true), 10_000);
  });

  describe('while the cache cannot be written', () => {
    const getCacheDirectory = () => path.join(server.app.config.DATA_DIRECTORY, 'tiles');
    let statusCode: number;

    beforeAll(async () => {
      await rm(getCacheDirectory(), { recursive: true, force: true });
      await writeFile(getCacheDirectory(), 'A file at this path makes every write fail.');
      ({ statusCode } = await requestTile('7/71/42'));
    });
    afterAll(() => rm(getCacheDirectory()));

    test('a tile is served', () => {
      expect(statusCode).toBe(200);
    });

    test('health is degraded', async () => {
      expect((await getHealth()).degraded).toContain('tileCache');
    });
  });

  describe('after a failed render', () => {
    const TILE_PATH = '14/9000/5400';
    let failedResponse: Awaited<ReturnType<typeof requestTile>>;
    let health: { degraded: string[] };

    beforeAll(async () => {
      await server.database.execute(sql`alter table osm_roads rename to renamed_roads`);
      failedResponse = await requestTile(TILE_PATH);
      health = await getHealth();
      await server.database.execute(sql`alter table renamed_roads rename to osm_roads`);
    });

    test('the response has no body and may not be stored', () => {
      expect(failedResponse).toMatchObject({
        statusCode: 503,
        body: '',
        headers: { 'cache-control': 'no-store' },
      });
    });

    test('health is degraded', () => {
      expect(health.degraded).toContain('tiles');
    });

    test('the next request renders the tile', async () => {
      expect((await requestTile(TILE_PATH)).statusCode).toBe(200);
    });
  });
});
