import { MINUTE_MS } from './durations.js';

/** Returns the calendar day (YYYY-MM-DD) of `date` at `utcOffsetMinutes` east of UTC. */
export function getLocalDay(date, utcOffsetMinutes) {
  return new Date(date.getTime() + utcOffsetMinutes * MINUTE_MS).toISOString().slice(0, 10);
}
