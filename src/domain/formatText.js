const numberFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 1 });
const dateFormat = new Intl.DateTimeFormat('en-GB', {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
});

export function formatNumber(value) {
  return numberFormat.format(value);
}

/** `formatCount(2, 'bar')` is "2 bars". */
export function formatCount(count, noun) {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatDate(isoTime) {
  return dateFormat.format(new Date(isoTime));
}

export function formatCocoaPercent(cocoaPercent) {
  return cocoaPercent === null ? null : `${formatNumber(cocoaPercent)}%`;
}

export function formatOrigin({ country, region }) {
  return region ? `${region}, ${country}` : country;
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(parts) {
  return parts.filter(Boolean).join(' · ');
}
