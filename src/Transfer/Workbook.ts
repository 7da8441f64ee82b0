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

interface Sheet<Row> {
  name: string;
  /** Stands over each printed page. */
  heading: [title: string, details: string];
  /** The sheet opens on these, and prints them on one page's width. */
  columns: Column<Row>[];
  /** Folded away to their right. */
  moreColumns: Column<Row>[];
  rows: Row[];
  standsOut: (row: Row) => boolean;
}

const FONT = { name: "Calibri", size: 11 };
const LINE_HEIGHT = 15;
const PLAIN = { font: FONT, alignment: { horizontal: "left", vertical: "top", wrapText: true } } as const;
const HEADER = { ...PLAIN, font: { ...FONT, bold: true }, border: { bottom: { style: "thin" } } } as const;
const MARKED = {
  font: { ...FONT, bold: true, color: { rgb: "9C0006" } },
  fill: { type: "pattern", pattern: "solid", fgColor: { rgb: "FFC7CE" } },
} as const;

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

/** The library fixes each row's height, so a wrapped cell would run into the next row. */
function heightOf(values: Cell[], columns: { width: number }[]): number {
  const lines = columns.map(({ width }, place) => {
    const value = values[place];
    return typeof value === "string" ? Math.ceil(value.length / width) : 1;
  });
  return LINE_HEIGHT * Math.max(...lines);
}

function letterOf(column: number): string {
  return (column < 26 ? "" : letterOf(Math.floor(column / 26) - 1)) + String.fromCharCode(65 + (column % 26));
}

/** One sheet with a filter, and dates in the phone's local time. The header and the first two columns stay in view. */
export function writeWorkbook<Row>(sheet: Sheet<Row>): Promise<Uint8Array> {
  const { name, heading, columns, moreColumns, rows, standsOut } = sheet;
  const all = [...columns, ...moreColumns];
  const cells = new Map<string, object>(all.map((_, column) => [`0,${column}`, { style: HEADER }]));
  const values = rows.map((row, place) =>
    all.map(({ cell }, column) => {
      const value = valueOf(cell(row));
      // The library takes plain text such as #N/A for an error value.
      if (typeof value === "string" && value.startsWith("#"))
        cells.set(`${place + 1},${column}`, { richText: [{ text: value }] });
      if (column === 0 && standsOut(row)) cells.set(`${place + 1},0`, { style: { ...PLAIN, ...MARKED } });
      return value;
    }),
  );
  // In a page's heading, & starts a code.
  const [title, details] = heading.map((text) => text.replaceAll("&", "&&"));
  return writeXlsx({
    sheets: [
      {
        name,
        columns: all.map(({ width, format }, place) => ({
          width,
          numFmt: format,
          ...(place < columns.length
            ? { style: { ...PLAIN, numFmt: format } }
            : { hidden: true, outlineLevel: 1 }),
        })),
        rows: [all.map((column) => column.title), ...values],
        cells,
        rowDefs: new Map(values.map((row, place) => [place + 1, { height: heightOf(row, columns) }])),
        freezePane: { rows: 1, columns: 2 },
        autoFilter: { range: `A1:${letterOf(all.length - 1)}${rows.length + 1}` },
        pageSetup: {
          paperSize: "a4",
          orientation: "landscape",
          fitToPage: true,
          fitToWidth: 1,
          fitToHeight: 0,
          printArea: `$A$1:$${letterOf(columns.length - 1)}$${rows.length + 1}`,
          printTitlesRow: "$1:$1",
          showGridLines: true,
        },
        headerFooter: { oddHeader: `&L&B${title}&R${details}`, oddFooter: "&C&P / &N" },
      },
    ],
  });
}
