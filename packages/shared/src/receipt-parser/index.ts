import type { ReceiptLine } from "../routes/receipts";
import type { RecognizedLine } from "./boxes";
import { joinContinuationRows } from "./continuation-rows";
import { findDate } from "./date";
import { readEntries } from "./entries";
import { findItems } from "./items";
import { isRefundSlip } from "./refund";
import { buildRows } from "./rows";
import { findStore } from "./store";
import { findTotal, TOTAL_CONFIDENCES } from "./total";
import { findUnpairedTotal } from "./unpaired-total";

export type { RecognizedLine } from "./boxes";
export { removeCompanyForm } from "./store";

/** Below this confidence, the user is asked to review the fields. */
export const RECEIPT_REVIEW_THRESHOLD = 0.6;

/** Text past either limit is not read. */
const MAX_RECOGNIZED_LINE_COUNT = 800;
const MAX_RECOGNIZED_LINE_LENGTH = 200;

const MISSING_FIELD_CONFIDENCE = 0.55;
const MISSING_TOTAL_CONFIDENCE = 0.25;
/** Below RECEIPT_REVIEW_THRESHOLD, so that every refund is reviewed. */
const REFUND_CONFIDENCE = 0.5;

export interface ParsedReceipt {
  storeName: string | null;
  date: string | null;
  /** The bill before points or vouchers are tendered. */
  total: number | null;
  /** True if `total` was paid back to the customer. */
  isRefund: boolean;
  lines: ReceiptLine[];
  /** 0 to 1. The product of the confidences in the store, the date, the total and `isRefund`. */
  confidence: number;
}

/** `input` is ML Kit's lines in any order, or plain text with one row on each line. */
export function parseReceipt(
  input: RecognizedLine[] | string,
  { latestDate }: { latestDate?: string } = {},
): ParsedReceipt {
  const allLines = typeof input === "string" ? input.split("\n").map((text) => ({ text })) : input;
  const lines = allLines
    .slice(0, MAX_RECOGNIZED_LINE_COUNT)
    .map((line) => ({ ...line, text: line.text.slice(0, MAX_RECOGNIZED_LINE_LENGTH) }));

  const printedRows = buildRows(lines);
  const rows = joinContinuationRows(printedRows);
  const entries = readEntries(rows);
  const store = findStore(rows, entries);
  const date = findDate(rows, latestDate);
  const pairedTotal = findTotal(entries);
  const isConfirmed = pairedTotal?.confidence === TOTAL_CONFIDENCES.confirmed;
  const total = isConfirmed ? pairedTotal : (findUnpairedTotal(printedRows) ?? pairedTotal);
  const isRefund = isRefundSlip(rows, entries, total?.value);
  const confidence =
    (store?.confidence ?? MISSING_FIELD_CONFIDENCE) *
    (date?.confidence ?? MISSING_FIELD_CONFIDENCE) *
    (total?.confidence ?? MISSING_TOTAL_CONFIDENCE) *
    (isRefund ? REFUND_CONFIDENCE : 1);

  return {
    storeName: store?.value ?? null,
    date: date?.value ?? null,
    total: total?.value ?? null,
    isRefund,
    lines: findItems(entries, total?.value ?? null),
    confidence: Math.round(confidence * 100) / 100,
  };
}
