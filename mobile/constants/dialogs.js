/** Left alone, iOS turns a phone upright to show a dialog. */
export const ANY_WAY_UP = ["portrait", "portrait-upside-down", "landscape"];
