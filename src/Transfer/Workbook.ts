import { writeXlsx } from "hucre/xlsx";

import { MINUTE } from "../Time/Clock";

export type Cell = string | number | Date | null | undefined;

export interface Column<Row> {
  title: string;
  /** In characters. */
  width: number;
  /** A spreadsheet's number format, which the reader's country settings translate. */
  format?: string;
  cell: (row: Row) => Cell;
}

/**
 * A workbook spells a character as `_x000D_`. The library does so for control characters, but not for
 * text that already looks like that, nor for the two other characters that XML forbids.
 */
function escaped(text: string): string {
  return text.replace(
    /_(?=x[\da-f])|[\uFFFE\uFFFF]/gi,
    (character) => `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, "0")}_`,
  );
}

function valueOf(cell: Cell): NonNullable<Cell> | null {
  // A workbook's dates have no zone, and the library writes them in UTC.
  if (cell instanceof Date) return new Date(cell.getTime() - cell.getTimezoneOffset() * MINUTE);
  return typeof cell === "string" ? escaped(cell) || null : (cell ?? null);
}

/** One sheet, with dates in the phone's local time. The header and the first columns stay in view. */
export function writeWorkbook<Row>(
  { name, frozenColumns }: { name: string; frozenColumns: number },
  columns: Column<Row>[],
  rows: Row[],
): Promise<Uint8Array> {
  const values = rows.map((row) => columns.map(({ cell }) => valueOf(cell(row))));
  const cells = new Map<string, object>(
    columns.map((_, column) => [`0,${column}`, { style: { font: { bold: true } } }]),
  );
  // The library takes plain text such as #N/A for an error value.
  values.forEach((line, row) =>
    line.forEach((text, column) => {
      if (typeof text === "string" && text.startsWith("#"))
        cells.set(`${row + 1},${column}`, { richText: [{ text }] });
    }),
  );
  return writeXlsx({
    sheets: [
      {
        name,
        columns: columns.map(({ width, format }) => ({ width, numFmt: format })),
        rows: [columns.map(({ title }) => title), ...values],
        cells,
        freezePane: { rows: 1, columns: frozenColumns },
      },
    ],
  });
}
