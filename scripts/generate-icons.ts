/** Draws the app's icons into assets/. Run with `npx tsx scripts/generate-icons.ts`. */
import sharp from 'sharp';

const OUTPUT_DIRECTORY = 'assets';
const ALARM_RED = '#D91A1A';

// A map pin with a flame cut out of it, between the arcs of a siren; centred in a 100-unit square.
const PIN_PATH =
  'M50 14a27 27 0 0 1 27 27c0 17-16 34-24.4 44.3a3.4 3.4 0 0 1-5.2 0C39 75 23 58 23 41a27 27 0 0 1 27-27Z';
const FLAME_PATH =
  'M49 23c1 8-4.5 11-7 16.5-1.2-1-2-2.4-2.4-4C37.2 38.6 36 42 36 45.5 36 53 42 59 50 59s14-6 14-14c0-9.5-7-17.5-15-22Z';
const FLAME_CORE_PATH = 'M51 42c3.2 2.4 5 5 5 7.7a5.7 5.7 0 0 1-11.4.3c0-3.4 4.8-4.6 6.4-8Z';
const SIREN_PATH = 'M17 24a37 37 0 0 0 0 34M83 24a37 37 0 0 1 0 34';

function drawSymbol(scale: number): string {
  const offset = 50 * (1 - scale);
  return `<g transform="translate(${offset} ${offset}) scale(${scale})">
    <path fill="#fff" fill-rule="evenodd" d="${PIN_PATH}${FLAME_PATH}${FLAME_CORE_PATH}"/>
    <path fill="none" stroke="#fff" stroke-width="4.5" stroke-linecap="round" d="${SIREN_PATH}"/>
  </g>`;
}

function drawBackground(cornerRadius: number): string {
  return `<rect width="100" height="100" rx="${cornerRadius}" fill="${ALARM_RED}"/>`;
}

const ICONS = [
  // The App Store refuses an icon with an alpha channel.
  { fileName: 'icon.png', size: 1024, isOpaque: true, body: drawBackground(0) + drawSymbol(0.86) },
  // Android masks everything outside the central 61% of an adaptive icon.
  { fileName: 'adaptive-icon.png', size: 1024, body: drawSymbol(0.6) },
  { fileName: 'splash-icon.png', size: 512, body: drawBackground(22) + drawSymbol(0.86) },
  { fileName: 'favicon.png', size: 64, body: drawBackground(22) + drawSymbol(1) },
  // Android draws only the alpha channel of a notification icon.
  { fileName: 'notification-icon.png', size: 96, body: drawSymbol(1.15) },
];

async function generateIcons(): Promise<void> {
  for (const { fileName, size, isOpaque, body } of ICONS) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">${body}</svg>`;
    const image = sharp(Buffer.from(svg));
    await (isOpaque ? image.removeAlpha() : image).png().toFile(`${OUTPUT_DIRECTORY}/${fileName}`);
  }
}

void generateIcons();
