import { MAX_STATEMENT_ROWS } from "@tsuzuri/shared";
import { isAmount } from "../cells/amount-cell";
import { type DateCell, parseDateCell } from "../cells/date-cell";
import { createMultipleAccountsError, createRowLimitError, type StatementDraft } from "../draft";
import { detectLayout } from "../layouts/detect-layout";
import type { Layout } from "../layouts/layout";
import { StatementError } from "../statement";
import { alignRecord } from "./align-record";
import { readRow } from "./read-row";
import { assertColumnCount, getCell, type TableRecord } from "./record";
import { createSectionRule, keepRow, parseSectionHeading, skipRow } from "./section";
import { declaresForeignCurrency, readTitleRecord } from "./title-record";
import { classifyUndatedRecord, createDateError, resemblesTransaction } from "./undated-record";

/** Leaves room for a continuation row and an empty row after each transaction. */
const MAX_RECORD_COUNT = MAX_STATEMENT_ROWS * 3;
/** Cells outside transactions are the slowest to classify, so they have a limit of their own. */
const MAX_UNDATED_CELL_COUNT = MAX_STATEMENT_ROWS;

/** Adds the transactions among the records of one CSV file or HTML page to a draft. */
export class TableReader {
  private layout: Layout | null = null;
  private position: "outside_table" | "in_table" | "in_unknown_table" = "outside_table";
  private section = { rule: keepRow, firstRowIndex: 0, hasRecords: false };
  private hasForeignTitle = false;
  private accountNumber: string | null = null;
  /** The first record that resembles a transaction but precedes any layout. */
  private unreadLineNumber: number | null = null;
  /** Consecutive rows usually share a date, so the last one is not parsed again. */
  private lastDate: { text: string; cell: DateCell } | null = null;
  private recordCount = 0;
  private undatedCellCount = 0;

  constructor(private readonly draft: StatementDraft) {}

  addRecord(rawCells: string[], lineNumber: number): void {
    this.recordCount += 1;
    if (this.recordCount > MAX_RECORD_COUNT) throw createRowLimitError(lineNumber);
    const record = { cells: rawCells.map((cell) => cell.trim()), lineNumber };
    assertColumnCount(record);
    if (!record.cells.some(Boolean) || this.addIfDated(record)) return;

    this.undatedCellCount += record.cells.filter(Boolean).length;
    if (this.undatedCellCount > MAX_UNDATED_CELL_COUNT) {
      this.assertHeaderFound();
      throw createRowLimitError(lineNumber);
    }
    const layout = detectLayout(record.cells);
    if (layout) this.startTable(layout, record);
    else this.addUndatedRecord(record);
  }

  /** Ends an HTML table. A later table of the same width continues it without a header. */
  endTable(): void {
    this.position = "outside_table";
  }

  assertHeaderFound(): void {
    if (!this.layout) throw createLayoutError(this.unreadLineNumber ?? 1);
  }

  private addIfDated(record: TableRecord): boolean {
    const { layout, position } = this;
    if (!layout || position === "in_unknown_table") return false;
    if (position === "outside_table" && record.cells.length !== layout.columnCount) return false;

    const text = layout.columns.date.map((index) => getCell(record, index)).join("/");
    if (text !== this.lastDate?.text) {
      const cell = parseDateCell(text);
      if (!cell) return false;
      this.lastDate = { text, cell };
    }
    this.position = "in_table";
    this.addRow(alignRecord(record, layout), this.lastDate.cell, layout);
    return true;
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
    if (layout.rowShape && this.unreadLineNumber !== null) {
      throw createLayoutError(this.unreadLineNumber);
    }
    this.layout = this.hasForeignTitle ? { ...layout, isForeign: true } : layout;
    this.position = "in_table";
    // A header directly below a heading belongs to that heading's section.
    if (this.section.hasRecords) this.startSection("");
    this.draft.hasStableIds = layout.hasStableIds ?? false;
    this.draft.isNewestFirst = layout.isNewestFirst ?? false;

    const isTransaction = layout.rowShape && record.cells.slice(2).some(isAmount);
    if (isTransaction && !this.addIfDated(record)) throw createDateError(record, layout);
  }

  private startSection(heading: string): void {
    const { rows } = this.draft;
    const rule = createSectionRule(heading, rows.slice(this.section.firstRowIndex));
    this.section = { rule, firstRowIndex: rows.length, hasRecords: false };
  }

  private addUndatedRecord(record: TableRecord): void {
    const { layout, position } = this;
    const heading = layout && parseSectionHeading(record);
    if (heading) {
      this.hasForeignTitle = declaresForeignCurrency(record);
      this.startSection(heading);
    } else if (!layout || position === "outside_table") {
      this.hasForeignTitle ||= declaresForeignCurrency(record);
      if (!layout && this.unreadLineNumber === null && resemblesTransaction(record)) {
        this.unreadLineNumber = record.lineNumber;
      }
      readTitleRecord(record, this.draft);
    } else if (this.section.rule === skipRow) {
      this.section.hasRecords = true;
    } else if (position === "in_unknown_table") {
      if (resemblesTransaction(record)) throw createLayoutError(record.lineNumber);
    } else {
      const kind = classifyUndatedRecord(record, layout);
      if (kind === "unknown_header") this.position = "in_unknown_table";
      if (kind !== "same_date") return;
      if (!this.lastDate) throw createDateError(record, layout);
      this.addRow(record, this.lastDate.cell, layout);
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
