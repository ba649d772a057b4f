import { foldText } from './labelPatterns.js';

/** Returns `text` with the content of each matched pair of brackets replaced by "#". */
export function maskBrackets(text) {
  if (!/[([{]/.test(text)) return text;
  const characters = text.split('');
  const openingIndexes = [];
  for (const { 0: bracket, index } of text.matchAll(/[()[\]{}]/g)) {
    if ('([{'.includes(bracket)) {
      openingIndexes.push(index);
    } else if (openingIndexes.length > 0) {
      characters.fill('#', openingIndexes.pop() + 1, index);
    }
  }
  return characters.join('');
}

/** Splits `text` where the global `separatorPattern` matches its folded form outside brackets. */
export function splitTopLevel(text, separatorPattern) {
  const parts = [];
  let startIndex = 0;
  for (const separator of maskBrackets(foldText(text)).matchAll(separatorPattern)) {
    parts.push(text.slice(startIndex, separator.index));
    startIndex = separator.index + separator[0].length;
  }
  parts.push(text.slice(startIndex));
  return parts.map((part) => part.trim()).filter(Boolean);
}
