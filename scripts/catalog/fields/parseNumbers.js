const DECIMAL_PATTERN = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d+)?$/i;

/** Returns the number in `text`, written with a decimal point or comma; null for other text. */
export function parseDecimal(text) {
  const asciiText = text.normalize('NFKC');
  return DECIMAL_PATTERN.test(asciiText) ? Number(asciiText.replace(',', '.')) : null;
}

/** Parses "72", "72.5%" or "72,5 %". A value up to 1 may be a fraction, so it gives null. */
export function parseCocoaPercent(text) {
  const percent = parseDecimal(text.replace(/\s*[%％]$/, ''));
  return percent > 1 && percent <= 100 ? Math.round(percent * 10) / 10 : null;
}
