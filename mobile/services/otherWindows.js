/** Tells `listener` when another window of the app writes a record. A phone has only one window. */
export function watchOtherWindows() {}
