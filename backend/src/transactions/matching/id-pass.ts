/** Decides whether two rows with one bank id are one payment, or the bank has reused the id. */
import { groupBy } from "../../common/collections";
import type { MerchantComparer } from "../merchant-comparison";
import type { PairingPass } from "../pair-rows";
import type { MatchableRow } from "./identity";
import { isAmountWithin, MAX_AMOUNT_SHIFT_PERCENT, NEAREST_DAY_FIRST } from "./pending-passes";

/** A posted row whose amount changed as well must stay this near to its date. */
const MAX_CORRECTION_SHIFT_DAYS = 3;

function isSamePayment(earlier: MatchableRow, later: MatchableRow, comparer: MerchantComparer) {
  if (Math.sign(earlier.amount) !== Math.sign(later.amount)) return false;
  const isAmountEqual = earlier.amount === later.amount;
  const isAmountNear = isAmountWithin(earlier, later, MAX_AMOUNT_SHIFT_PERCENT);
  if (earlier.pending || later.pending) {
    return isAmountNear || comparer.isSameMerchant(earlier, later);
  }
  if (earlier.day === later.day) return isAmountEqual || comparer.isSameMerchant(earlier, later);
  const isDateNear = Math.abs(later.day - earlier.day) <= MAX_CORRECTION_SHIFT_DAYS;
  return (isAmountEqual || (isAmountNear && isDateNear)) && comparer.isRespelling(earlier, later);
}

/** Whether every id is a number that is no greater than the row count. */
function hasLineNumbers(rows: MatchableRow[]): boolean {
  return rows.every(({ usableId }) => usableId !== null && Number(usableId) <= rows.length);
}

/**
 * Whether the bank numbers its rows anew in each statement, in which case an id on another date is
 * another payment. Judged by the ids that the ledger has on other dates than the statement does.
 */
export function areIdsRenumbered(storedRows: MatchableRow[], incomingRows: MatchableRow[]) {
  const postedRows = storedRows.filter((row) => !row.pending && row.usableId !== null);
  const holdersById = groupBy(postedRows, (row) => row.usableId);
  const getHolders = (row: MatchableRow) => holdersById.get(row.usableId) ?? [];
  const knownRows = incomingRows.filter((row) => holdersById.has(row.usableId));
  const movedRows = knownRows.filter((row) => getHolders(row).every(({ day }) => day !== row.day));
  return (
    movedRows.length > Math.max(1, knownRows.length / 2) ||
    movedRows.some((row) => getHolders(row).length > 1) ||
    (movedRows.length > knownRows.length / 2 && hasLineNumbers(incomingRows))
  );
}

export function createIdPass(
  comparer: MerchantComparer,
  { canDateMove }: { canDateMove: boolean },
): PairingPass<MatchableRow, MatchableRow> {
  return {
    getKey: (row) => row.usableId,
    dayOffsets: canDateMove ? NEAREST_DAY_FIRST : [0],
    canPair: (earlier, later) => isSamePayment(earlier, later, comparer),
  };
}
