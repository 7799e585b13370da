export const watchOtherWindows = listener => window.addEventListener("storage", listener);
