/** Chooses the total by its label and by how much of the receipt's arithmetic agrees with it. */
import { MAX_ENTRY_YEN } from "../transaction-schemas";
import { sumAmounts } from "../yen";
import {
  createChecks,
  deriveTotals,
  isIncludedTax,
  listAdjustments,
  listSums,
  MAX_TOTAL_COUNT,
} from "./arithmetic";
import { filterByKind, type Entry } from "./entries";

const LABEL_WEIGHTS: Partial<Record<Entry["kind"], number>> = {
  billed: 4.5,
  total: 3,
  weakTotal: 1.5,
  refundTotal: 1,
  unlabeled: 1,
};
const CHECK_WEIGHTS = [
  ["payments", 2],
  ["subtotal", 1.25],
  ["taxBases", 0.75],
  ["items", 1],
  ["taxRate", 0.75],
] as const;
/** Decides between the readings of one amount when no check does. */
const PREFERRED_READING_WEIGHT = 0.25;
/** A smaller lead over the second candidate makes the total uncertain. */
const MIN_SCORE_MARGIN = 0.5;

export const TOTAL_CONFIDENCES = { confirmed: 1, labeled: 0.75, uncertain: 0.5 };

/**
 * Of two totals, the first is a subtotal if tax or a discount leads to the second, and the second
 * is only the remainder if points or vouchers lead to it.
 */
function reclassifyPartialTotals(entries: Entry[]): Entry[] {
  const totals = filterByKind(entries, "total", "billed").slice(0, MAX_TOTAL_COUNT);
  const kinds = new Map<Entry, Entry["kind"]>();
  totals.forEach((first, index) => {
    for (const second of totals.slice(index + 1, index + 3)) {
      if (first.readings.some((value) => second.readings.includes(value))) continue;
      const between = entries.slice(entries.indexOf(first), entries.indexOf(second));
      const adjustedSums = listSums([first], listAdjustments(between));
      const tenderedSums = between.slice(1).flatMap((entry) => listSums([second, entry]));
      const isRemainder =
        filterByKind(between, "payment").length > 0 ||
        first.readings.some((value) => tenderedSums.includes(value));
      if (isRemainder) kinds.set(second, "ignored");
      else if (second.readings.some((value) => adjustedSums.includes(value))) {
        kinds.set(first, "subtotal");
      }
    }
  });
  return entries.map((entry) => ({ ...entry, kind: kinds.get(entry) ?? entry.kind }));
}

function listPrintedTotals(entries: Entry[]): Entry[] {
  // A ticket or a formal receipt has no items, and prints its total without a label.
  const firstYenAmount = entries.find(({ hasYenSign }) => hasYenSign);
  const isItemized = filterByKind(entries, "item").length > 1;
  // After the subtotal, an amount without a label is the total if the arithmetic leads to it.
  const followsSubtotal = createChecks(entries).subtotal;
  const subtotals = filterByKind(entries, "subtotal").flatMap(({ readings }) => readings);
  const isSubtotalWithTax = (value: number) =>
    subtotals.some((subtotal) => isIncludedTax(value - subtotal, value));
  const unlabeledTotals = filterByKind(entries, "unlabeled").filter(({ readings }) =>
    readings.some((value) => followsSubtotal(value) || isSubtotalWithTax(value)),
  );
  return [
    ...unlabeledTotals,
    ...filterByKind(entries, "billed", "total", "weakTotal", "refundTotal"),
    ...(firstYenAmount?.kind === "unlabeled" && !isItemized ? [firstYenAmount] : []),
  ];
}

function findReadingWithoutFour({ readings }: Entry): number | undefined {
  return readings.find((value) => value >= 100 && `4${value}` === String(readings[0]));
}

/** A leading 4 is probably a yen sign if other amounts have one, or also start with 4. */
function getPreferredReading(entry: Entry, entries: Entry[]): number | undefined {
  const [literalReading] = entry.readings;
  const printsYenSigns = entries.some(
    (other) =>
      other.hasYenSign ||
      (other.readings[0] !== literalReading && findReadingWithoutFour(other) !== undefined),
  );
  return printsYenSigns ? (findReadingWithoutFour(entry) ?? literalReading) : literalReading;
}

export function findTotal(allEntries: Entry[]): { value: number; confidence: number } | null {
  const entries = reclassifyPartialTotals(allEntries);
  const printedTotals = listPrintedTotals(entries);
  const checks = createChecks(entries);

  function evaluateCandidate(value: number) {
    const sources = printedTotals.filter(({ readings }) => readings.includes(value));
    const labelScore = Math.max(0, ...sources.map(({ kind }) => LABEL_WEIGHTS[kind] ?? 0));
    const checkScore = sumAmounts(
      CHECK_WEIGHTS.map(([name, weight]) => (checks[name](value) ? weight : 0)),
    );
    const isPreferred = sources.some((source) => getPreferredReading(source, entries) === value);
    const score = labelScore + checkScore + (isPreferred ? PREFERRED_READING_WEIGHT : 0);
    const isLabeled = sources.some(({ kind }) => kind !== "unlabeled");
    return { value, score, isLabeled, isConfirmed: checkScore > 0 };
  }

  const values = new Set([
    ...printedTotals.flatMap(({ readings }) => readings),
    ...deriveTotals(entries),
  ]);
  const [best, runnerUp] = [...values]
    .filter((value) => value > 0 && value <= MAX_ENTRY_YEN)
    .map(evaluateCandidate)
    .sort((first, second) => second.score - first.score);
  if (best === undefined) return null;

  const { value, score, isLabeled, isConfirmed } = best;
  const isAmbiguous = score - (runnerUp?.score ?? 0) < MIN_SCORE_MARGIN;
  const isContradicted =
    !isConfirmed && filterByKind(entries, "subtotal", "change", "payment", "item").length > 0;
  if (!isLabeled || isAmbiguous || isContradicted)
    return { value, confidence: TOTAL_CONFIDENCES.uncertain };
  return {
    value,
    confidence: isConfirmed ? TOTAL_CONFIDENCES.confirmed : TOTAL_CONFIDENCES.labeled,
  };
}
