import { splitWords } from '../../../functions/shared/normalizeText.js';
import { createMakerKey } from '../fields/makerNames.js';
import { groupBy } from './groupBy.js';

const MAX_GENERIC_NAME_LENGTH = 70;

function createCardText({ facts }) {
  return [createMakerKey(facts.makerName), ...splitWords(facts.name), facts.cocoaPercent].join(' ');
}

/** Returns a record's `genericName` that has every word of `name` and more, if there is one. */
function findLongerName({ records, facts: { name } }) {
  const nameWords = splitWords(name);
  return records
    .map((record) => record.genericName ?? '')
    .filter((text) => text.length > name.length && text.length <= MAX_GENERIC_NAME_LENGTH)
    .find((text) => nameWords.every((word) => splitWords(text).includes(word)));
}

/** Names different bars that have one maker, name and percentage after their label's description. */
export function distinguishNamesakes(groups) {
  const groupsByCardText = groupBy(groups, createCardText);
  return groups.map((group) => {
    const hasNamesake = groupsByCardText.get(createCardText(group)).length > 1;
    const name = hasNamesake && findLongerName(group);
    return name ? { ...group, facts: { ...group.facts, name } } : group;
  });
}
