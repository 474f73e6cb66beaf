/** Below Android's touch slop of 8 dp, so a drag's direction is decided before the page scrolls. */
export const DRAG_THRESHOLD = 6;
