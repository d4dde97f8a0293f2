import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { beforeAll, describe, expect, it, vi } from 'vitest';
import { ExtractBuilder, toPosition } from '../../../dev/sample-region/extract-builder.ts';
import { parsePoints } from '../../../dev/sample-region/vectors.ts';
import { runImport } from '../../src/modules/imports/run-import.ts';
import type { ImportSummary } from '../../src/modules/imports/summary.ts';
import { ELEMENTS_PER_BLOCK } from '../../src/modules/osm/elements.ts';
import { importOsm } from '../../src/modules/osm/import-osm.ts';
import { OsmFileWriter } from '../../src/modules/osm/pbf/osm-file-writer.ts';
import { importExtract } from '../support/import-extract.ts';
import { useTestServer } from '../support/test-server.ts';
import { createVillageExtract, ORIGIN } from './village-extract.ts';

const server = useTestServer();
let summary: ImportSummary;

const selectRows = async (query: string) => (await server.database.$client.query(query)).rows;
const getPath = (name: string) => path.join(server.app.config.DATA_DIRECTORY, name);

function createSingleRoadExtract() {
  const extract = new ExtractBuilder(ORIGIN);
  extract.addWay(parsePoints('0,0 500,0'), { highway: 'residential' });
  return extract;
}

beforeAll(async () => {
  summary = await importExtract(server.app.config, createVillageExtract());
});

describe('an imported extract', () => {
  it('numbers a county road from unsigned_ref', async () => {
    expect(await selectRows(`select ref, network from osm_roads where class = 'tertiary'`)).toEqual(
      [{ ref: '3503E', network: 'county' }],
    );
  });

  it('keeps special characters of a name, except NUL', async () => {
    expect(await selectRows('select name from osm_roads where is_bridge')).toEqual([
      { name: 'A\\B\tC' },
    ]);
  });

  it('has only the road post, with the number of the road beside it', async () => {
    expect(
      await selectRows(
        `select road_ref, distance_kilometers from map_features where kind = 'kmPost'`,
      ),
    ).toEqual([{ road_ref: '42', distance_kilometers: 95 }]);
  });

  it('tells hydrants from suction points', async () => {
    expect(
      await selectRows(
        `select kind, diameter_millimeters from map_features where kind <> 'kmPost' order by kind`,
      ),
    ).toEqual([
      { kind: 'hydrant', diameter_millimeters: 80 },
      { kind: 'suctionPoint', diameter_millimeters: null },
    ]);
  });

  it("places a building's address at its centre", async () => {
    const { lat, lng } = toPosition(ORIGIN, [-20, 100]);
    expect(await selectRows('select house_number, place, lat, lng from osm_addresses')).toEqual([
      {
        house_number: '12',
        place: 'Turbia',
        lat: expect.closeTo(lat, 6),
        lng: expect.closeTo(lng, 6),
      },
    ]);
  });

  it('assembles a multipolygon from its ways, with its hole', async () => {
    expect(
      await selectRows(
        `select round(ST_Area(ST_Transform(geom, 4326)::geography) / 1e4) as hectares
           from osm_areas where class = 'forest'`,
      ),
    ).toEqual([{ hectares: 96 }]);
  });

  it('repairs a self-intersecting outline', async () => {
    expect(
      await selectRows(`select ST_IsValid(geom) as valid from osm_areas where class = 'grass'`),
    ).toEqual([{ valid: true }]);
  });

  it('creates a brigade from the station', async () => {
    expect(await selectRows('select name from brigades')).toEqual([{ name: 'OSP Turbia' }]);
  });

  it.each(['the post states no distance', 'the outline is open or leaves the extract'])(
    'reports an object skipped because %s',
    (reason) => expect(summary.format()).toContain(`1 skipped: ${reason}`),
  );
});

describe('an invalid file', () => {
  async function expectRefusal(filePath: string, expectedMessage: string) {
    const stateQuery =
      'select *, (select count(*) from osm_roads) from data_versions order by name';
    const previousState = await selectRows(stateQuery);
    await expect(runImport(importOsm, filePath, server.app.config)).rejects.toThrow(
      expectedMessage,
    );
    expect(await selectRows(stateQuery)).toEqual(previousState);
  }

  async function writeAlteredExtract(alter: (bytes: Buffer) => Buffer) {
    const filePath = getPath('altered.osm.pbf');
    createVillageExtract().write(filePath);
    await writeFile(filePath, alter(await readFile(filePath)));
    return filePath;
  }

  it('is refused when truncated', async () => {
    await expectRefusal(await writeAlteredExtract((bytes) => bytes.subarray(0, -20)), 'truncated');
  });

  it('is refused when cut between two blocks', async () => {
    const file = new OsmFileWriter(getPath('cut.osm.pbf'));
    for (let id = 1; id <= ELEMENTS_PER_BLOCK; id++) {
      file.add({ type: 'node', id, lat: 52, lon: 19 });
    }
    file.flush();
    await expectRefusal(getPath('cut.osm.pbf'), 'seems truncated');
  });

  it('is refused when cut before its relations', async () => {
    const extract = createSingleRoadExtract();
    for (let x = 0; x < ELEMENTS_PER_BLOCK; x++) extract.addNode([x, 10]);
    extract.write(getPath('cut.osm.pbf'));
    await expectRefusal(getPath('cut.osm.pbf'), 'seems truncated');
  });

  it('is refused when a block is damaged', async () => {
    await expectRefusal(await writeAlteredExtract((bytes) => bytes.fill(7, 200, 220)), 'damaged');
  });

  it('is refused when it has another format', async () => {
    const filePath = await writeAlteredExtract(() => Buffer.from('<html>Not found</html>'));
    await expectRefusal(filePath, 'not an OpenStreetMap extract');
  });

  it('is refused when unsorted', async () => {
    const file = new OsmFileWriter(getPath('unsorted.osm.pbf'));
    for (const id of [2, 1]) file.add({ type: 'node', id, lat: 52, lon: 19 });
    file.flush();
    await expectRefusal(getPath('unsorted.osm.pbf'), 'osmium sort');
  });

  it('is refused when it has no roads', async () => {
    new ExtractBuilder(ORIGIN).write(getPath('empty.osm.pbf'));
    await expectRefusal(getPath('empty.osm.pbf'), 'no roads');
  });

  it('is refused when it would erase most of the map', async () => {
    createSingleRoadExtract().write(getPath('small.osm.pbf'));
    await expectRefusal(getPath('small.osm.pbf'), '--allow-smaller');
  });
});

describe('a repeated import', () => {
  it('gives the same brigades and indexes', async () => {
    const stateQuery = `select id::text from brigades union all
      select indexdef from pg_indexes where tablename like 'osm%' order by 1`;
    const previousState = await selectRows(stateQuery);
    await importExtract(server.app.config, createVillageExtract());
    expect(await selectRows(stateQuery)).toEqual(previousState);
  });

  it('serves the old map while a slow reader delays the switch', async () => {
    const reader = await server.database.$client.connect();
    await reader.query('begin; select from osm_roads');
    const pendingImport = importExtract(server.app.config, createSingleRoadExtract(), {
      allowSmaller: true,
    });
    const waitingLockQuery = `select from pg_locks where relation = 'osm_roads'::regclass and not granted`;
    await vi.waitFor(async () => expect(await selectRows(waitingLockQuery)).not.toEqual([]), {
      timeout: 30_000,
    });

    expect(await selectRows('select from osm_roads')).toHaveLength(3);

    await reader.query('commit');
    reader.release();
    await pendingImport;
    expect(await selectRows('select from osm_roads')).toHaveLength(1);
  });

  it('keeps only the current and the previous graph', async () => {
    expect(await readdir(getPath('routing'))).toHaveLength(2);
  });
});
