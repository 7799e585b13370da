import { usePainted } from "../../hooks/usePainted.js";

/** Holds the lower part of a screen, which is drawn once the top is in sight and gives way to touches. */
export const AfterPaint = ({ children }) => usePainted() && children;
