const parameters = new URLSearchParams(window.location.search);

/** `?frame=off` fills a window of any size, which simulates a tablet. */
export const IS_FRAME_ENABLED = parameters.get("frame") !== "off";

/** `?fontScale=2` simulates Android's font size setting. */
export const FONT_SCALE = Number(parameters.get("fontScale")) || 1;

/** `?keyboardHeight=300` reserves the space of a keyboard while a field has the focus. */
export const KEYBOARD_HEIGHT = Number(parameters.get("keyboardHeight")) || 0;
