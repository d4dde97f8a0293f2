const WHITE = '#FFFFFF';
const BLACK = '#000000';

function getLinearChannel(hexColor: string, offset: number): number {
  const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
  return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
}

function getRelativeLuminance(hexColor: string): number {
  return (
    0.2126 * getLinearChannel(hexColor, 1) +
    0.7152 * getLinearChannel(hexColor, 3) +
    0.0722 * getLinearChannel(hexColor, 5)
  );
}

/** The WCAG 2 contrast ratio of two `#RRGGBB` colors, from 1 to 21. */
export function getContrastRatio(firstColor: string, secondColor: string): number {
  const luminances = [firstColor, secondColor].map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** White or black, whichever reaches a contrast of 4.5 on `backgroundColor` (`#RRGGBB`). */
export function getReadableTextColor(backgroundColor: string): string {
  return getContrastRatio(backgroundColor, WHITE) >= 4.5 ? WHITE : BLACK;
}
