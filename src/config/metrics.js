export const SCREEN_PADDING = 16;
export const CARD_GAP = 12;
export const CARD_RADIUS = 16;
export const MIN_TOUCH_SIZE = 44;

/** Maximum content widths: one readable column, and a multi-column layout. */
export const NARROW_CONTENT_WIDTH = 680;
export const WIDE_CONTENT_WIDTH = 1280;

/** From this window width, a list and its detail are shown side by side. */
export const SPLIT_VIEW_MIN_WIDTH = 800;
export const LIST_PANE_WIDTH = 400;
