import { correctSpelling } from './correctSpelling.js';

const REPLACEMENTS = [
  [/\bsl(\. ?| )/g, 'slightly '],
  [/\bw\/ ?/g, 'with '],
  [/\bchoco\b/g, 'chocolate'],
  [/^(?:and|&) |[.\s]+$/g, ''],
];

function cleanFlavorNote(text) {
  return REPLACEMENTS.reduce(
    (note, [pattern, replacement]) => note.replace(pattern, replacement),
    correctSpelling(text.trim().toLowerCase()),
  );
}

/** Returns the distinct tasting descriptors in the list `text`, in lower case and unabbreviated. */
export function cleanFlavorNotes(text) {
  const notes = text.split(/[,;\n]/).map(cleanFlavorNote);
  return [...new Set(notes)].filter((note) => /\p{L}{2}/u.test(note));
}
