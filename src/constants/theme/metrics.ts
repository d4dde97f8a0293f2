export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32, page: 20 } as const;

export const radii = { tile: 8, card: 12, chip: 16, sheet: 20, full: 999 } as const;

export const sizes = {
  touchTarget: 48,
  control: 52,
  largeTouchTarget: 64,
  tabBar: 56,
  sheetMaxWidth: 560,
  contentMaxWidth: 1000,
} as const;

export const shadows = { floating: '0 2px 8px rgba(0, 0, 0, 0.18)' } as const;

export const DISABLED_OPACITY = 0.45;
