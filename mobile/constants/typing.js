/** How long typing must pause, in milliseconds, before the search runs. */
export const TYPING_PAUSE = 120;
