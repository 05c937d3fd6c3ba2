export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  gutter: 20,
  xl: 24,
  xxl: 40,
} as const;

export type SpacingName = keyof typeof spacing;

export const radius = {
  small: 6,
  input: 12,
  card: 16,
  listCard: 24,
  sheet: 32,
  pill: 999,
} as const;

export const borderWidths = { thin: 1, control: 2 } as const;

export const iconSizes = { xs: 14, sm: 18, md: 22, lg: 26, xl: 40 } as const;

export type IconSize = keyof typeof iconSizes;

/** Side of a tinted tile, avatar or photo. */
export const tileSizes = { sm: 44, md: 52, lg: 84, xl: 112 } as const;

export type TileSize = keyof typeof tileSizes;

export const sizes = {
  touchTarget: 48,
  button: 54,
  chip: 40,
  header: 56,
  listRow: 72,
  textArea: 104,
  selectionMark: 26,
  tabBar: 64,
  tabPillWidth: 44,
  tabPillHeight: 34,
  dot: 8,
  counter: 20,
  progressBar: 8,
  skeletonLine: 12,
  sheetHandle: 40,
  heroCircle: 240,
  heroOverlap: 32,
  swipeAction: 88,
  /** Four of them fill a screen that is 360 wide. */
  actionTile: 73,
  sparkline: 48,
  chart: 160,
  map: 180,
  cover: 200,
  messageWidth: 300,
} as const;

export const opacities = { pressed: 0.7, disabled: 0.45, backdrop: 0.45 } as const;

export const durationsMs = {
  sheet: 220,
  pulse: 800,
  toast: 3500,
  longToast: 8000,
  maxRefresh: 10000,
} as const;
