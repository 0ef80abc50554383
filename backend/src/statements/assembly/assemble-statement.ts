import { memoize } from "../../common/collections";
import { mapInSteps, type Resumable } from "../../common/resumable";
import type { StatementDraft } from "../draft";
import { getEnclosingRange } from "../period";
import { type ReadOptions, type Statement, StatementError, type StatementRow } from "../statement";
import {
  assertNoMissingAmounts,
  listDailyBalances,
  interpretCardBalances,
  interpretDeclaredBalance,
} from "./balances";
import { assignYears, findFieldOrder, getProvisionalDate } from "./dates";
import type { Entry } from "./entry";
import { orientOldestFirst, sortChronologically } from "./order";
import { collectSignEvidence, confirmSigns, getSignedAmount } from "./signs";

function createEntries(draft: StatementDraft, { today, accountType }: ReadOptions) {
  const { rows } = draft;
  const fieldOrder = findFieldOrder(rows, today);
  const signEvidence = collectSignEvidence(draft, accountType);
  return mapInSteps(rows, (row): Entry => {
    const { amount, signCertainty } = getSignedAmount(row, signEvidence);
    const date = getProvisionalDate(row, fieldOrder);
    return { row, date, amount, signCertainty, balance: row.balance };
  });
}

/** A period can be requested up to a future date, which the file cannot cover. */
function getDeclaredEnd({ declaredPeriod }: StatementDraft, today: string): string | undefined {
  return declaredPeriod.to && declaredPeriod.to > today ? today : declaredPeriod.to;
}

/** In V8 a substring refers to its source, so one cell would retain the text of the whole file. */
function copyText(text: string): string {
  return Buffer.from(text, "utf16le").toString("utf16le");
}

function createStatementRows(entries: Entry[]): Resumable<StatementRow[]> {
  const copyDescription = memoize(copyText);
  const transactions = entries.filter(({ row }) => row.kind === "transaction");
  return mapInSteps(transactions, ({ row, date, amount }) => ({
    rawId: row.rawId && copyText(row.rawId),
    date,
    amount,
    description: copyDescription(row.description),
    pending: row.pending,
  }));
}

/** Decides what depends on the file as a whole: field order, years, signs, row order and balances. */
export function* assembleStatement(
  draft: StatementDraft,
  options: ReadOptions,
): Resumable<Statement> {
  if (draft.rows.length === 0 && draft.omissionCounts.has("foreign_currency")) {
    throw new StatementError(
      "statement_foreign_currency",
      null,
      "The statement is in a foreign currency. Only yen (JPY) statements can be read.",
    );
  }

  const declaredEnd = getDeclaredEnd(draft, options.today);
  const listedEntries = yield* createEntries(draft, options);
  const orientedEntries = orientOldestFirst(listedEntries, draft.isNewestFirst);
  assignYears(orientedEntries, declaredEnd ?? options.today);
  interpretCardBalances(orientedEntries, options.accountType);
  yield;
  const entries = sortChronologically(orientedEntries);
  confirmSigns(entries);
  assertNoMissingAmounts(entries);

  const period = getEnclosingRange([
    draft.declaredPeriod.from,
    declaredEnd,
    entries[0]?.date,
    entries.at(-1)?.date,
  ]);
  const balances = listDailyBalances(entries);
  const { amount, date } = draft.declaredBalance;
  if (balances.length === 0 && amount !== undefined) {
    balances.push({
      date: date ?? period?.to ?? options.today,
      amount: interpretDeclaredBalance(amount, entries, options.accountType),
    });
  }
  return {
    rows: yield* createStatementRows(entries),
    hasStableIds: draft.hasStableIds,
    period,
    balances,
    omissions: Array.from(draft.omissionCounts, ([reason, rowCount]) => ({ reason, rowCount })),
  };
}
