/** Draws the map's marker icons into assets/markers/. Run with `npx tsx scripts/generate-markers.ts`. */
import sharp from 'sharp';

import { MARKER_ICONS } from '../src/constants/markerIcons';

const OUTPUT_DIRECTORY = 'assets/markers';
const SCALES = [1, 2, 3];

async function generateMarkers(): Promise<void> {
  for (const [name, { size, svg }] of Object.entries(MARKER_ICONS)) {
    for (const scale of SCALES) {
      const suffix = scale === 1 ? '' : `@${scale}x`;
      await sharp(Buffer.from(svg), { density: 300 })
        .resize(size * scale)
        .png({ palette: true })
        .toFile(`${OUTPUT_DIRECTORY}/${name}${suffix}.png`);
    }
  }
}

void generateMarkers();
