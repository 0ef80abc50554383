import { parseAmountCell } from "../cells/amount-cell";
import { foldWording } from "../cells/wording";
import { type Layout, listAmountColumns } from "../layouts/layout";
import { StatementError } from "../statement";
import { getCell, type TableRecord } from "./record";

/** Each matches the start of a folded cell. The value follows it, in that cell or the next. */
const TOTAL_LABELS = [
  ["rowCount", /^(明細件?数|(取引|出力|データ)?件数):?/],
  [
    "billedAmount",
    /^(今回|今月|当月)?の?[おご]?(請求|支払い?)(金?額(合計)?|合計金?額)(\([^()]*\))?:?/,
  ],
  ["closingBalance", /^((最終|期末)残高|(closing|ending)balance)(\([^()]*\))?:?/],
] as const;
/** Such a bill can include debt from earlier months that has no row in this file. */
const REVOLVING_CREDIT = /リボ|ﾘﾎﾞ|キャッシング/;

type TotalName = (typeof TOTAL_LABELS)[number][0];

function parseMagnitude(text: string): number {
  const amount = parseAmountCell(text);
  return typeof amount === "number" ? Math.abs(amount) : 0;
}

/** Compares the totals in title rows with the rows below, to detect a file cut at a row end. */
export class ControlTotals {
  private readonly declaredTotals = new Map<TotalName, { value: number; lineNumber: number }>();
  /** The column of a row count label whose value is in the next record. */
  private rowCountColumn: number | undefined;
  private rowCount = 0;
  /** An upper bound on what the rows can add to the bill: refunds count as charges. */
  private maxBilledAmount = 0;
  private closingBalanceMatch: "no_balances" | "missing" | "found" = "no_balances";
  private endsWithFooter = false;

  get billedAmount(): number | undefined {
    return this.declaredTotals.get("billedAmount")?.value;
  }

  addTitle(record: TableRecord): void {
    this.declareTotal("rowCount", getCell(record, this.rowCountColumn), record);
    this.rowCountColumn = undefined;
    for (const [index, wording] of record.cells.map(foldWording).entries()) {
      for (const [name, label] of TOTAL_LABELS) {
        if (!label.test(wording)) continue;
        const inlineValue = wording.replace(label, "");
        this.declareTotal(name, inlineValue || getCell(record, index + 1), record);
        if (name === "rowCount" && inlineValue === "") this.rowCountColumn = index;
      }
    }
  }

  addRow(record: TableRecord, { columns }: Layout): void {
    this.rowCount += 1;
    this.endsWithFooter = false;
    if (this.billedAmount !== undefined) {
      const amounts = listAmountColumns(columns).map((index) =>
        parseMagnitude(getCell(record, index)),
      );
      const isRevolving = record.cells.some((cell) => REVOLVING_CREDIT.test(cell));
      this.maxBilledAmount += isRevolving ? Infinity : Math.max(...amounts);
    }
    const closingBalance = this.declaredTotals.get("closingBalance");
    if (closingBalance && columns.balance !== undefined && this.closingBalanceMatch !== "found") {
      const balance = parseAmountCell(getCell(record, columns.balance));
      this.closingBalanceMatch = balance === closingBalance.value ? "found" : "missing";
    }
  }

  /** A total, remark or heading after the last row shows that the table is complete. */
  addFooter(): void {
    this.endsWithFooter = this.rowCount > 0;
  }

  assertNotTruncated(): void {
    if (this.endsWithFooter) return;
    for (const [name, { value, lineNumber }] of this.declaredTotals) {
      const shortfall = this.describeShortfall(name, value);
      if (shortfall === null) continue;
      throw new StatementError(
        "statement_malformed",
        lineNumber,
        `${shortfall} The file may be truncated, or rows were removed.`,
      );
    }
  }

  private declareTotal(name: TotalName, text: string, { lineNumber }: TableRecord): void {
    const value = parseAmountCell(text.replace(/件$/, ""));
    if (typeof value !== "number" || this.declaredTotals.has(name)) return;
    this.declaredTotals.set(name, { value, lineNumber });
  }

  private describeShortfall(name: TotalName, value: number): string | null {
    if (name === "rowCount" && this.rowCount < value) {
      return `The title declares ${value} rows, but the file has ${this.rowCount}.`;
    }
    if (name === "billedAmount" && this.maxBilledAmount < value) {
      return "The billed amount exceeds the sum of the rows.";
    }
    if (name === "closingBalance" && this.closingBalanceMatch === "missing") {
      return "No row has the closing balance.";
    }
    return null;
  }
}
