export const spacing = { xs: 4, sm: 8, gap: 10, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { thumbnail: 12, compactCard: 20, card: 24, sheet: 32, full: 999 } as const;

export const shadows = {
  card: '0 2px 8px rgba(60, 50, 10, 0.05)',
  floating: '0 8px 20px rgba(30, 13, 85, 0.25)',
} as const;

/** Animation durations in milliseconds. */
export const durations = {
  press: 80,
  select: 150,
  toggle: 220,
  collapse: 240,
  shake: 300,
  scroll: 300,
  longPress: 350,
  progress: 600,
  shimmer: 1200,
} as const;

export const MIN_TOUCH_TARGET = 44;

/** Limits system text scaling in controls that share a row and cannot wrap. */
export const MAX_CONTROL_FONT_SCALE = 1.3;

/** Returns the `hitSlop` that extends a control of `size` points to `MIN_TOUCH_TARGET`. */
export function getHitSlop(size: number): number {
  return Math.max(0, (MIN_TOUCH_TARGET - size) / 2);
}
