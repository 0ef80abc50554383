import { isAmount } from "../cells/amount-cell";
import { createCachedDateParser, type DateCell } from "../cells/date-cell";
import { createMultipleAccountsError, type StatementDraft } from "../draft";
import { detectLayout } from "../layouts/detect-layout";
import type { Layout } from "../layouts/layout";
import { StatementError } from "../statement";
import { alignRecord } from "./align-record";
import { readRow } from "./read-row";
import { getCell, type TableRecord } from "./record";
import { RecordLimits } from "./record-limits";
import { createSectionRule, keepRow, parseSectionHeading, skipRow } from "./section";
import { declaresForeignCurrency, readTitleRecord } from "./title-record";
import { createTruncationError, endsInPartialBalance } from "./truncation";
import { classifyUndatedRecord, createDateError, resemblesTransaction } from "./undated-record";

const MAX_TITLE_RECORD_COUNT = 1000;
/** More dated amounts than this above the first header are an unrecognised table, not a summary. */
const MAX_SUMMARY_RECORD_COUNT = 4;

/** Adds the transactions among the records of one CSV file or HTML page to a draft. */
export class TableReader {
  private layout: Layout | null = null;
  private position: "outside_table" | "in_table" | "in_unknown_table" = "outside_table";
  private section = { rule: keepRow, firstRowIndex: 0, hasRecords: false };
  private hasForeignTitle = false;
  private accountNumber: string | null = null;
  /** The lines that resemble a transaction but precede any layout. */
  private readonly unreadLineNumbers: number[] = [];
  private lastDateCell: DateCell | null = null;
  private titleRecordCount = 0;
  /** The smallest cell count of the current header and its rows. */
  private narrowestWidth = 0;
  private readonly parseDate = createCachedDateParser();
  private readonly limits = new RecordLimits();

  constructor(private readonly draft: StatementDraft) {}

  /** `isUnterminated` is true for a last line that has no line break. */
  addRecord(rawCells: string[], lineNumber: number, isUnterminated = false): void {
    const record = { cells: rawCells.map((cell) => cell.trim()), lineNumber };
    this.limits.countRecord(record);
    if (this.addIfDated(record)) return this.assertRowComplete(record, isUnterminated);

    const filledCellCount = record.cells.filter(Boolean).length;
    if (filledCellCount > 1) {
      this.limits.countLabels(record);
      const layout = detectLayout(record.cells);
      if (layout) return this.startTable(layout, record);
    }
    if (filledCellCount > 0) this.addUndatedRecord(record);
  }

  /** Ends an HTML table. A later table of the same width continues it without a header. */
  endTable(): void {
    this.position = "outside_table";
  }

  assertHeaderFound(): void {
    if (!this.layout) throw createLayoutError(this.unreadLineNumbers[0] ?? 1);
  }

  private addIfDated(record: TableRecord): boolean {
    const { layout, position } = this;
    if (!layout || position === "in_unknown_table") return false;
    if (position === "outside_table" && record.cells.length !== layout.columnCount) return false;

    const dateCell = this.parseDate(
      layout.columns.date.map((index) => getCell(record, index)).join("/"),
    );
    if (!dateCell) return false;
    this.lastDateCell = dateCell;
    this.position = "in_table";
    this.addRow(alignRecord(record, layout), dateCell, layout);
    return true;
  }

  /** An interrupted download can end inside a number, which would still parse. */
  private assertRowComplete({ cells, lineNumber }: TableRecord, isUnterminated: boolean): void {
    if (
      isUnterminated &&
      (cells.length < this.narrowestWidth || endsInPartialBalance(this.draft.rows))
    ) {
      throw createTruncationError(lineNumber);
    }
    this.narrowestWidth = Math.min(cells.length, this.narrowestWidth);
  }

  private addRow(record: TableRecord, dateCell: DateCell, layout: Layout): void {
    this.section.hasRecords = true;
    if (this.section.rule === skipRow) return;
    const result = readRow(record, dateCell, layout);
    if (result === null) return;
    if (typeof result === "string") return this.draft.omitRow(result);

    const accountNumber = getCell(record, layout.columns.account);
    this.accountNumber ||= accountNumber;
    if (accountNumber !== "" && accountNumber !== this.accountNumber) {
      throw createMultipleAccountsError(record.lineNumber);
    }
    const row = this.section.rule(result);
    if (row) this.draft.addRow(row);
  }

  private startTable(layout: Layout, record: TableRecord): void {
    if (this.unreadLineNumbers.length > (layout.rowShape ? 0 : MAX_SUMMARY_RECORD_COUNT)) {
      throw createLayoutError(this.unreadLineNumbers[0] ?? 1);
    }
    this.narrowestWidth = layout.columnCount;
    this.layout = this.hasForeignTitle ? { ...layout, isForeign: true } : layout;
    this.position = "in_table";
    // A header directly below a heading belongs to that heading's section.
    if (this.section.hasRecords) this.startSection("");
    this.draft.hasStableIds = layout.hasStableIds ?? false;
    this.draft.isNewestFirst = layout.isNewestFirst ?? false;

    if (!layout.rowShape || this.addIfDated(record)) return;
    if (record.cells.slice(2).some(isAmount)) throw createDateError(record, layout);
  }

  private startSection(heading: string): void {
    const { rows } = this.draft;
    const rule = createSectionRule(heading, rows.slice(this.section.firstRowIndex));
    this.section = { rule, firstRowIndex: rows.length, hasRecords: false };
  }

  private addTitleRecord(record: TableRecord): void {
    this.limits.countLabels(record);
    this.hasForeignTitle ||= declaresForeignCurrency(record);
    readTitleRecord(record, this.draft);
    if (this.layout) return;
    if (resemblesTransaction(record)) this.unreadLineNumbers.push(record.lineNumber);
    this.titleRecordCount += 1;
    if (this.titleRecordCount > MAX_TITLE_RECORD_COUNT) this.assertHeaderFound();
  }

  private addUndatedRecord(record: TableRecord): void {
    const { layout, position } = this;
    const heading = layout && parseSectionHeading(record, layout);
    if (heading) {
      this.hasForeignTitle = declaresForeignCurrency(record);
      this.startSection(heading);
    } else if (!layout || position === "outside_table") {
      this.addTitleRecord(record);
    } else if (this.section.rule === skipRow) {
      this.section.hasRecords = true;
    } else if (position === "in_unknown_table") {
      if (resemblesTransaction(record)) throw createLayoutError(record.lineNumber);
    } else {
      const kind = classifyUndatedRecord(record, layout);
      if (kind === "unknown_header") this.position = "in_unknown_table";
      if (kind !== "same_date") return;
      if (!this.lastDateCell) throw createDateError(record, layout);
      this.addRow(record, this.lastDateCell, layout);
    }
  }
}

function createLayoutError(lineNumber: number): StatementError {
  return new StatementError(
    "statement_unknown_layout",
    lineNumber,
    "No header names a date column and an amount column, such as 日付 and 出金額.",
  );
}
