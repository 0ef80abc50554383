import { foldWording, isTotalLabel } from "../cells/wording";
import type { DraftRow } from "../draft";
import type { TableRecord } from "./record";

/** Adjusts a row for the section that it is in. Returns null for a row that must not count. */
type SectionRule = (row: DraftRow) => DraftRow | null;

const MAX_HEADING_LENGTH = 30;
const HEADING = /^[■□◆◇●▼【≪《<[]|^[^※]*明細$/;
const REFUND_HEADING = /キャンセル|取消|返品|返金/;
const REPAYMENT_HEADING = /(キャッシング|リボ).*(返済|弁済)/;
const INSTALLMENT_HEADING = /分割|ボーナス/;

export const keepRow: SectionRule = (row) => row;
export const skipRow: SectionRule = () => null;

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
export function parseSectionHeading({ cells }: TableRecord): string | null {
  const [text = "", ...otherTexts] = cells.filter(Boolean);
  if (otherTexts.length > 0 || text.length > MAX_HEADING_LENGTH || isTotalLabel(text)) return null;
  const heading = foldWording(text);
  return HEADING.test(heading) ? heading : null;
}

export function createSectionRule(heading: string, previousSectionRows: DraftRow[]): SectionRule {
  // Rakuten Card prints refunds as positive amounts under their own heading.
  if (REFUND_HEADING.test(heading)) return (row) => ({ ...row, direction: "inflow" });
  if (REPAYMENT_HEADING.test(heading)) return skipRow;
  return INSTALLMENT_HEADING.test(heading) ? createInstallmentRule(previousSectionRows) : keepRow;
}
