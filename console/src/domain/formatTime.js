import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../functions/shared/durations.js';

const UNIT_DURATIONS_MS = [
  ['day', DAY_MS],
  ['hour', HOUR_MS],
  ['minute', MINUTE_MS],
];

const relativeFormat = new Intl.RelativeTimeFormat('en', { style: 'narrow' });
const dateTimeFormat = new Intl.DateTimeFormat('en-GB', {
  dateStyle: 'medium',
  timeStyle: 'short',
});

export function formatDateTime(isoTime) {
  return dateTimeFormat.format(new Date(isoTime));
}

export function formatTimeAgo(isoTime) {
  const ageMs = Date.now() - Date.parse(isoTime);
  const [unit, unitMs] = UNIT_DURATIONS_MS.find(([, durationMs]) => ageMs >= durationMs) ?? [];
  return unit ? relativeFormat.format(-Math.floor(ageMs / unitMs), unit) : 'just now';
}
