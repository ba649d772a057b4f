/** Returns the number in `text`, written with a decimal point or comma; null for other text. */
export function parseDecimal(text) {
  return /^[+-]?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d+)?$/i.test(text)
    ? Number(text.replace(',', '.'))
    : null;
}

/** Parses "72", "72.5%" or "72,5 %". A value up to 1 may be a fraction, so it gives null. */
export function parseCocoaPercent(text) {
  const percent = parseDecimal(text.replace(/\s*%$/, ''));
  return percent > 1 && percent <= 100 ? Math.round(percent * 10) / 10 : null;
}
