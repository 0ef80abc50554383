/** Finds the total by arithmetic alone, in text that lists its labels apart from its amounts. */
import { findMaximum } from "../statistics";
import { findAmounts } from "./amounts";
import { isIncludedTax } from "./arithmetic";
import { isLabelWithoutAmount, isUnlabeledAmount } from "./continuation-rows";
import { classifyLabel } from "./labels";
import { TOTAL_CONFIDENCES } from "./total";

/** The summary is at the end, and the search is cubic in the number of amounts. */
const MAX_AMOUNT_COUNT = 20;
const MIN_BLOCK_LENGTH = 3;
const MIN_RELATION_COUNT = 2;

function countRelations(total: number, others: number[], hasChange: boolean): number {
  const pairs = others.flatMap((first, index) =>
    others.slice(index + 1).map((second) => ({ first, second })),
  );
  return [
    pairs.some(({ first, second }) => first + second === total),
    hasChange && pairs.some(({ first, second }) => Math.abs(first - second) === total),
    others.includes(total),
    others.some((tax) => isIncludedTax(tax, total)),
  ].filter(Boolean).length;
}

export function findUnpairedTotal(rows: string[]): { value: number; confidence: number } | null {
  const labelKinds = rows.filter(isLabelWithoutAmount).map(classifyLabel);
  const hasAmountBlock = rows.some(
    (_row, index) =>
      rows.slice(index, index + MIN_BLOCK_LENGTH).filter(isUnlabeledAmount).length ===
      MIN_BLOCK_LENGTH,
  );
  if (!labelKinds.includes("total") || !hasAmountBlock) return null;

  const amounts = rows
    .filter(isUnlabeledAmount)
    .map((row) => findAmounts(row).at(-1)?.readings[0] ?? 0)
    .filter((amount) => amount > 0)
    .slice(-MAX_AMOUNT_COUNT)
    .sort((first, second) => second - first);
  const candidates = amounts.map((value, index) => {
    const others = amounts.filter((_amount, otherIndex) => otherIndex !== index);
    return { value, relationCount: countRelations(value, others, labelKinds.includes("change")) };
  });
  const best = findMaximum(candidates, ({ relationCount }) => relationCount);
  if (best === undefined || best.relationCount < MIN_RELATION_COUNT) return null;
  return { value: best.value, confidence: TOTAL_CONFIDENCES.uncertain };
}
