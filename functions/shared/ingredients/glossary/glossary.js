import { ADDITIVE_ENTRIES } from './additiveEntries.js';
import { COCOA_ENTRIES } from './cocoaEntries.js';
import { DAIRY_ENTRIES } from './dairyEntries.js';
import { FAT_ENTRIES } from './fatEntries.js';
import { FLAVORING_ENTRIES } from './flavoringEntries.js';
import { FRUIT_ENTRIES } from './fruitEntries.js';
import { GRAIN_ENTRIES } from './grainEntries.js';
import { NUT_ENTRIES } from './nutEntries.js';
import { SWEETENER_ENTRIES } from './sweetenerEntries.js';

/**
 * The ingredient glossary in English, French, Italian, German and Spanish. An entry has:
 * - `key`: its English search words, unique in the glossary.
 * - `name` and `explanation`: text for users. An entry without an explanation gets no note.
 * - `role` (optional): cocoa, sugar, sweetener, fat or artificial, for the label score.
 * - `allergen` (optional): a key of `ALLERGEN_LABELS`.
 * - `terms`: comma-separated phrases, matched as whole words after `tokenizeIngredientText`.
 * - `stems` (optional): comma-separated strings, matched inside compound words.
 *
 * The longest match wins, which is why "cocoa butter" and "Kokosmilch" are not dairy.
 */
export const GLOSSARY = [
  ...COCOA_ENTRIES,
  ...SWEETENER_ENTRIES,
  ...DAIRY_ENTRIES,
  ...NUT_ENTRIES,
  ...GRAIN_ENTRIES,
  ...FAT_ENTRIES,
  ...ADDITIVE_ENTRIES,
  ...FLAVORING_ENTRIES,
  ...FRUIT_ENTRIES,
];
