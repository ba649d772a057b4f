import { normalizeText } from '../normalizeText.js';

/** Word beginnings of nutrition panels and allergen advice, in the glossary's five languages. */
const SMALL_PRINT_PREFIXES = [
  ['nutri', 'nahrwert', 'daily value', 'valor diario', 'valores', 'serving', 'porcion', 'portion'],
  ['calori', 'kcal', 'energetic', 'saturat', 'total fat', 'trans fat', 'grasa', 'grassi', 'fett'],
  ['carbohydrat', 'kohlenhydrat', 'glucides', 'fiber', 'fibr', 'sodi', 'cholest', 'colesterol'],
  ['ingredi', 'zutaten', 'may contain', 'peut contenir', 'puo contenere', 'puede contener'],
  ['traces', 'tracce', 'trazas', 'spuren'],
].flat();

const SMALL_PRINT_PATTERN = new RegExp(`\\b(?:${SMALL_PRINT_PREFIXES.join('|')})`);

/**
 * Removes the lines whose words and percentages would match unrelated bars. Text without line
 * breaks is kept, since its one line also holds the name.
 */
export function removeSmallPrint(wrapperText) {
  const lines = wrapperText.split('\n');
  if (lines.length === 1) return wrapperText;
  return lines.filter((line) => !SMALL_PRINT_PATTERN.test(normalizeText(line))).join('\n');
}
