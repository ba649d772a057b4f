const REPLACEMENTS = [
  [/\bsl(\. ?| )/g, 'slightly '],
  [/\bw\/ ?/g, 'with '],
  [/\bchoco\b/g, 'chocolate'],
  [/\bsmokey\b/g, 'smoky'],
  [/\bspicey\b/g, 'spicy'],
  [/\bfudgey\b/g, 'fudgy'],
  [/\bcinamon\b/g, 'cinnamon'],
  [/^(?:and|&) |[.\s]+$/g, ''],
];

function cleanFlavorNote(text) {
  return REPLACEMENTS.reduce(
    (note, [pattern, replacement]) => note.replace(pattern, replacement),
    text.trim().toLowerCase(),
  );
}

/** Returns the distinct tasting descriptors of `texts`, in lower case and unabbreviated. */
export function cleanFlavorNotes(texts) {
  return [...new Set(texts.map(cleanFlavorNote))].filter((note) => /\p{L}{2}/u.test(note));
}
