import { useMutation } from '@tanstack/react-query';

import { getLocalDay } from '../../../functions/shared/localDay.js';
import { formatJournalCsv } from '../../domain/formatJournalCsv.js';
import {
  BackupError,
  formatJournalBackup,
  MAX_BACKUP_BYTES,
  parseJournalBackup,
} from '../../domain/journalBackup.js';
import { useJournal } from '../../hooks/useJournal.js';
import { useAppStore, useServices } from '../../hooks/useRuntime.js';

const EXPORT_FORMATS = {
  json: { formatJournal: formatJournalBackup, mimeType: 'application/json', UTI: 'public.json' },
  csv: {
    formatJournal: formatJournalCsv,
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
  },
};

/** Returns two mutations: `exporting`, which takes 'json' or 'csv', and `importing`. */
export function useBackup() {
  const { files, sharing } = useServices();
  const journal = useJournal();
  const importBackup = useAppStore('journal', (state) => state.importBackup);

  async function exportJournal(extension) {
    const { formatJournal, ...fileType } = EXPORT_FORMATS[extension];
    const now = new Date();
    const name = `nibnote-journal-${getLocalDay(now, -now.getTimezoneOffset())}.${extension}`;
    // The receiving app may read a shared file later, so it is kept until the next export.
    await files.removeExports();
    const uri = await files.writeExport(name, formatJournal(journal, now.toISOString()));
    await sharing.shareFile(uri, { ...fileType, dialogTitle: 'Export your journal' });
  }

  async function importJournal() {
    const file = await files.pickFile({ maxBytes: MAX_BACKUP_BYTES });
    if (!file) return null;
    if (!file.bytes) {
      throw new BackupError(
        'too_large',
        `${file.name} must have at most ${MAX_BACKUP_BYTES} bytes`,
      );
    }
    const backup = parseJournalBackup(file.bytes);
    return { backup, changes: await importBackup(backup) };
  }

  return {
    exporting: useMutation({ mutationFn: exportJournal }),
    importing: useMutation({ mutationFn: importJournal }),
  };
}
