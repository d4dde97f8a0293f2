/** Text over the map must leave the road ahead visible at the largest text size. */
export const MAX_FONT_SCALE = 1.3;

export const GUIDANCE_COLORS = {
  /** Darker than the `go` token, to limit glare at night. */
  nightInstruction: '#0B5A27',
  instructionFooter: 'rgba(0, 0, 0, 0.24)',
  routeCasing: '#06455B',
};
