import type { Language } from "@tsuzuri/shared";
import { and, sql, type SQL } from "drizzle-orm";
import Papa from "papaparse";
import type { Queryable } from "../common/database";
import { serializeTransaction } from "../transactions/serialize";
import { ledger, type LedgerRow } from "../transactions/tables";
import type { CsvColumn } from "./columns";

/** Between batches the event loop and the database connection are free for other requests. */
const BATCH_SIZE = 200;

const LINE_BREAK = "\r\n";

const CSV_OPTIONS: Papa.UnparseConfig = {
  newline: LINE_BREAK,
  quotes: (value) => typeof value === "string",
  // The library's own pattern misses full-width signs and text with a line break.
  escapeFormulae: /^[=+\-@＝＋－＠]/,
};

interface CsvRequest {
  condition: SQL | undefined;
  columns: CsvColumn[];
  language: Language;
  now: Date;
}

function formatRecords(records: unknown[][]): string {
  // Some spreadsheets trim a cell before they look for a formula.
  const trimCell = (value: unknown) => (typeof value === "string" ? value.trimStart() : value);
  const trimmedRecords = records.map((record) => record.map(trimCell));
  return Papa.unparse(trimmedRecords, CSV_OPTIONS) + LINE_BREAK;
}

function loadBatch(db: Queryable, condition: SQL | undefined, previousRow?: LedgerRow) {
  const isAfterPreviousRow =
    previousRow &&
    sql`(${ledger.date}, ${ledger.sequence})
      > (${previousRow.date}::date, ${previousRow.sequence}::bigint)`;
  return db
    .select()
    .from(ledger)
    .where(and(condition, isAfterPreviousRow))
    .orderBy(ledger.date, ledger.sequence)
    .limit(BATCH_SIZE);
}

/** Yields the CSV text of the rows that match `condition`, oldest first. */
export async function* generateLedgerCsv(
  db: Queryable,
  { condition, columns, language, now }: CsvRequest,
): AsyncGenerator<string> {
  // Without the byte order mark, Japanese Excel decodes the file as Shift_JIS.
  yield Papa.BYTE_ORDER_MARK + formatRecords([columns.map(({ header }) => header[language])]);

  let rows = await loadBatch(db, condition);
  while (rows.length > 0) {
    const records = rows
      .map((row) => serializeTransaction(row, now))
      .map((transaction) => columns.map(({ getValue }) => getValue(transaction)));
    yield formatRecords(records);
    rows = await loadBatch(db, condition, rows.at(-1));
  }
}
