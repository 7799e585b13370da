/** Props that let a mouse and a keyboard move the site plan. Phones need none. */
export const useMouseAndKeys = () => null;
