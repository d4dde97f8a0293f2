import sharp from 'sharp';
import { createCachedValue } from '../../lib/cached-value.ts';

const TILE_PIXELS = 512;

/** iOS stores any response body as the tile, so an empty tile has to be a valid image. */
export const transparentTile = createCachedValue(() =>
  sharp({ create: { width: TILE_PIXELS, height: TILE_PIXELS, channels: 4, background: '#0000' } })
    .png({ palette: true, colors: 2 })
    .toBuffer(),
);
