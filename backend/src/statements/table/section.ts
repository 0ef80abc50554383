import { isAmount } from "../cells/amount-cell";
import { foldWording, isTotalLabel } from "../cells/wording";
import type { DraftRow } from "../draft";
import { type Layout, listAmountColumns } from "../layouts/layout";
import { getCell, type TableRecord } from "./record";

/** Adjusts a row for the section that it is in. Returns null for a row that must not count. */
type SectionRule = (row: DraftRow) => DraftRow | null;

const MAX_HEADING_LENGTH = 30;
const HEADING_IN_ANY_COLUMN = /^■|^[^※]*(明細|内訳表)$/;
/** In another column, such text is a remark on the row above and must not affect later rows. */
const HEADING_IN_LEADING_COLUMN =
  /^[□◆◇●▼【≪《<[]|^ご?(利用)?(キャンセル|取消|返品)(など|分|一覧)?$/;
const REFUND_HEADING = /キャンセル|取消|返品|返金/;
const REPAYMENT_HEADING = /(キャッシング|リボ).*(返済|弁済)|支払.*内訳表/;
const INSTALLMENT_HEADING = /分割|ボーナス/;

export const keepRow: SectionRule = (row) => row;
export const skipRow: SectionRule = () => null;
/** Rakuten Card prints refunds as positive amounts under their own heading. */
const markAsRefund: SectionRule = (row) =>
  row.signConvention === "directed" ? row : { ...row, direction: "inflow" };

function getPurchaseKey({ dateCell, printedAmount, description }: DraftRow): string {
  return JSON.stringify([dateCell, printedAmount, description]);
}

/** An instalment table may repeat purchases of the table above it. */
function createInstallmentRule(earlierRows: DraftRow[]): SectionRule {
  const unmatchedCounts = new Map<string, number>();
  for (const key of earlierRows.map(getPurchaseKey)) {
    unmatchedCounts.set(key, (unmatchedCounts.get(key) ?? 0) + 1);
  }
  return (row) => {
    const key = getPurchaseKey(row);
    const unmatchedCount = unmatchedCounts.get(key) ?? 0;
    if (unmatchedCount === 0) return row;
    unmatchedCounts.set(key, unmatchedCount - 1);
    return null;
  };
}

/** Returns the folded text of a section heading, or null if `record` is not one. */
export function parseSectionHeading(record: TableRecord, { columns }: Layout): string | null {
  if (listAmountColumns(columns).some((index) => isAmount(getCell(record, index)))) return null;
  for (const [index, text] of record.cells.entries()) {
    if (text === "" || text.length > MAX_HEADING_LENGTH || isTotalLabel(text)) continue;
    const heading = foldWording(text);
    const isLeading = index === 0 || index === columns.date[0];
    if (HEADING_IN_ANY_COLUMN.test(heading)) return heading;
    if (isLeading && HEADING_IN_LEADING_COLUMN.test(heading)) return heading;
  }
  return null;
}

export function createSectionRule(heading: string, previousSectionRows: DraftRow[]): SectionRule {
  if (REFUND_HEADING.test(heading)) return markAsRefund;
  if (REPAYMENT_HEADING.test(heading)) return skipRow;
  return INSTALLMENT_HEADING.test(heading) ? createInstallmentRule(previousSectionRows) : keepRow;
}
