import sharp from 'sharp';
import type { Position } from '../../src/lib/schemas.ts';
import { getTileAt, getTilePath } from '../../src/modules/tiles/coordinates.ts';
import type { TestServer } from '../support/test-server.ts';

/** A tile has 2^9 pixels on each side, so its pixels are the tiles of 9 zooms higher. */
const PIXEL_ZOOM_OFFSET = 9;

export function requestTile(
  server: TestServer,
  layer: string,
  { lat, lng }: Position,
  zoom: number,
) {
  return server.request(null, 'GET', `/tiles/${layer}/${getTilePath(getTileAt(lat, lng, zoom))}`);
}

function formatColor(channels: Buffer) {
  return channels[3] === 0 ? 'transparent' : `#${channels.toString('hex', 0, 3)}`;
}

/** Returns the colour of each pixel, row by row. */
export async function listPixelColors(image: Buffer) {
  const data = await sharp(image).ensureAlpha().raw().toBuffer();
  return Array.from({ length: data.length / 4 }, (_, index) =>
    formatColor(data.subarray(index * 4, index * 4 + 4)),
  );
}

export async function getColorAt(
  server: TestServer,
  layer: string,
  position: Position,
  zoom: number,
) {
  const response = await requestTile(server, layer, position, zoom);
  const { x, y } = getTileAt(position.lat, position.lng, zoom + PIXEL_ZOOM_OFFSET);
  const region = { left: x % 512, top: y % 512, width: 1, height: 1 };
  return formatColor(
    await sharp(response.rawPayload).extract(region).ensureAlpha().raw().toBuffer(),
  );
}

/** The palette of a PNG tile may shift each channel slightly. */
export function isSimilarColor(actual: string, expected: string) {
  const [actualChannels, expectedChannels] = [actual, expected].map((color) =>
    Buffer.from(color.slice(1), 'hex'),
  );
  return (
    actual !== 'transparent' &&
    expectedChannels.every((value, index) => Math.abs(value - actualChannels[index]) <= 4)
  );
}

export async function isTransparent(image: Buffer) {
  const { channels } = await sharp(image).ensureAlpha().stats();
  return channels[3].max === 0;
}
