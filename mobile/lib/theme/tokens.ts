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

/** Parts that stand side by side while they fit, and on further lines when they do not. */
export const WRAPPING_ROW = { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' } as const;

/** A section that is not drawn yet has this `height`. A `sliver` of one is only its heading or the space above. */
export const SECTION = { height: 240, sliver: 48 } as const;
