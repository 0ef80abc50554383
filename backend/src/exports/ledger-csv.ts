import type { Language } from "@tsuzuri/shared";
import { stringify, type Options } from "csv-stringify/sync";
import { and, sql, type SQL } from "drizzle-orm";
import type { Queryable } from "../common/database";
import { serializeTransaction } from "../transactions/serialize";
import { ledger, type LedgerRow } from "../transactions/tables";
import type { CsvColumn } from "./columns";

/** Between batches the event loop and the database connection are free for other requests. */
const BATCH_SIZE = 200;

const CSV_OPTIONS: Options = {
  record_delimiter: "windows",
  quoted_string: true,
  escape_formulas: true,
  // Some spreadsheets trim a cell before they look for a formula.
  cast: { string: (text) => text.trimStart() },
};

interface CsvRequest {
  condition: SQL | undefined;
  columns: CsvColumn[];
  language: Language;
  now: Date;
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
  yield stringify([columns.map(({ header }) => header[language])], { ...CSV_OPTIONS, bom: true });

  let rows = await loadBatch(db, condition);
  while (rows.length > 0) {
    const records = rows
      .map((row) => serializeTransaction(row, now))
      .map((transaction) => columns.map(({ getValue }) => getValue(transaction)));
    yield stringify(records, CSV_OPTIONS);
    rows = await loadBatch(db, condition, rows.at(-1));
  }
}
