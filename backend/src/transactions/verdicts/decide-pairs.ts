/**
 * Decides which rows pair. The result depends only on the rows and their own accounts, never on
 * earlier results or on which other accounts are linked, so the order of events cannot matter.
 */
import type { Verdict } from "@tsuzuri/shared";
import { createMerchantComparer } from "../merchant-comparison";
import { listDayOffsets, pairRows } from "../pair-rows";
import { isCountedByUser, type Candidate } from "./candidates";
import { createDuplicateRules } from "./duplicate-rules";
import type { PairCondition, PairRule } from "./pair-rule";
import { TRANSFER_RULES, TRANSFER_SUGGESTION_RULE } from "./transfer-rules";

/** A confirmed pair ends if its dates move further apart than this. */
const MAX_CONFIRMED_DISTANCE_DAYS = 14;

function createRules() {
  const duplicates = createDuplicateRules(createMerchantComparer());
  return {
    // A bank's copy of a debit card's row goes first, so that only the card's row pairs further.
    automatic: [duplicates.debitCard, ...TRANSFER_RULES, duplicates.wallet, duplicates.carrier],
    suggested: [TRANSFER_SUGGESTION_RULE, ...duplicates.suggestions],
  };
}

/**
 * A change cannot alter a decision further away than this. Taking a row's counterpart makes that
 * row take another, but offsets are tried in order, so each pass spreads it by at most its window.
 */
export const PAIRING_RADIUS_DAYS = Object.values(createRules())
  .flat()
  .map(({ window, conditions }) => conditions.length * (window.daysBefore + window.daysAfter))
  .reduce((sum, days) => sum + days, MAX_CONFIRMED_DISTANCE_DAYS);

type Verdicts = Map<Candidate, { verdict: Verdict; counterpart: Candidate }>;

function* applyRule(rule: PairRule, rows: Candidate[], isAllowed: PairCondition) {
  const counterparts = rows.filter(rule.selectCounterpart);
  if (counterparts.length === 0) return [];
  const sign = rule.verdict === "duplicate" ? 1 : -1;
  const passes = rule.conditions.map((condition) => ({
    getKey: (row: Candidate) => Math.abs(row.amount),
    dayOffsets: listDayOffsets(rule.window),
    canPair: (row: Candidate, counterpart: Candidate) =>
      row.account !== counterpart.account &&
      row.amount === sign * counterpart.amount &&
      condition(row, counterpart) &&
      isAllowed(row, counterpart),
  }));
  const { pairs } = yield* pairRows(rows.filter(rule.selectRow), counterparts, passes);
  return pairs;
}

function recordPair(verdicts: Verdicts, verdict: Verdict, row: Candidate, counterpart: Candidate) {
  verdicts.set(row, { verdict, counterpart });
  if (verdict !== "duplicate") verdicts.set(counterpart, { verdict, counterpart: row });
}

function findConfirmedPairs(rows: Candidate[]): Verdicts {
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  const verdicts: Verdicts = new Map();
  for (const row of rows) {
    const counterpart = rowsById.get(row.confirmedCounterpartId ?? "");
    if (!counterpart || verdicts.has(counterpart)) continue;
    if (Math.abs(counterpart.day - row.day) > MAX_CONFIRMED_DISTANCE_DAYS) continue;
    if (row.amount === counterpart.amount) recordPair(verdicts, "duplicate", row, counterpart);
    if (row.amount === -counterpart.amount) recordPair(verdicts, "transfer", row, counterpart);
  }
  return verdicts;
}

function canPairAtAll({ account, amount, forceCounted }: Candidate): boolean {
  return amount !== 0 && !forceCounted && account?.kind !== "points" && account?.kind !== "loan";
}

export function* decidePairs(candidates: Candidate[]) {
  const rules = createRules();
  const rows = candidates.filter(canPairAtAll);

  const verdicts = findConfirmedPairs(rows);
  const canLeaveOneOut: PairCondition = (a, b) => !isCountedByUser(a) || !isCountedByUser(b);
  for (const rule of rules.automatic) {
    const countedRows = rows.filter((row) => !verdicts.has(row));
    for (const [row, counterpart] of yield* applyRule(rule, countedRows, canLeaveOneOut)) {
      if (isCountedByUser(row)) recordPair(verdicts, rule.verdict, counterpart, row);
      else recordPair(verdicts, rule.verdict, row, counterpart);
    }
  }

  const suggestions = new Map<Candidate, Candidate>();
  const openRows = new Set(rows.filter((row) => !verdicts.has(row) && !row.excluded));
  const isNotDismissed: PairCondition = (row, { id }) => !row.dismissedCounterpartIds?.includes(id);
  for (const rule of rules.suggested) {
    for (const [row, counterpart] of yield* applyRule(rule, [...openRows], isNotDismissed)) {
      suggestions.set(row, counterpart);
      openRows.delete(row);
      openRows.delete(counterpart);
    }
  }
  return { verdicts, suggestions };
}
