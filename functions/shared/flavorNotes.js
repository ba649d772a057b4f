import { FLAVOR_TAGS } from './flavorTags.js';

export function findFlavorTags(flavorNotes) {
  return FLAVOR_TAGS.filter((tag) => flavorNotes.includes(tag.key)).map((tag) => tag.key);
}

export function estimateFlavorWheel() {
  return [];
}
