/** Returns `text` if the operator keeps image URLs and it is an HTTPS URL; otherwise null. */
export function parseImageUrl(text, { keepsImageUrls, reportWarning }) {
  if (!keepsImageUrls || text === '') return null;
  if (URL.canParse(text) && new URL(text).protocol === 'https:') return new URL(text).href;
  reportWarning(`ignored image_url "${text}", expected an HTTPS URL`);
  return null;
}
