import { readSheet } from "read-excel-file/node";

/** An empty cell is `null`. A date has no zone: its UTC fields are the time that the sheet shows. */
export type WorkbookRow = Record<string, string | number | Date | null>;

/** The first sheet's rows by column name, through a library that shares no code with the app's writer. */
export async function readWorkbook(bytes: Uint8Array) {
  const [titles = [], ...rows] = await readSheet(Buffer.from(bytes), { trim: false });
  return rows.map(
    (row) => Object.fromEntries(row.map((cell, column) => [titles[column], cell])) as WorkbookRow,
  );
}
