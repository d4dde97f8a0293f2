import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import { faDroplet } from '@fortawesome/free-solid-svg-icons/faDroplet';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { faStar } from '@fortawesome/free-solid-svg-icons/faStar';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { faWarehouse } from '@fortawesome/free-solid-svg-icons/faWarehouse';
import { faWater } from '@fortawesome/free-solid-svg-icons/faWater';

// Phones show PNG copies of these icons: run scripts/generate-markers.ts after a change.

export const MARKER_COLORS = {
  fire: '#D91A1A',
  stateService: '#22305C',
  water: '#0068E0',
  accent: '#086F91',
  kmPost: '#3B4248',
};

// Outlines and glyphs are drawn in a 100-unit square.
const CIRCLE = 'M50 8a42 42 0 1 1 0 84a42 42 0 1 1 0-84Z';
const SHIELD = 'M50 6c12 7 24 10 38 11v29c0 23-15 39-38 48C27 85 12 69 12 46V17c14-1 26-4 38-11Z';
const SQUARE = 'M28 10h44q18 0 18 18v44q0 18-18 18H28q-18 0-18-18V28q0-18 18-18Z';
const ARROW = '<path fill="#fff" d="M50 24l20 48-20-11-20 11Z"/>';
const HALO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
  <path d="${CIRCLE}" fill="#2F8DFF" fill-opacity="0.25" stroke="#2F8DFF" stroke-width="4"/>
</svg>`;

function drawGlyph({ icon }: IconDefinition, glyphSize: number, centerY = 50): string {
  const [width, height, , , path] = icon;
  const scale = glyphSize / Math.max(width, height);
  const origin = `${50 - (width * scale) / 2} ${centerY - (height * scale) / 2}`;
  return `<path fill="#fff" transform="translate(${origin}) scale(${scale})" d="${path}"/>`;
}

function defineIcon(size: number, outline: string, color: string, glyph = '') {
  const strokeWidth = Math.min(230 / size, 10);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
    <path d="${outline}" fill="none" stroke="#000" stroke-opacity="0.16" stroke-linejoin="round" stroke-width="${strokeWidth + 4}" transform="translate(0 1)"/>
    <path d="${outline}" fill="${color}" stroke="#fff" stroke-linejoin="round" stroke-width="${strokeWidth}"/>
    ${glyph}
  </svg>`;
  return { size, svg };
}

/** The kinds of brigade differ in outline, so that color is not their only difference. */
export const MARKER_ICONS = {
  station: defineIcon(40, CIRCLE, MARKER_COLORS.fire, drawGlyph(faWarehouse, 44, 48)),
  rescueSystemStation: defineIcon(44, SHIELD, MARKER_COLORS.fire, drawGlyph(faWarehouse, 42, 46)),
  stateStation: defineIcon(42, SQUARE, MARKER_COLORS.stateService, drawGlyph(faStar, 48)),
  hydrant: defineIcon(28, CIRCLE, MARKER_COLORS.water, drawGlyph(faDroplet, 44)),
  suctionPoint: defineIcon(28, SQUARE, MARKER_COLORS.water, drawGlyph(faWater, 48)),
  incident: defineIcon(44, CIRCLE, MARKER_COLORS.fire, drawGlyph(faTriangleExclamation, 48, 46)),
  place: defineIcon(44, CIRCLE, MARKER_COLORS.accent, drawGlyph(faLocationDot, 46)),
  ownPosition: defineIcon(24, CIRCLE, '#0B8FBC'),
  selection: { size: 60, svg: HALO_SVG },
  vehicle: defineIcon(52, CIRCLE, MARKER_COLORS.accent, ARROW),
};

export type MarkerIconName = keyof typeof MARKER_ICONS;
