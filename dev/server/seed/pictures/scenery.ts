const PICTURE_WIDTH = 1600;
const PICTURE_HEIGHT = 1000;
/** Where the meadow meets the yard, and where buildings stand. */
export const HORIZON_Y = 690;

const PALETTES = {
  day: {
    sky: ['#4f9fe0', '#dcefff'],
    hill: '#93b9b0',
    trees: '#3d7a55',
    meadow: '#7fb069',
    ground: ['#8d9399', '#5f656b'],
    sun: '#fffbe6',
    cloudOpacity: 0.85,
  },
  dusk: {
    sky: ['#3b3f80', '#ffb36b'],
    hill: '#8a6683',
    trees: '#37364f',
    meadow: '#5d6148',
    ground: ['#6b6068', '#37333d'],
    sun: '#ffe9b0',
    cloudOpacity: 0.22,
  },
  night: {
    sky: ['#070d22', '#27406e'],
    hill: '#1b2c4d',
    trees: '#0d1a2b',
    meadow: '#14262c',
    ground: ['#2c3444', '#141922'],
    sun: '#f1f4ff',
    cloudOpacity: 0.07,
  },
};

export type TimeOfDay = keyof typeof PALETTES;

export function repeatShape(count: number, drawShape: (index: number) => string) {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

function drawGradient(id: string, colors: string[]) {
  const stops = colors.map(
    (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  return `<linearGradient id="${id}" x2="0" y2="1">${stops.join('')}</linearGradient>`;
}

function drawCloud(x: number, y: number, scale: number) {
  return `<g transform="translate(${x} ${y}) scale(${scale})">
    <rect x="-130" y="-10" width="260" height="50" rx="25"/>
    <circle cx="-40" cy="-10" r="48"/><circle cx="30" cy="-22" r="60"/></g>`;
}

function drawSpruce(index: number) {
  const x = index * 38 + 14 * Math.sin(index * 5);
  const height = 130 + 45 * Math.sin(index * 1.7) + 30 * Math.sin(index * 0.31);
  return `<path transform="translate(${x} ${HORIZON_Y - 30}) scale(${height / 100})"
    d="M0-100 13-68H7l15 32h-9L30 0h-60l17-36h-9l15-32h-6z"/>`;
}

/** Returns an SVG document with `foreground` in front of a forest edge. */
export function drawScene(timeOfDay: TimeOfDay, foreground: string) {
  const palette = PALETTES[timeOfDay];
  const sunY = timeOfDay === 'dusk' ? 400 : 170;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${PICTURE_WIDTH}" height="${PICTURE_HEIGHT}"
      font-family="Montserrat, Helvetica, Arial, sans-serif" font-weight="bold" text-anchor="middle">
    <defs>
      ${drawGradient('sky', palette.sky)}${drawGradient('ground', palette.ground)}
      ${drawGradient('paint', ['#f0362c', '#d91a1a', '#a81010'])}
      ${drawGradient('metal', ['#f1f3f5', '#b4bbc2'])}${drawGradient('glass', ['#5b87a6', '#1b2c3a'])}
      <filter id="blur" x="-100%" y="-200%" width="300%" height="500%"><feGaussianBlur stdDeviation="16"/></filter>
    </defs>
    <rect width="100%" height="${HORIZON_Y}" fill="url(#sky)"/>
    <circle cx="1400" cy="${sunY}" r="85" fill="${palette.sun}" opacity=".5" filter="url(#blur)"/>
    <circle cx="1400" cy="${sunY}" r="52" fill="${palette.sun}"/>
    <g fill="white" opacity="${palette.cloudOpacity}">
      ${drawCloud(240, 190, 1.1)}${drawCloud(760, 120, 0.7)}${drawCloud(1180, 240, 0.55)}</g>
    <path d="M0 520q260-130 560-40t560-10 480 20v200H0z" fill="${palette.hill}"/>
    <g fill="${palette.trees}">${repeatShape(44, drawSpruce)}</g>
    <rect y="${HORIZON_Y - 34}" width="100%" height="36" fill="${palette.meadow}"/>
    <rect y="${HORIZON_Y}" width="100%" height="${PICTURE_HEIGHT - HORIZON_Y}" fill="url(#ground)"/>
    ${foreground}
  </svg>`;
}
