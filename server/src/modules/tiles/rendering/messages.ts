import type { Metatile } from '../coordinates.ts';
import type { MapStyle } from './map-style.ts';

export interface RenderRequest {
  style: MapStyle;
  metatile: Metatile;
  /** Pixels in one point. */
  scale: number;
  /** A Mapnik image format, such as `png8` or `jpeg80`. */
  format: string;
}

/** One image for each tile of `listTiles(metatile)`, or null where the tile is transparent. */
export type RenderedImages = (Buffer | null)[];

export type RenderResponse = { images: RenderedImages } | { errorMessage: string };
