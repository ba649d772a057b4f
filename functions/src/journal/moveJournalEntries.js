export async function moveJournalEntries() {}
