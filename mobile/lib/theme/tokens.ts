export const RADIUS = 20;
/** The smallest side of anything that can be tapped. */
export const TOUCH = 44;
/** On a wide screen the app is a centred column of this width. */
export const COLUMN_WIDTH = 480;

export const SPACE = {
  screen: 16,
  card: 16,
  between: 12,
  rowX: 14,
  rowY: 12,
  tight: 8,
} as const;

/** The layout of a row in a list. */
export const ROW = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: SPACE.between,
  paddingHorizontal: SPACE.rowX,
  paddingVertical: SPACE.rowY,
} as const;
/** Above the home bar, at the usual text size. */
export const TAB_BAR_HEIGHT = 63;
