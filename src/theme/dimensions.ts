export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export const radii = {
  tag: 6,
  tile: 12,
  button: 16,
  card: 20,
  sheet: 24,
  round: 999,
} as const;

export const sizes = {
  touchTarget: 44,
  button: 52,
  iconTile: 40,
  tabBarHeight: 64,
} as const;

export const durationsMs = { fade: 250, ring: 400 } as const;
