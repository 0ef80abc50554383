/**
 * A verdict says that a row's yen are counted in another row. Every ledger write ends by deciding
 * again the verdicts that it can affect: those of nearby rows of equal amount, and of nearby bills.
 */
import type { Queryable } from "../../common/database";
import { runInSlices } from "../../common/resumable";
import { updateTransactions } from "../bulk-writes";
import { loadCandidates } from "./candidates";
import { getDateRange, widenRange } from "./date-ranges";
import { decidePairs, PAIRING_RADIUS_DAYS } from "./decide-pairs";
import { updateItemizedBillVerdicts } from "./itemized-bills";
import { loadLinkedSubAccounts, type LinkedSubAccount } from "./linked-sub-accounts";
import { updateBillVerdicts } from "./update-bill-verdicts";

/** The bank's values of a row that was added, removed or edited. A revised row gives two. */
export interface LedgerChange {
  date: string;
  amount: number;
}

/** To be written along with a new automatic category or new bank values. */
export const NO_VERDICT = {
  verdict: null,
  counterpartId: null,
  counterpartSubAccountId: null,
  suggestedCounterpartId: null,
};

/** Returns the rows whose verdict or suggestion changed. */
async function updatePairVerdicts(
  tx: Queryable,
  owner: { userId: string; linkedSubAccounts: LinkedSubAccount[] },
  changes: LedgerChange[],
): Promise<LedgerChange[]> {
  const affectedRange = widenRange(getDateRange(changes), PAIRING_RADIUS_DAYS);
  const contextRange = widenRange(affectedRange, PAIRING_RADIUS_DAYS);
  const changedAmounts = [...new Set(changes.map((change) => Math.abs(change.amount)))];
  const candidates = await loadCandidates(tx, owner, changedAmounts, contextRange);
  if (candidates.length === 0) return [];

  const { verdicts, suggestions } = await runInSlices(decidePairs(candidates));
  const changedRows = candidates.filter(
    (row) =>
      row.date >= affectedRange.from &&
      row.date <= affectedRange.to &&
      (row.counterpartId !== (verdicts.get(row)?.counterpart.id ?? null) ||
        (row.counterpartId !== null && row.verdict !== verdicts.get(row)?.verdict) ||
        row.suggestedCounterpartId !== (suggestions.get(row)?.id ?? null)),
  );
  await updateTransactions(
    tx,
    changedRows.map((row) => ({
      id: row.id,
      verdict: verdicts.get(row)?.verdict ?? null,
      counterpartId: verdicts.get(row)?.counterpart.id ?? null,
      counterpartSubAccountId: verdicts.get(row)?.counterpart.account?.subAccountId ?? null,
      suggestedCounterpartId: suggestions.get(row)?.id ?? null,
    })),
  );
  return changedRows;
}

/** Call after writing the rows, in the same transaction and under the user's lock. */
export async function updateVerdicts(
  tx: Queryable,
  userId: string,
  changes: LedgerChange[],
): Promise<void> {
  if (changes.length === 0) return;
  const owner = { userId, linkedSubAccounts: await loadLinkedSubAccounts(tx, userId) };
  const changedRows = await updatePairVerdicts(tx, owner, changes);
  const changedRange = getDateRange([...changes, ...changedRows]);
  await updateBillVerdicts(tx, owner, changedRange);
  await updateItemizedBillVerdicts(tx, owner.linkedSubAccounts, changedRange);
}
