import type { Resumable } from "../../common/resumable";
import { DITTO_MARK } from "../cells/wording";
import type { StatementDraft } from "../draft";
import { StatementError } from "../statement";
import { assertColumnCount } from "../table/record";
import { TableReader } from "../table/table-reader";
import { type MarkupHandler, parseMarkup } from "./markup";

const NON_CONTENT_ELEMENT = /^(script|style|template|select|button|rt)$/;
const HEADING_ELEMENT = /^(h[1-6]|caption)$/;
const LINE_BREAKING_ELEMENT = /^(br|p|div|li)$/;
/** A nested table with more rows than this lays out the page, not the text of one cell. */
const MAX_INLINE_TABLE_ROWS = 3;
/** Longer text is page content inside a layout table, so it is truncated rather than refused. */
const MAX_CELL_LENGTH = 5000;
const MAX_COLUMN_SPAN = 32;

interface OpenTable {
  /** The line of the current row. */
  lineNumber: number;
  rowIndex: number;
  cells: string[];
  openCell: { text: string; columnSpan: number } | null;
  /** By column, the index of the first row that a `rowspan` above no longer covers. */
  rowSpanEnds: number[];
}

function toCellText(text: string): string {
  return text.replace(/[ \t\n\u00a0]+/g, " ").slice(0, MAX_CELL_LENGTH);
}

function parseSpan(attribute: string | undefined): number {
  return Math.max(1, Number.parseInt(attribute ?? "") || 1);
}

function fillSpannedCells({ cells, rowSpanEnds, rowIndex }: OpenTable): void {
  while ((rowSpanEnds[cells.length] ?? 0) > rowIndex) cells.push(DITTO_MARK);
}

/** Passes table rows to a `TableReader`, and headings as one-cell rows. */
class HtmlTableHandler implements MarkupHandler {
  private readonly openTables: OpenTable[] = [];
  private heading: { text: string; lineNumber: number } | null = null;
  private nonContentDepth = 0;

  constructor(private readonly tableReader: TableReader) {}

  openElement(name: string, lineNumber: number, attributes: Record<string, string>): void {
    const table = this.openTables.at(-1);
    if (table && (name === "td" || name === "th")) {
      this.closeCell(table);
      fillSpannedCells(table);
      table.rowSpanEnds[table.cells.length] = table.rowIndex + parseSpan(attributes.rowspan);
      const columnSpan = Math.min(parseSpan(attributes.colspan), MAX_COLUMN_SPAN);
      table.openCell = { text: "", columnSpan };
    } else if (table && name === "tr") {
      this.closeRow(table);
      table.lineNumber = lineNumber;
    } else if (name === "table") {
      this.openTables.push({ lineNumber, rowIndex: 0, cells: [], openCell: null, rowSpanEnds: [] });
    } else if (NON_CONTENT_ELEMENT.test(name)) {
      this.nonContentDepth += 1;
    } else if (HEADING_ELEMENT.test(name) && !table?.openCell) {
      this.heading = { text: "", lineNumber };
    } else if (LINE_BREAKING_ELEMENT.test(name)) {
      this.addText(" ");
    }
  }

  addText(text: string): void {
    const target = this.openTables.at(-1)?.openCell ?? this.heading;
    if (target && this.nonContentDepth === 0) target.text += text;
  }

  closeElement(name: string, isTruncated: boolean): void {
    const table = this.openTables.at(-1);
    if (table && isTruncated) {
      throw new StatementError(
        "statement_malformed",
        table.lineNumber,
        "The page ends inside a table. The file may be truncated.",
      );
    }
    if (table && (name === "td" || name === "th")) {
      this.closeCell(table);
    } else if (table && name === "tr") {
      this.closeRow(table);
    } else if (table && name === "table") {
      this.closeRow(table);
      this.openTables.pop();
      this.tableReader.endTable();
    } else if (NON_CONTENT_ELEMENT.test(name)) {
      this.nonContentDepth -= 1;
    } else if (this.heading && HEADING_ELEMENT.test(name)) {
      this.tableReader.addRecord([toCellText(this.heading.text)], this.heading.lineNumber);
      this.heading = null;
    }
  }

  private closeCell(table: OpenTable): void {
    if (!table.openCell) return;
    table.cells.push(toCellText(table.openCell.text));
    for (let count = 1; count < table.openCell.columnSpan; count++) table.cells.push("");
    table.openCell = null;
    assertColumnCount(table);
  }

  private closeRow(table: OpenTable): void {
    this.closeCell(table);
    if (table.cells.length === 0) return;
    fillSpannedCells(table);
    this.tableReader.addRecord(table.cells, table.lineNumber);
    const parentCell = this.openTables.at(-2)?.openCell;
    if (parentCell && table.rowIndex < MAX_INLINE_TABLE_ROWS) {
      parentCell.text += ` ${table.cells.join(" ")}`;
    }
    table.cells = [];
    table.rowIndex += 1;
  }
}

export function* readHtml(text: string, draft: StatementDraft): Resumable {
  const tableReader = new TableReader(draft);
  yield* parseMarkup(text, new HtmlTableHandler(tableReader), { xmlMode: false });
  tableReader.assertHeaderFound();
}
