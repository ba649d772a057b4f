import { StorageWriteError } from '../../data/journal/openLocalJournal.js';
import { formatCount } from '../../domain/formatText.js';
import { BackupError } from '../../domain/journalBackup.js';

const ERROR_MESSAGES = {
  not_json: 'That file is damaged, cut short or not JSON. Choose the file from Export backup.',
  not_backup: "That file isn't a Nibnote backup. Choose the file from Export backup.",
  newer_version: 'That backup is from a newer version of Nibnote. Update the app first.',
  too_large: 'That file is too large to be a Nibnote backup.',
};
const LIST_NOUNS = { tastings: 'tasting', collectionItems: 'saved bar', bars: 'bar' };

function describeInvalidContent({ path: [listName, index, fieldName] }) {
  if (index === undefined) {
    return `That backup is damaged: its list of ${LIST_NOUNS[listName]}s is missing.`;
  }
  const subject = `${LIST_NOUNS[listName]} ${index + 1}`;
  return `That backup is damaged: check ${fieldName ? `"${fieldName}" of ${subject}` : subject}.`;
}

export function describeImportError(error) {
  if (error instanceof StorageWriteError) {
    return "Your phone's storage is full. Free some space and try again.";
  }
  if (!(error instanceof BackupError)) return "That file couldn't be opened. Try again.";
  return (
    ERROR_MESSAGES[error.code] ?? `${describeInvalidContent(error.issue)} Nothing was imported.`
  );
}

/** `changes` are those that the import of `backup` made to the journal. */
export function describeImportResult({ backup, changes }) {
  const countChanges = (kind) => changes.filter((change) => change.kind === kind).length;
  const tastingCount = countChanges('tastings');
  const barCount = countChanges('collectionItems');
  const skippedCount = backup.tastings.length - tastingCount;
  const summary =
    tastingCount + barCount === 0
      ? 'Nothing new to import.'
      : `Imported ${formatCount(tastingCount, 'tasting')} and ${formatCount(barCount, 'saved bar')}.`;
  if (skippedCount === 0) return summary;
  return `${summary} Skipped ${formatCount(skippedCount, 'tasting')} that you already have, or have since changed or deleted.`;
}
