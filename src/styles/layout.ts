export const spacing = {
  xs: 4,
  sm: 8,
  gap: 10,
  md: 12,
  row: 14,
  gutter: 16,
  lg: 24,
  xl: 32,
} as const;

export const radii = {
  thumbnail: 10,
  input: 12,
  cover: 14,
  button: 14,
  panel: 16,
  switch: 18,
  sheet: 24,
  pill: 999,
} as const;

export const sizes = {
  touchTarget: 44,
  header: 52,
  button: 52,
  input: 52,
  chipSmall: 24,
  chipLarge: 34,
  segment: 34,
  coverHeight: 190,
  thumbnailWidth: 84,
  thumbnailHeight: 68,
} as const;

export const durationsMs = { fast: 150, normal: 200, slow: 250 } as const;

/** Returns the `hitSlop` that extends a control of `controlSize` points to the minimum target. */
export function getHitSlop(controlSize: number): number {
  return Math.max(0, (sizes.touchTarget - controlSize) / 2);
}
