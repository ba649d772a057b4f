import { ImportError } from './ImportError.js';

const SPREADSHEET_ERROR_PATTERN = /^#(N\/A|REF!|VALUE!|NAME\?|DIV\/0!|NUM!|ERROR!)$/;

function normalizeLine(line) {
  return line
    .normalize()
    .replace(/\s+/g, ' ')
    .replace(/[\p{Cc}\u200b]/gu, '')
    .trim();
}

function normalizeCell(cell, { keepsLineBreaks }) {
  const lines = cell.split(/[\r\n]/).map(normalizeLine);
  return lines.filter(Boolean).join(keepsLineBreaks ? '\n' : ' ');
}

/** The decoder substitutes U+FFFD for bytes that are not UTF-8. */
function assertDecoded(cells, location) {
  const cell = cells.find((text) => text.includes('\ufffd'));
  if (cell) throw new ImportError(`${location} is not UTF-8 ("${cell}"); save it as CSV UTF-8`);
}

function findSkipReason(cells, columns) {
  // An empty extra cell counts too: an unquoted "72,5" shifts every later cell by one column.
  if (cells.length > columns.length) {
    return `${cells.length} cells for ${columns.length} columns; quote a cell that contains the delimiter`;
  }
  const errorIndex = cells.findIndex((cell) => SPREADSHEET_ERROR_PATTERN.test(cell));
  return errorIndex >= 0
    ? `${columns[errorIndex]} is the formula error ${cells[errorIndex]}`
    : null;
}

/** Returns `{ record }`, `{ skipReason }`, or `{}` for an empty row. */
export function parseTableRow({ format, columns }, rawCells, context) {
  const cells = rawCells.map((cell, index) =>
    normalizeCell(cell, { keepsLineBreaks: format.listColumns?.includes(columns[index]) }),
  );
  if (cells.every((cell) => cell === '')) return {};
  if (!format.allowsUndecodedText) assertDecoded(cells, context.location);
  const skipReason = findSkipReason(cells, columns);
  if (skipReason) return { skipReason };

  const row = Object.fromEntries(format.optionalColumns.map((column) => [column, '']));
  columns.forEach((column, index) => {
    row[column] = cells[index] ?? '';
  });
  return format.parseRow(row, context);
}
