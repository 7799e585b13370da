import { DAY } from "../time/campusClock.js";

const DAYS_OF_TRUST = 7;

/**
 * What to say of a guide that has gone a week since it was published or last confirmed by the host; otherwise null.
 *
 * @example guideAgeWarning(content, syncState, now) // "This guide was last checked 12 days ago. …"
 */
export function guideAgeWarning(content, syncState, at) {
  const confirmedAt = Math.max(Date.parse(content.publishedAt), Date.parse(syncState?.lastSuccessAt) || 0);
  const days = Math.floor((at - confirmedAt) / DAY);
  return days < DAYS_OF_TRUST ? null : `This guide was last checked ${days} days ago. Things may have changed.`;
}
