export const TASTING_STEPS = [
  {
    name: 'Look',
    icon: 'eye-outline',
    instruction:
      'Hold a piece to the light. Well-tempered chocolate has an even sheen and no pale bloom.',
    answers: ['Glossy', 'Matte', 'Reddish', 'Very dark', 'Bloomed'],
  },
  {
    name: 'Snap',
    icon: 'ear-hearing',
    instruction:
      'Break it close to your ear. Dark chocolate should snap; milk and white are softer.',
    answers: ['Sharp', 'Clean', 'Soft', 'Crumbly'],
  },
  {
    name: 'Smell',
    icon: 'scent',
    instruction: 'Rub the piece with your thumb, cup your hand around it and breathe in slowly.',
    answers: ['Faint', 'Clear', 'Intense'],
    hasFlavorPicker: true,
  },
  {
    name: 'Melt',
    icon: 'water-outline',
    instruction:
      'Let it melt on your tongue without chewing. Notice how the flavors change as it goes.',
    answers: ['Silky', 'Creamy', 'Quick', 'Slow', 'Grainy', 'Waxy'],
    hasFlavorPicker: true,
  },
  {
    name: 'Finish',
    icon: 'timer-sand',
    instruction: "Wait half a minute once it's gone. What stays, and for how long?",
    answers: ['Short', 'Long', 'Clean', 'Drying', 'Bitter'],
    hasFlavorPicker: true,
  },
];

/** Returns one line for each answered step, such as "Snap: sharp, clean". */
export function formatTastingNote(answersByStep) {
  return TASTING_STEPS.filter(({ name }) => answersByStep[name]?.length > 0)
    .map(({ name }) => `${name}: ${answersByStep[name].join(', ').toLowerCase()}`)
    .join('\n');
}
